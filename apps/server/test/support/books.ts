import { bookRoutes, type Gstr1Section } from '@dms/domain/accounting';
import { gstinCheckCharacter, parseDecimal, sumBy } from '@dms/domain/core';
import type { DateRange } from '@dms/domain/documents';
import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import type { Actor } from './actor';
import type { Network } from './network';

export function gstinIn(stateCode: string, serial: number) {
  const stem = `${stateCode}AAPFU${String(serial).padStart(4, '0')}F1Z`;
  return stem + gstinCheckCharacter(stem);
}

export const address = { line: '14 Market Yard', city: 'Pune', pin: '411037' };

/** A distributor with a GSTIN and an address, which holds taxed, branded and exempt goods. */
export async function registeredSeller(world: Network) {
  const seller = await world.addPartner('distributor', { name: 'Bhosale Agencies', gstin: gstinIn('27', 1), address });
  await world.addProduct('biscuit', { taxRateBps: 500, hsn: '19053100', basePrice: 10_10, caseSize: 12, mrp: 15_00 });
  await world.addProduct('detergent', { taxRateBps: 1_800, hsn: '3402', basePrice: 100_00, unit: 'pkt' });
  await world.addProduct('paneer', { hsn: '0406', basePrice: 80_00 });
  await seller.adjust({ biscuit: 100_000, detergent: 100_000, paneer: 100_000 });
  const addShop = (name: string, details = {}) =>
    world.addPartner('retailer', { name, parentOrgId: seller.orgId, address, ...details });
  return { seller, addShop };
}

/** Each page's text, on one line. */
export async function pagesOf(pdf: Buffer | Promise<Buffer>) {
  const { text } = await extractText(new Uint8Array(await pdf));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export const textOf = async (pdf: Buffer | Promise<Buffer>) => (await pagesOf(pdf)).join(' ');

export const paise = (text: string | undefined) => parseDecimal(text ?? '') ?? NaN;

export async function gstr1Of(seller: Actor, section: Gstr1Section, range: DateRange = {}) {
  const csv = String(await seller.download(bookRoutes.gstr1, { section, ...range }));
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

interface Leg {
  LEDGERNAME: string;
  ISDEEMEDPOSITIVE: string;
  AMOUNT: string;
  'BILLALLOCATIONS.LIST'?: { NAME?: string; BILLTYPE: string; AMOUNT: string }[];
}

interface Voucher {
  VOUCHERTYPENAME: string;
  VOUCHERNUMBER: string;
  PARTYLEDGERNAME: string;
  'LEDGERENTRIES.LIST'?: Leg[];
  'ALLLEDGERENTRIES.LIST'?: Leg[];
  'ALLINVENTORYENTRIES.LIST'?: { STOCKITEMNAME: string; ACTUALQTY?: string; 'ACCOUNTINGALLOCATIONS.LIST': Leg[] }[];
}

type Master = Record<string, string>;

export const legsOf = (voucher: Voucher): Leg[] => [
  ...(voucher['LEDGERENTRIES.LIST'] ?? voucher['ALLLEDGERENTRIES.LIST'] ?? []),
  ...(voucher['ALLINVENTORYENTRIES.LIST'] ?? []).flatMap((item) => item['ACCOUNTINGALLOCATIONS.LIST']),
];

export async function tallyOf(actor: Actor, range: DateRange = {}) {
  const parser = new XMLParser({ parseTagValue: false, isArray: (name) => /\.LIST$|^TALLYMESSAGE$/.test(name) });
  const { ENVELOPE } = parser.parse(await actor.download(bookRoutes.tally, range), true);
  const messages: { VOUCHER?: Voucher; LEDGER?: Master; STOCKITEM?: Master }[] =
    ENVELOPE.BODY.IMPORTDATA.REQUESTDATA.TALLYMESSAGE ?? [];
  const vouchers = messages.flatMap(({ VOUCHER }) => VOUCHER ?? []);
  return {
    vouchers,
    ledgers: messages.flatMap(({ LEDGER }) => LEDGER ?? []),
    items: messages.flatMap(({ STOCKITEM }) => STOCKITEM ?? []),
    /** Credits less debits, over the ledgers whose names start so. */
    balanceOf: (prefix: string) =>
      sumBy(vouchers.flatMap(legsOf), (leg) => (leg.LEDGERNAME.startsWith(prefix) ? paise(leg.AMOUNT) : 0)),
  };
}
