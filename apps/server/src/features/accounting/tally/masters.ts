import { gstUnitOf } from '@dms/domain/accounting';
import { financialYearOf, stateNames } from '@dms/domain/core';
import type { OrgRow } from '../../access';
import type { TaxLine } from '../../documents';
import { goodsLedger, stockItemName, taxLedger, type Book, type Ledger } from './ledgers';
import { counterLedger, goodsOf, rateDetails, taxesOf, type Posting } from './vouchers';

const named = (name: string) => ({ '@NAME': name, '@ACTION': 'Create', NAME: name });

const ledgerMaster = ({ name, group, dutyHead }: Ledger) => ({
  LEDGER: { ...named(name), PARENT: group, ...(dutyHead && { TAXTYPE: 'GST', GSTDUTYHEAD: dutyHead }) },
});

/** It has no opening balance, which a later import would overwrite: old bills come as vouchers. */
const partyMaster = (name: string, book: Book, { address, gstin, stateCode, ...org }: OrgRow) => ({
  LEDGER: {
    ...named(name),
    PARENT: book === 'sales' ? 'Sundry Debtors' : 'Sundry Creditors',
    MAILINGNAME: org.name,
    ISBILLWISEON: 'Yes',
    ...(address && {
      'ADDRESS.LIST': { '@TYPE': 'String', ADDRESS: [address.line, address.city] },
      PINCODE: address.pin,
    }),
    LEDSTATENAME: stateNames[stateCode ?? ''] ?? '',
    COUNTRYNAME: 'India',
    GSTREGISTRATIONTYPE: gstin ? 'Regular' : 'Unregistered/Consumer',
    ...(gstin && { PARTYGSTIN: gstin }),
  },
});

const stockItemMaster = (line: TaxLine, date: string) => ({
  STOCKITEM: {
    ...named(stockItemName(line)),
    BASEUNITS: gstUnitOf(line.unit).code,
    GSTAPPLICABLE: 'Applicable',
    GSTTYPEOFSUPPLY: 'Goods',
    'GSTDETAILS.LIST': {
      APPLICABLEFROM: `${financialYearOf(date)}0401`,
      ...(line.hsn && { HSNCODE: line.hsn }),
      TAXABILITY: line.taxRateBps > 0 ? 'Taxable' : 'Nil Rated',
      'STATEWISEDETAILS.LIST': { STATENAME: 'Any', 'RATEDETAILS.LIST': rateDetails(line.taxRateBps) },
    },
  },
});

/** The masters that a voucher names, each after those that it needs, under a key that tells repeats. */
export function* mastersFor(posting: Posting, party: OrgRow): Generator<[key: string, make: () => object]> {
  const { book, partyLedger, entry } = posting;
  const goods = goodsOf(posting);
  yield [`ledger ${partyLedger}`, () => partyMaster(partyLedger, book, party)];
  if (entry.type === 'setOff') return;
  const own = goods
    ? [
        ...goods.lines.map((line) => goodsLedger(book, line.taxRateBps)),
        ...taxesOf(goods).map((tax) => taxLedger(book, tax)),
      ]
    : [counterLedger(posting)];
  for (const ledger of own) yield [`ledger ${ledger.name}`, () => ledgerMaster(ledger)];
  for (const line of goods?.lines ?? []) {
    const { code, label } = gstUnitOf(line.unit);
    yield [`unit ${code}`, () => ({ UNIT: { ...named(code), GSTREPUOM: label, ISSIMPLEUNIT: 'Yes' } })];
    yield [`item ${stockItemName(line)}`, () => stockItemMaster(line, entry.date)];
  }
}
