import { DEFAULT_CREDIT_DAYS } from '@dms/domain/accounts';
import { found, partnerTypes, sellerTypeOf, type PartnerType } from '@dms/domain/core';
import { importNotes, importRefusals, nameKeyOf, rowProblems, Unreadable } from '@dms/domain/imports';
import type { Db } from '../../../platform/database';
import { newId } from '../../../platform/ids';
import type { OrgRow } from '../../access';
import { findBeats, replaceBeats } from '../../field';
import { groupBy, setCreditTerms } from '../../receivables';
import type { Entry, Planner } from '../review';
import { Directory, namesARep, tierNamed } from './directory';
import { Logins } from './logins';
import { detailsOver, newBeatOf, territoryAsSpelt } from './partner-details';
import { planRep } from './reps';

const editable = ['name', 'gstin', 'address', 'phone', 'territory'] as const;

interface Row {
  entry: Entry<'partners'>;
  type: PartnerType;
  name: string;
}

type NewOrg = Pick<
  OrgRow,
  'id' | 'type' | 'parentOrgId' | 'stateCode' | 'kycStatus' | 'createdAt' | (typeof editable)[number]
>;

const countOrgs = async (db: Db) =>
  (await db.selectFrom('orgs').select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;

async function territoriesInUse(db: Db): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('orgs')
    .select('territory')
    .union(db.selectFrom('users').select('territory'))
    .execute();
  return new Map(rows.flatMap(({ territory }) => (territory ? [[nameKeyOf(territory), territory]] : [])));
}

export const planPartners: Planner<'partners'> = async (reader, review) => {
  const { db, now } = reader;
  const directory = await Directory.load(reader);
  const onRecord = new Map(directory.all.map((org) => [org.id, org]));
  const company = found(directory.all.find(({ type }) => type === 'company'));
  const accounts = new Map(
    (await db.selectFrom('tradeAccounts').selectAll().execute()).map((account) => [
      `${account.sellerOrgId} ${account.buyerOrgId}`,
      account,
    ]),
  );
  const territories = await territoriesInUse(db);
  const daysOf = await findBeats(db, [...onRecord.keys()]);
  const logins = await Logins.load(db, review);

  const rows: Row[] = [];
  const reps: Entry<'partners'>[] = [];
  for await (const entry of review.entries()) {
    if (!review.need(entry, 'name', 'type')) continue;
    const type = tierNamed(entry.values.type);
    if (type) rows.push({ entry, type, name: entry.values.name });
    else if (namesARep(entry.values.type)) reps.push(entry);
    else review.refuse(entry, 'type', rowProblems.notAPartnerType);
  }
  const namesakesOf = groupBy(rows, ({ name }) => nameKeyOf(name));

  function sellerOf({ entry, type }: Row, known: OrgRow | undefined): OrgRow | undefined {
    const { seller: name } = entry.values;
    const present = onRecord.get(known?.parentOrgId ?? '');
    if (type === 'superStockist' && !name) return company;
    if (present && (!name || directory.named(name).includes(present))) return present;
    if (!name) return void review.need(entry, 'seller');
    const seller = directory.find(name, (org) => org.type === sellerTypeOf[type]);
    return seller instanceof Unreadable ? review.refuse(entry, 'seller', seller.sentence) : seller;
  }

  /** Shops share names, so a name alone is enough only where nobody else, on record or in the file, has it. */
  function recordOf({ entry, type, name }: Row, seller: OrgRow): OrgRow | undefined {
    const { gstin, phone = '' } = entry.values;
    const isPeer = (org: OrgRow) => onRecord.has(org.id) && org.type === type && org.parentOrgId === seller.id;
    const namesakes = directory.named(name, (org) => isPeer(org) && (!gstin || !org.gstin || org.gstin === gstin));
    const isAlone = namesakesOf.get(nameKeyOf(name))?.length === 1 && namesakes.length === 1;
    const [namesake] = namesakes;
    return (
      namesakes.find((org) => (org.phone ?? '') === phone) ??
      (isAlone && !(phone && namesake?.phone) ? namesake : undefined) ??
      namesakes.find((org) => gstin && org.gstin === gstin)
    );
  }

  const created: NewOrg[] = [];
  const changed: Partial<OrgRow>[] = [];
  const terms: Parameters<typeof setCreditTerms>[1] = [];
  const beats: Parameters<typeof replaceBeats>[1] = [];
  // Sellers come first, so that a file can hold a whole network in any order.
  for (const row of partnerTypes.flatMap((tier) => rows.filter(({ type }) => type === tier))) {
    const { entry, type, name } = row;
    const { id, phone, kycVerified, login } = entry.values;
    const holder = onRecord.get(logins.userOf(entry)?.orgId ?? '');
    const known = id ? onRecord.get(id) : holder && nameKeyOf(holder.name) === nameKeyOf(name) ? holder : undefined;
    const seller = sellerOf(row, known);
    if (!seller) continue;
    const before = known ?? recordOf(row, seller);
    const differs =
      before &&
      (before.type !== type
        ? 'type'
        : before.parentOrgId !== seller.id
          ? 'seller'
          : kycVerified && before.kycStatus !== 'Approved' && 'kycVerified');
    if (differs) {
      review.refuse(entry, differs, rowProblems.changeOnItsPage);
      continue;
    }
    if (
      !review.isFirstWith(entry, 'name', before?.id ?? `${seller.id} ${nameKeyOf(name)} ${phone} ${entry.values.gstin}`)
    )
      continue;

    const fresh: NewOrg = {
      id: newId(),
      type,
      name,
      parentOrgId: seller.id,
      stateCode: null,
      territory: null,
      gstin: null,
      address: null,
      phone: null,
      kycStatus: kycVerified ? 'Approved' : 'Draft',
      createdAt: now,
    };
    const after = detailsOver(before ?? (fresh as OrgRow), entry, review, territories);
    if (!after) continue;
    const account = accounts.get(`${seller.id} ${after.id}`);
    const { creditLimit = account?.creditLimit ?? 0, creditDays = account?.creditDays ?? DEFAULT_CREDIT_DAYS } =
      entry.values;
    const hasNewTerms = creditLimit !== account?.creditLimit || creditDays !== account.creditDays;
    const hasNewDetails = before && editable.some((field) => after[field] !== before[field]);
    const hasNewLogin = logins.ask(entry, after, type);
    const weekdays = newBeatOf(entry, review, after, daysOf(after.id));
    if (!before) directory.add(after, login);
    if (review.refusedRows.has(entry.number)) continue;

    if (!before) created.push(after);
    if (hasNewDetails)
      changed.push({ id: after.id, ...Object.fromEntries(editable.map((field) => [field, after[field]])) });
    if (hasNewTerms) terms.push({ sellerOrgId: seller.id, buyerOrgId: after.id, creditLimit, creditDays });
    if (weekdays) beats.push({ id: after.id, weekdays });
    review.settle(
      entry,
      !before ? 'created' : hasNewDetails || hasNewTerms || hasNewLogin || weekdays ? 'changed' : 'unchanged',
    );
  }
  for (const entry of reps) {
    const { territory } = entry.values;
    planRep(review, logins, entry, company, territory && territoryAsSpelt(territories, territory));
  }
  if (logins.wanted.length > 0) review.notes.add(importNotes.logins(logins.wanted.length));

  return {
    prepare: (report) => logins.makePasswords(report),
    async apply(tx) {
      await tx.db.lockName('users');
      await tx.db.lock('orgs', [
        ...changed.flatMap(({ id }) => id ?? []),
        ...terms.map(({ buyerOrgId }) => buyerOrgId),
        ...beats.map(({ id }) => id),
      ]);
      if ((await countOrgs(tx.db)) !== onRecord.size) throw importRefusals.changedMeanwhile();
      await tx.db.insertRows('orgs', created);
      await tx.db.updateRows('orgs', ['id'], changed);
      await setCreditTerms(tx, terms);
      await replaceBeats(tx, beats);
      tx.changed('partners', ['everyone']);
      if (changed.length > 0)
        for (const topic of ['me', 'schemes'] as const)
          tx.changed(
            topic,
            changed.map(({ id }) => `org:${id}` as const),
          );
      return logins.issue(tx);
    },
  };
};
