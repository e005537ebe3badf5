import { sumBy, type ProductQty } from '@dms/domain/core';
import { creditFor, piecesOf } from '@dms/domain/pricing';
import { invoiceRefusals } from '@dms/domain/receivables';
import { TradeEvent, type Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Parties } from '../access';
import { postToAccount } from './account';
import { allocate } from './bills';
import { groupBy } from './grouping';
import { batchesAmong, nextNumber, partiesOnRecord, totalsOf } from './documents';
import { findInvoice } from './invoices';
import type { InvoiceRow } from './issue-invoice';

export type CreditNoteRow = Row<'creditNotes'>;
export type LineToCredit = Omit<Row<'creditNoteLines'>, 'creditNoteId' | 'position'>;

/** Goods were credited. `invoice` is null for goods billed before the move to this product. */
export const creditNoteIssued = new TradeEvent<{
  creditNote: CreditNoteRow;
  lines: Row<'creditNoteLines'>[];
  invoice: InvoiceRow | null;
  parties: Parties;
}>();

type Grounds = Pick<CreditNoteRow, 'reason' | 'note' | 'invoiceId' | 'earlierBill'>;

/** What `bill` cannot take of it stays on the account. */
async function issueCreditNote(
  tx: Command,
  parties: Parties,
  grounds: Grounds,
  given: LineToCredit[],
  bill?: InvoiceRow,
) {
  const id = newId();
  const lines = given.map((line, position) => ({ creditNoteId: id, position, ...line }));
  const totals = totalsOf(lines);
  const applied = Math.min(totals.amount, bill?.balance ?? 0);
  const creditNote: CreditNoteRow = {
    id,
    ...grounds,
    ...(await nextNumber(tx, parties.seller, 'creditNote')),
    ...partiesOnRecord(parties),
    ...totals,
    date: tx.today,
    unapplied: totals.amount - applied,
  };
  await tx.db.insertRows('creditNotes', [creditNote]);
  await tx.db.insertRows('creditNoteLines', lines);
  const invoice = (grounds.invoiceId && bill) || null;
  if (bill) {
    // An opening balance is only the unpaid part of its bill, so its goods may be worth more than it.
    const credited = bill.credited + (invoice ? totals.amount : applied);
    await tx.db.updateRows('invoices', ['id'], [{ id: bill.id, credited, balance: bill.balance - applied }]);
    if (applied > 0) allocate(tx, id, [{ invoiceId: bill.id, source: 'creditNote', sourceId: id, amount: applied }]);
  }
  await postToAccount(
    tx,
    parties,
    { type: 'creditNote', refId: id, number: creditNote.number, date: tx.today },
    { outstanding: -applied, onAccount: creditNote.unapplied },
  );
  await creditNoteIssued.emit(tx, { creditNote, lines, invoice, parties });
  return creditNote;
}

interface Credit {
  reason: 'shortage' | 'refused' | 'return';
  note: string;
  /** Physical pieces. A product may come once for each batch. */
  lines: (ProductQty & { batchNo?: string })[];
}

/** Credits pieces of an invoice. The buyer must be locked. */
export async function creditInvoice(
  tx: Command,
  parties: Parties,
  invoiceId: string,
  { lines: given, ...grounds }: Credit,
): Promise<CreditNoteRow> {
  const invoice = await findInvoice(tx.db, invoiceId);
  const billedLines = await tx.db.selectFrom('invoiceLines').selectAll().where('invoiceId', '=', invoiceId).execute();
  const billedOf = new Map(billedLines.map((line) => [line.productId, line]));

  const touched: Partial<Row<'invoiceLines'>>[] = [];
  const lines = Array.from(
    groupBy(given, ({ productId }) => productId),
    ([productId, parts]): LineToCredit => {
      const billed = billedOf.get(productId);
      if (!billed) throw invoiceRefusals.notOnInvoice();
      const { sku, name, unit, hsn, taxRateBps, schemeId, creditedPieces } = billed;
      const pieces = sumBy(parts, ({ qty }) => qty);
      const left = piecesOf(billed) - creditedPieces;
      if (pieces > left) throw invoiceRefusals.alreadyCredited(name, left).with({ productId, left });
      touched.push({ invoiceId, productId, creditedPieces: creditedPieces + pieces });
      const batches = batchesAmong(billed.batches, parts);
      return {
        productId,
        sku,
        name,
        unit,
        hsn,
        taxRateBps,
        schemeId,
        pieces,
        batches,
        ...creditFor(billed, creditedPieces, pieces),
      };
    },
  );
  await tx.db.updateRows('invoiceLines', ['invoiceId', 'productId'], touched);
  return issueCreditNote(tx, parties, { ...grounds, invoiceId, earlierBill: null }, lines, invoice);
}

/** Credits goods billed before the move to this product, first against that bill's opening balance if there is one. */
export async function creditEarlierBill(
  tx: Command,
  parties: Parties,
  { note, earlierBill, lines }: { note: string; earlierBill: { number: string; date: string }; lines: LineToCredit[] },
): Promise<CreditNoteRow> {
  const sameDay = await tx.db
    .selectFrom('invoices')
    .selectAll()
    .where('buyerOrgId', '=', parties.buyerOrgId)
    .where('date', '=', earlierBill.date)
    .where('sellerOrgId', '=', parties.sellerOrgId)
    .execute();
  const bill = sameDay.find(({ number }) => number.toUpperCase() === earlierBill.number.toUpperCase());
  if (bill && bill.kind !== 'opening') throw invoiceRefusals.billedHere().at('earlierBill.number');
  return issueCreditNote(tx, parties, { reason: 'return', note, invoiceId: null, earlierBill }, lines, bill);
}
