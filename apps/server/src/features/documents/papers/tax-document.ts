import { formatAmount, formatCount, formatDate, formatPercent, formatRupees, sumBy } from '@dms/domain/core';
import { amountOf, piecesOf, taxOf } from '@dms/domain/pricing';
import { creditNoteReasonNames } from '@dms/domain/receivables';
import type { OrgRow } from '../../access';
import { groupBy } from '../../receivables';
import type { Paper, Sheet } from '../pdf/sheet';
import { drawTable, type Column } from '../pdf/table';
import { correctedBill, isUnderGst, sumValues, supplyOf, type FullDocument, type TaxLine } from '../tax-documents';
import * as part from './parts';

export const copyNames = ['Original for recipient', 'Duplicate for transporter', 'Triplicate for supplier'];

const titles = {
  sale: 'Tax invoice',
  debitNote: 'Debit note',
  creditNote: 'Credit note',
  commercialCredit: 'Credit note',
  opening: 'Opening balance',
  bounce: 'Refund owed back',
};

/** The height of a short tax summary with the foot below it, so that the signature does not get a page to itself. */
const SUMMARY_AND_SIGNATURE = 140;
const MOST_BATCHES_ON_OWN_LINES = 4;
const UNION_TERRITORIES = ['04', '26', '31', '35', '38', '97'];

const isExempt = ({ lines }: FullDocument) => lines.every(({ taxRateBps }) => taxRateBps === 0);

/** The taxes that the document charges, with the part of the rate that each takes. */
function taxHeads(document: FullDocument) {
  const { interState, placeOfSupply } = supplyOf(document);
  if (isExempt(document)) return [];
  if (interState) return [{ key: 'igst', name: 'IGST', parts: 1 }] as const;
  const local = UNION_TERRITORIES.includes(placeOfSupply ?? '') ? 'UTGST' : 'SGST';
  return [
    { key: 'cgst', name: 'CGST', parts: 2 },
    { key: 'sgst', name: local, parts: 2 },
  ] as const;
}

function describe({ name, sku, batches, mrp }: TaxLine) {
  const isSplit = batches !== null && batches.length > 1;
  const batchNotes = (batches ?? []).map((batch) =>
    part.joined(
      [
        part.batchLabel(batch),
        batch.mrp !== null && batch.mrp !== mrp && `MRP ${formatAmount(batch.mrp)}`,
        isSplit && `qty ${formatCount(batch.pieces)}`,
      ],
      ', ',
    ),
  );
  const hasOwnMrps = batches?.every((batch) => batch.mrp !== null && batch.mrp !== mrp);
  const labels = part.joined([sku, mrp !== null && !hasOwnMrps && `MRP ${formatAmount(mrp)}`]);
  const notes = batchNotes.length > MOST_BATCHES_ON_OWN_LINES ? [batchNotes.join('; ')] : batchNotes;
  return [name, ...[labels, ...notes].map(part.aside)];
}

function drawLines(sheet: Sheet, document: FullDocument): void {
  const { lines } = document;
  const isTaxed = !isExempt(document);
  drawTable(sheet, lines, [
    part.serialColumn,
    { title: 'Item', fills: true, cell: describe, total: 'Total' },
    { title: 'HSN', align: 'left', cell: ({ hsn }) => hsn },
    {
      title: 'Qty',
      cell: ({ qty, unit, caseSize }) => [`${formatCount(qty)} ${unit}`, part.aside(part.inCases(qty, caseSize))],
    },
    { title: 'Free', cell: ({ freeQty }) => freeQty > 0 && formatCount(freeQty) },
    { title: 'Rate', cell: ({ price }) => price !== null && formatAmount(price) },
    {
      title: 'Discount',
      cell: ({ discount }) => part.amountUnlessZero(discount),
      total: formatAmount(sumBy(lines, ({ discount }) => discount)),
    },
    isTaxed && { title: 'Taxable', cell: (line) => formatAmount(line.taxable), total: formatAmount(document.taxable) },
    isTaxed && { title: 'GST', cell: ({ taxRateBps }) => formatPercent(taxRateBps) },
    { title: 'Amount ₹', cell: (line) => formatAmount(amountOf(line)), total: formatAmount(document.amount) },
  ]);
}

function drawTaxSummary(sheet: Sheet, document: FullDocument): void {
  const rows = Array.from(
    groupBy(document.lines, ({ hsn, taxRateBps }) => `${hsn} ${taxRateBps}`).values(),
    (lines) => ({ hsn: lines[0].hsn ?? 'Not given', rateBps: lines[0].taxRateBps, ...sumValues(lines) }),
  ).sort((a, b) => a.hsn.localeCompare(b.hsn) || a.rateBps - b.rateBps);
  const taxColumns = taxHeads(document).flatMap(({ key, name, parts }): Column<(typeof rows)[number]>[] => [
    // Half of 0.25% is not a whole number of basis points.
    { title: `${name} rate`, cell: ({ rateBps }) => `${rateBps / (100 * parts)}%` },
    { title: `${name} amount`, cell: (row) => formatAmount(row[key]), total: formatAmount(document[key]) },
  ]);
  drawTable(sheet, rows, [
    { title: 'Tax by HSN', fills: true, cell: ({ hsn }) => hsn, total: 'Total' },
    { title: 'Taxable value', cell: ({ taxable }) => formatAmount(taxable), total: formatAmount(document.taxable) },
    ...taxColumns,
    { title: 'Total tax', cell: (row) => formatAmount(taxOf(row)), total: formatAmount(taxOf(document)) },
  ]);
}

function drawTotals(sheet: Sheet, document: FullDocument): void {
  const { bill, credit, lines, amount } = document;
  const heads = taxHeads(document);
  const free = sumBy(lines, ({ freeQty }) => freeQty);
  const remarks = [
    lines.length > 0 &&
      `${part.counted(lines.length, 'item')}, ${part.counted(sumBy(lines, piecesOf), 'piece')}` +
        (free > 0 ? `, ${formatCount(free)} of them free` : ''),
    credit?.note && `Remarks: ${credit.note}`,
    !isUnderGst(document) && 'This changes only the account. It carries no GST and is not a tax document.',
  ];
  const settled = bill ? amount - bill.balance : 0;
  sheet.band(
    part.words(sheet, [...part.inWords(amount), ...remarks.map((remark) => part.aside(remark ?? null))]),
    part.facts(sheet, [
      ['Taxable value', heads.length > 0 && formatAmount(document.taxable)],
      ...heads.map(({ key, name }): part.Fact => [name, formatAmount(document[key])]),
      [credit ? 'Total credited' : 'Total', formatRupees(amount), 'strong'],
      ['Paid or credited', part.amountUnlessZero(settled)],
      ['Balance due', settled > 0 && formatRupees(amount - settled)],
    ]),
  );
}

function drawIrn(sheet: Sheet, { irn, ackNo, ackDate }: NonNullable<FullDocument['irn']>): void {
  const text = part.joined([`IRN ${irn}`, ackNo && `Ack. no. ${ackNo}`, ackDate && `Ack. date ${formatDate(ackDate)}`]);
  sheet.band(part.words(sheet, [{ text, size: 7.5 }]));
  sheet.skip(part.GAP / 2);
}

/** An invoice, bill of supply, debit note or credit note. `seller` is as it stands today. */
export function taxDocumentPaper(document: FullDocument, seller: OrgRow, copyName?: string): Paper {
  const { kind, number, bill, credit, lines, irn } = document;
  const original = correctedBill(document);
  const title = kind === 'sale' && isExempt(document) ? 'Bill of supply' : titles[kind];
  const draw = (sheet: Sheet) => {
    part.drawHead(sheet, {
      issuer: document.seller,
      title,
      subtitle: kind === 'sale' ? copyName : undefined,
      to: [kind === 'sale' ? 'Billed and shipped to' : 'Issued to', document.buyer],
      inset: irn && sheet.qrCode(irn.signedQr, 120),
      facts: [
        ['Number', number, 'strong'],
        ['Date', formatDate(document.date)],
        ['Due by', bill && formatDate(bill.dueDate)],
        ['Against invoice', original && `${original.number} of ${formatDate(original.date)}`],
        ['Reason', credit && creditNoteReasonNames[credit.reason].en],
        ['Place of supply', isUnderGst(document) && part.stateLabel(supplyOf(document).placeOfSupply)],
        ['Reverse charge', isUnderGst(document) && 'No'],
        ...part.transportFacts(document.transport),
      ],
    });
    if (irn) drawIrn(sheet, irn);
    if (lines.length > 0) drawLines(sheet, document);
    sheet.skip(part.GAP);
    drawTotals(sheet, document);
    sheet.skip(part.GAP);
    if (!isExempt(document)) {
      sheet.makeRoom(SUMMARY_AND_SIGNATURE);
      drawTaxSummary(sheet, document);
    }
    sheet.skip(part.GAP);
    sheet.band(
      ...(bill ? part.howToPay(sheet, seller, bill.balance, number) : []),
      part.signedFor(sheet, document.seller),
    );
  };
  return { caption: part.joined([`${title} ${number}`, formatDate(document.date), document.buyer.name]), draw };
}
