import { gstinStateProblem } from '@dms/domain/accounts';
import { stateNames, type Address } from '@dms/domain/core';
import { parseWeekdays, type Weekday } from '@dms/domain/field';
import { importNotes, nameKeyOf, rowProblems, tidy } from '@dms/domain/imports';
import type { OrgRow } from '../../access';
import type { Entry, Review } from '../review';

const stateKeyOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[^a-z]/g, '');
const stateCodes = new Map(Object.entries(stateNames).map(([code, name]) => [stateKeyOf(name), code]));

/** "Maharashtra", "27" or "27-Maharashtra". */
function stateCodeOf(text: string): string | undefined {
  const code = /^\d\d?$/.test(text) ? text.padStart(2, '0') : stateCodes.get(stateKeyOf(text));
  return code && code in stateNames ? code : undefined;
}

const kept = <Stored extends string | null>(stored: Stored, given: string | undefined) =>
  given === undefined || given === tidy(stored ?? '') ? stored : given;

/** Reps find their shops by the territory's name, so "pune" takes the spelling of a "Pune" in use. */
export function territoryAsSpelt(territories: Map<string, string>, typed: string): string {
  const spelt = territories.get(nameKeyOf(typed)) ?? typed;
  territories.set(nameKeyOf(typed), spelt);
  return spelt;
}

/** The days on which a row says that its shop is visited, where they are not those on record. */
export function newBeatOf(entry: Entry<'partners'>, review: Review<'partners'>, { type }: OrgRow, onRecord: Weekday[]) {
  const { beat } = entry.values;
  if (!beat) return undefined;
  if (type !== 'retailer') return review.refuse(entry, 'beat', rowProblems.onlyShopsHaveBeats);
  const days = parseWeekdays(beat) ?? review.refuse(entry, 'beat', rowProblems.notWeekdays);
  return String(days) === String(onRecord) ? undefined : days;
}

/** A row's details over those on record. A blank cell leaves its field alone. */
export function detailsOver(
  org: OrgRow,
  entry: Entry<'partners'>,
  review: Review<'partners'>,
  territories: Map<string, string>,
): OrgRow | undefined {
  const { name, state, gstin = org.gstin, territory, phone, ...values } = entry.values;
  const stateCode = state ? stateCodeOf(state) : (org.stateCode ?? gstin?.slice(0, 2));
  if (!stateCode)
    return state ? review.refuse(entry, 'state', rowProblems.notAState(state)) : void review.need(entry, 'state');
  // Open orders have chosen their taxes by the state, which the partner's page checks.
  if (org.stateCode && stateCode !== org.stateCode) return review.refuse(entry, 'state', rowProblems.changeOnItsPage);
  const misfit = gstin !== org.gstin && gstinStateProblem({ gstin, stateCode });
  if (misfit) return review.refuse(entry, 'gstin', misfit);

  let { address } = org;
  const parts = {
    line: kept(address?.line ?? null, values.address),
    city: kept(address?.city ?? null, values.city),
    pin: kept(address?.pin ?? null, values.pin),
  };
  if (parts.line && parts.city && parts.pin) {
    if (parts.line !== address?.line || parts.city !== address.city || parts.pin !== address.pin)
      address = parts as Address;
  } else if (parts.line ?? parts.city ?? parts.pin) review.notes.add(importNotes.partAddresses);

  const isSameTerritory = !territory || nameKeyOf(territory) === nameKeyOf(org.territory ?? '');
  return {
    ...org,
    name: kept(org.name, name),
    stateCode,
    gstin,
    address,
    phone: kept(org.phone, phone),
    territory: isSameTerritory ? org.territory : territoryAsSpelt(territories, territory),
  };
}
