import { gstUnitOf } from '@dms/domain/accounting';
import { daysBetween, formatDecimal, share, stateNames, sumBy } from '@dms/domain/core';
import { piecesOf } from '@dms/domain/pricing';
import { entryNames, type EntryType } from '@dms/domain/receivables';
import type { Row } from '../../../platform/database';
import { correctedBill, isUnderGst, supplyOf, type TaxLine, type WithLines } from '../../documents';
import type { Entry } from '../postings';
import { goodsLedger, ledgers, stockItemName, taxLedger, type Book, type Ledger } from './ledgers';

/** One line of an account, with what stands behind it. */
export interface Posting {
  entry: Entry;
  book: Book;
  partyLedger: string;
  document?: WithLines;
  payment?: Pick<Row<'accountAdjustments'>, 'mode' | 'reference'>;
  /** The bills that its money or credit was set against, or taken off again. */
  settles: { number: string; amount: number }[];
}

const voucherTypes: Record<EntryType, Record<Book, string>> = {
  invoice: { sales: 'Sales', purchases: 'Purchase' },
  debitNote: { sales: 'Debit Note', purchases: 'Credit Note' },
  creditNote: { sales: 'Credit Note', purchases: 'Debit Note' },
  payment: { sales: 'Receipt', purchases: 'Payment' },
  reversal: { sales: 'Payment', purchases: 'Receipt' },
  refund: { sales: 'Payment', purchases: 'Receipt' },
  opening: { sales: 'Journal', purchases: 'Journal' },
  writeOff: { sales: 'Journal', purchases: 'Journal' },
  writeOffReversal: { sales: 'Journal', purchases: 'Journal' },
  setOff: { sales: 'Journal', purchases: 'Journal' },
};

const tallyDate = (date: string) => date.replace(/-/g, '');

/** Tally writes a debit as a negative amount. */
const side = (sign: number) => ({ ISDEEMEDPOSITIVE: sign < 0 ? 'Yes' : 'No' });

const leg = (name: string, sign: number, paise: number) => ({
  LEDGERNAME: name,
  ...side(sign),
  AMOUNT: formatDecimal(sign * paise),
});

/** The other side of a voucher that has no goods. */
export function counterLedger({ entry, book, document, payment }: Posting): Ledger {
  if (entry.type === 'opening') return ledgers.opening;
  if (entry.type === 'writeOff' || entry.type === 'writeOffReversal')
    return book === 'sales' ? ledgers.writeOff : ledgers.writeBack;
  if (document) return book === 'sales' ? ledgers.claimsAllowed : ledgers.claimsReceived;
  return payment?.mode === 'cash' ? ledgers.cash : ledgers.bank;
}

function billReferences({ entry, document, settles }: Posting, sign: number, amount: number) {
  const reference = (BILLTYPE: string, paise: number, more = {}) => ({
    ...more,
    BILLTYPE,
    AMOUNT: formatDecimal(sign * paise),
  });
  let left = amount;
  if (document?.bill) {
    const creditDays = daysBetween(document.date, document.bill.dueDate);
    return [reference('New Ref', left, { NAME: entry.number, BILLCREDITPERIOD: `${creditDays} Days` })];
  }
  const references = settles.flatMap(({ number, amount: moved }) => {
    const taken = Math.min(left, Math.abs(moved));
    left -= taken;
    return taken > 0 ? reference('Agst Ref', taken, { NAME: number }) : [];
  });
  return left > 0 ? [...references, reference('On Account', left)] : references;
}

export const rateDetails = (rateBps: number) =>
  Object.entries({ CGST: rateBps / 200, 'SGST/UTGST': rateBps / 200, IGST: rateBps / 100 }).map(([head, rate]) => ({
    GSTRATEDUTYHEAD: head,
    GSTRATEVALUATIONTYPE: 'Based on Value',
    GSTRATE: rate,
  }));

/** Short pieces were lost on the road: they leave the buyer's purchase, but never come back to the seller. */
const movesStock = ({ kind, credit }: WithLines, book: Book) =>
  book === 'purchases' || (kind !== 'debitNote' && credit?.reason !== 'shortage');

function inventoryEntry(line: TaxLine, book: Book, sign: number, hasQuantity: boolean) {
  const unit = gstUnitOf(line.unit).code;
  const rate = line.qty > 0 ? share(line.taxable, 1, line.qty) : 0;
  const quantities = hasQuantity && { ACTUALQTY: `${piecesOf(line)} ${unit}`, BILLEDQTY: `${line.qty} ${unit}` };
  const amount = { AMOUNT: formatDecimal(sign * line.taxable), ...quantities };
  return {
    STOCKITEMNAME: stockItemName(line),
    ...(line.hsn && { GSTHSNNAME: line.hsn }),
    ...side(sign),
    ...(hasQuantity && { RATE: `${formatDecimal(rate)}/${unit}` }),
    ...amount,
    'BATCHALLOCATIONS.LIST': { GODOWNNAME: 'Main Location', BATCHNAME: 'Primary Batch', ...amount },
    'ACCOUNTINGALLOCATIONS.LIST': leg(goodsLedger(book, line.taxRateBps).name, sign, line.taxable),
    'RATEDETAILS.LIST': rateDetails(line.taxRateBps),
  };
}

function gstParticulars(document: WithLines, book: Book) {
  const { placeOfSupply, buyerGstin } = supplyOf(document);
  const party = book === 'sales' ? { ...document.buyer, gstin: buyerGstin } : document.seller;
  const reference = book === 'sales' ? (correctedBill(document) ?? document) : document;
  return {
    REFERENCE: reference.number,
    REFERENCEDATE: tallyDate(reference.date),
    PARTYMAILINGNAME: party.name,
    GSTREGISTRATIONTYPE: party.gstin ? 'Regular' : 'Unregistered/Consumer',
    ...(party.gstin && { PARTYGSTIN: party.gstin }),
    STATENAME: stateNames[party.stateCode ?? ''] ?? '',
    COUNTRYOFRESIDENCE: 'India',
    PLACEOFSUPPLY: stateNames[placeOfSupply ?? ''] ?? '',
  };
}

export const goodsOf = ({ document }: Posting) => (document && isUnderGst(document) ? document : undefined);

export function voucherFor(posting: Posting) {
  const { entry, book, partyLedger, payment } = posting;
  const goods = goodsOf(posting);
  const type = voucherTypes[entry.type][book];
  const view = goods ? 'Invoice Voucher View' : 'Accounting Voucher View';
  const buyerOwesMore = entry.amount === 0 ? posting.document?.bill !== undefined : entry.amount > 0;
  const partySign = buyerOwesMore === (book === 'sales') ? -1 : 1;
  const isSetOff = entry.type === 'setOff';
  const amount = isSetOff ? sumBy(posting.settles, (bill) => bill.amount) : Math.abs(entry.amount);
  const partyLeg = (sign: number, settles: Posting['settles']) => ({
    ...leg(partyLedger, sign, amount),
    ISPARTYLEDGER: 'Yes',
    'BILLALLOCATIONS.LIST': billReferences({ ...posting, settles }, sign, amount),
  });
  const party = partyLeg(partySign, posting.settles);
  const remark = payment ? [payment.mode, payment.reference] : [posting.document?.credit?.note];
  const head = {
    '@REMOTEID': `dms-${entry.id}`,
    '@VCHTYPE': type,
    '@ACTION': 'Create',
    '@OBJVIEW': view,
    DATE: tallyDate(entry.date),
    GUID: `dms-${entry.id}`,
    VOUCHERTYPENAME: type,
    VOUCHERNUMBER: entry.number,
    PARTYNAME: partyLedger,
    PARTYLEDGERNAME: partyLedger,
    NARRATION: [`${entryNames[entry.type].en} ${entry.number}`, ...remark].filter(Boolean).join(', '),
    PERSISTEDVIEW: view,
    EFFECTIVEDATE: tallyDate(entry.date),
    ISINVOICE: goods ? 'Yes' : 'No',
  };
  if (isSetOff) return { ...head, 'ALLLEDGERENTRIES.LIST': [party, partyLeg(-partySign, [])] };
  if (!goods)
    return { ...head, 'ALLLEDGERENTRIES.LIST': [party, leg(counterLedger(posting).name, -partySign, amount)] };

  const taxes = taxesOf(goods).map((tax) => leg(taxLedger(book, tax).name, -partySign, goods[tax]));
  return {
    ...head,
    ...gstParticulars(goods, book),
    VCHENTRYMODE: 'Item Invoice',
    'ALLINVENTORYENTRIES.LIST': goods.lines.map((line) =>
      inventoryEntry(line, book, -partySign, movesStock(goods, book)),
    ),
    'LEDGERENTRIES.LIST': [party, ...taxes],
  };
}

export const taxesOf = (goods: WithLines) => (['cgst', 'sgst', 'igst'] as const).filter((tax) => goods[tax] !== 0);
