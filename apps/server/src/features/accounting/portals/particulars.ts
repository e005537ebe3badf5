import { portalGaps, portalRefusals } from '@dms/domain/accounting';
import type { Phrase } from '@dms/domain/core';
import type { PartyOnRecord } from '../../../schema';
import type { Parties } from '../../access';
import type { FullDocument } from '../../documents';

/** A document with its two parties as they stand today. */
export interface Filing {
  document: FullDocument;
  parties: Parties;
}

const ACCEPTED_NUMBER = /^[A-Z1-9][A-Z0-9/-]{0,15}$/;

export const rupeesOf = (paise: number) => paise / 100;

export const portalDate = (date: string) => date.split('-').reverse().join('/');

/** The portals take neither double quotes nor backslashes. */
export const portalText = (text: string, maxLength: number) =>
  text
    .replace(/"/g, "'")
    .replace(/\\/g, '/')
    .replace(/\s+/g, ' ')
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();

/**
 * What both portals need, or one refusal that names all that is missing. An address or the seller's GSTIN that was
 * missing on the day comes from the present record, or the document could never be filed.
 */
export function particularsOf({ document, parties }: Filing, furtherGaps: Phrase[] = []) {
  const gaps = [...furtherGaps];
  const sellerGstin = document.seller.gstin ?? parties.seller.gstin ?? '';
  if (!sellerGstin) gaps.push(portalGaps.sellerGstin());

  function partyOf(issued: PartyOnRecord, present: PartyOnRecord) {
    const address = issued.address ?? present.address;
    if (!address) gaps.push(portalGaps.address(issued.name));
    const name = issued.name.length < 3 ? present.name : issued.name;
    for (const text of [name, address?.city]) if (text && text.length < 3) gaps.push(portalGaps.longerName(text));
    const line = portalText(address?.line ?? '', 200);
    return {
      name: portalText(name, 100),
      line1: portalText(line, 100),
      line2: portalText(line.slice(100), 100),
      city: portalText(address?.city ?? '', 50),
      pin: Number(address?.pin),
      stateCode: issued.stateCode ?? present.stateCode ?? '',
    };
  }
  const seller = { ...partyOf(document.seller, parties.seller), gstin: sellerGstin };
  const buyer = partyOf(document.buyer, parties.buyer);

  const [uncoded, ...others] = document.lines.filter(({ hsn }) => !hsn);
  if (uncoded) gaps.push(portalGaps.hsn(uncoded.name, others.length));
  if (gaps.length > 0) throw portalRefusals.detailsMissing(gaps);

  const number = document.number.toUpperCase();
  if (!ACCEPTED_NUMBER.test(number)) throw portalRefusals.numberNotAccepted(document.number);
  return { seller, buyer, number };
}

export type PortalParty = ReturnType<typeof particularsOf>['buyer'];
