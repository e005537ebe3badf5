import { gstUnitOf, type Gstr1Section } from '@dms/domain/accounting';
import { formatDate, formatDecimal, stateNames } from '@dms/domain/core';
import { amountOf, piecesOf } from '@dms/domain/pricing';
import { sumValues, supplyOf, type TaxDocument, type TaxValue, type WithLines } from '../../documents';
import { groupBy } from '../../receivables';

type Cell = string | number;

export interface Section {
  /** As the GST offline tool names it. */
  fileName: string;
  header: string;
  takes(document: TaxDocument): boolean;
  rows(documents: AsyncIterable<WithLines>): AsyncIterable<Cell[]>;
}

const B2CL_ABOVE_PAISE = 1_00_000_00;
const NO_CESS = '0.00';

const isNote = ({ kind }: TaxDocument) => kind !== 'sale';
const isB2b = (document: TaxDocument) => supplyOf(document).buyerGstin !== null;
const isB2cLarge = (document: TaxDocument) =>
  !isB2b(document) && supplyOf(document).interState && (document.original ?? document).amount > B2CL_ABOVE_PAISE;

const signOf = ({ kind }: TaxDocument) => (kind === 'creditNote' ? -1 : 1);
const noteType = ({ kind }: TaxDocument) => (kind === 'creditNote' ? 'C' : 'D');
const dateOf = ({ date }: TaxDocument) => formatDate(date).replace(/ /g, '-').padStart('01-Apr-2027'.length, '0');
const gstinOf = (document: TaxDocument) => supplyOf(document).buyerGstin ?? '';

function placeOf(document: TaxDocument) {
  const code = supplyOf(document).placeOfSupply;
  return code ? `${code}-${stateNames[code]}` : '';
}

/** One row for each document and rate. Nil-rated goods have their own section. */
const listed = (row: (document: WithLines, rate: number, taxable: string) => Cell[]): Section['rows'] =>
  async function* (documents) {
    for await (const document of documents)
      for (const [rateBps, lines] of groupBy(document.lines, ({ taxRateBps }) => taxRateBps))
        if (rateBps > 0) yield row(document, rateBps / 100, formatDecimal(sumValues(lines).taxable));
  };

type Line = WithLines['lines'][number];
type Net = TaxValue & { pieces: number };

/** One row for each group of lines, net of credit notes. A line without a key belongs elsewhere. */
const netted = (
  keyOf: (line: Line, document: TaxDocument) => string | false,
  row: (net: Net, line: Line, document: TaxDocument) => Cell[],
): Section['rows'] =>
  async function* (documents) {
    const groups = new Map<string, { net: Net; line: Line; document: TaxDocument }>();
    for await (const { lines, ...document } of documents)
      for (const line of lines) {
        const key = keyOf(line, document);
        if (key === false) continue;
        const group = groups.get(key) ?? { net: { ...sumValues([]), pieces: 0 }, line, document };
        for (const part of ['taxable', 'cgst', 'sgst', 'igst'] as const)
          group.net[part] += signOf(document) * line[part];
        group.net.pieces += signOf(document) * piecesOf(line);
        groups.set(key, group);
      }
    const sorted = [...groups].sort(([a], [b]) => a.localeCompare(b));
    for (const [, { net, line, document }] of sorted) yield row(net, line, document);
  };

const hsnSection = (fileName: string, takes: Section['takes']): Section => ({
  fileName,
  header:
    'HSN,Description,UQC,Total Quantity,Total Value,Rate,Taxable Value,Integrated Tax Amount,Central Tax Amount,State/UT Tax Amount,Cess Amount',
  takes,
  rows: netted(
    // Products without a code stay apart, by name, so that the accountant can fill it in.
    ({ hsn, productId, unit, taxRateBps }) => `${hsn ?? productId} ${gstUnitOf(unit).code} ${taxRateBps}`,
    (net, { hsn, name, unit, taxRateBps }) => [
      hsn ?? '',
      hsn ? '' : name,
      gstUnitOf(unit).label,
      net.pieces,
      formatDecimal(amountOf(net)),
      taxRateBps / 100,
      ...[net.taxable, net.igst, net.cgst, net.sgst].map(formatDecimal),
      NO_CESS,
    ],
  ),
});

const exemptSupply = (document: TaxDocument) =>
  `${supplyOf(document).interState ? 'Inter' : 'Intra'}-State supplies to ${isB2b(document) ? '' : 'un'}registered persons`;

const natures: Partial<Record<TaxDocument['kind'], string>> = {
  sale: 'Invoices for outward supply',
  debitNote: 'Debit Note',
  creditNote: 'Credit Note',
};

/** A new prefix or financial year starts a new run. Nothing is ever cancelled: it is credited. */
async function* numberRuns(documents: AsyncIterable<TaxDocument>) {
  type Run = { first: TaxDocument; last: TaxDocument; count: number };
  const runs = new Map<string, Run>();
  for await (const document of documents) {
    const key = [document.kind, document.financialYear, document.number.replace(/\d+$/, '')].join(' ');
    const run = runs.get(key) ?? { first: document, last: document, count: 0 };
    if (document.sequence < run.first.sequence) run.first = document;
    if (document.sequence > run.last.sequence) run.last = document;
    runs.set(key, { ...run, count: run.count + 1 });
  }
  for (const { first, last, count } of runs.values())
    yield [natures[first.kind] ?? '', first.number, last.number, count, 0];
}

export const sections: Record<Gstr1Section, Section> = {
  b2b: {
    fileName: 'b2b',
    header:
      'GSTIN/UIN of Recipient,Receiver Name,Invoice Number,Invoice date,Invoice Value,Place Of Supply,Reverse Charge,Applicable % of Tax Rate,Invoice Type,E-Commerce GSTIN,Rate,Taxable Value,Cess Amount',
    takes: (document) => isB2b(document) && !isNote(document),
    rows: listed((bill, rate, taxable) => [
      ...[gstinOf(bill), bill.buyer.name, bill.number, dateOf(bill), formatDecimal(bill.amount), placeOf(bill)],
      ...['N', '', 'Regular B2B', '', rate, taxable, NO_CESS],
    ]),
  },
  b2cl: {
    fileName: 'b2cl',
    header:
      'Invoice Number,Invoice date,Invoice Value,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
    takes: (document) => isB2cLarge(document) && !isNote(document),
    rows: listed((bill, rate, taxable) => [
      ...[bill.number, dateOf(bill), formatDecimal(bill.amount), placeOf(bill)],
      ...['', rate, taxable, NO_CESS, ''],
    ]),
  },
  b2cs: {
    fileName: 'b2cs',
    header: 'Type,Place Of Supply,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount,E-Commerce GSTIN',
    takes: (document) => !isB2b(document) && !isB2cLarge(document),
    rows: netted(
      ({ taxRateBps }, document) => taxRateBps > 0 && `${placeOf(document)} ${taxRateBps}`,
      ({ taxable }, { taxRateBps }, document) => [
        'OE',
        placeOf(document),
        '',
        taxRateBps / 100,
        formatDecimal(taxable),
        NO_CESS,
        '',
      ],
    ),
  },
  cdnr: {
    fileName: 'cdnr',
    header:
      'GSTIN/UIN of Recipient,Receiver Name,Note Number,Note Date,Note Type,Place Of Supply,Reverse Charge,Note Supply Type,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    takes: (document) => isB2b(document) && isNote(document),
    rows: listed((note, rate, taxable) => [
      ...[gstinOf(note), note.buyer.name, note.number, dateOf(note), noteType(note), placeOf(note)],
      ...['N', 'Regular B2B', formatDecimal(note.amount), '', rate, taxable, NO_CESS],
    ]),
  },
  cdnur: {
    fileName: 'cdnur',
    header:
      'UR Type,Note Number,Note Date,Note Type,Place Of Supply,Note Value,Applicable % of Tax Rate,Rate,Taxable Value,Cess Amount',
    takes: (document) => isB2cLarge(document) && isNote(document),
    rows: listed((note, rate, taxable) => [
      ...['B2CL', note.number, dateOf(note), noteType(note), placeOf(note)],
      ...[formatDecimal(note.amount), '', rate, taxable, NO_CESS],
    ]),
  },
  exemp: {
    fileName: 'exemp',
    header: 'Description,Nil Rated Supplies,Exempted(other than nil rated/non GST supply),Non-GST Supplies',
    takes: () => true,
    rows: netted(
      ({ taxRateBps }, document) => taxRateBps === 0 && exemptSupply(document),
      ({ taxable }, _, document) => [exemptSupply(document), ...[taxable, 0, 0].map(formatDecimal)],
    ),
  },
  'hsn-b2b': hsnSection('hsn(b2b)', isB2b),
  'hsn-b2c': hsnSection('hsn(b2c)', (document) => !isB2b(document)),
  docs: {
    fileName: 'docs',
    header: 'Nature of Document,Sr. No. From,Sr. No. To,Total Number,Cancelled',
    takes: () => true,
    rows: numberRuns,
  },
};
