import type { ProductQty } from '@dms/domain/core';
import { creditFor, piecesOf } from '@dms/domain/pricing';
import { invoiceRefusals, type CreditNoteReason } from '@dms/domain/receivables';
import { TradeEvent, type Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Parties } from '../access';
import { postToAccount } from './account';
import { nextNumber, partiesOnRecord, totalsOf } from './documents';
import { findInvoice } from './invoices';
import type { InvoiceRow } from './issue-invoice';

export type CreditNoteRow = Row<'creditNotes'>;

/** Goods were credited. `invoice` is null for goods billed before the move to this product. */
export const creditNoteIssued = new TradeEvent<{
  creditNote: CreditNoteRow;
  lines: Row<'creditNoteLines'>[];
  invoice: InvoiceRow | null;
  parties: Parties;
}>();

interface Credit {
  reason: Exclude<CreditNoteReason, 'claim'>;
  note: string;
  /** Physical pieces, each product once. */
  lines: ProductQty[];
}

/** Credits pieces of an invoice. What its balance cannot take stays on the account. The buyer must be locked. */
export async function creditInvoice(
  tx: Command,
  parties: Parties,
  invoiceId: string,
  { lines: given, ...grounds }: Credit,
): Promise<CreditNoteRow> {
  const invoice = await findInvoice(tx.db, invoiceId);
  const billedLines = await tx.db.selectFrom('invoiceLines').selectAll().where('invoiceId', '=', invoiceId).execute();
  const billedOf = new Map(billedLines.map((line) => [line.productId, line]));

  const id = newId();
  const touched: Partial<Row<'invoiceLines'>>[] = [];
  const lines = given.map(({ productId, qty: pieces }, position) => {
    const billed = billedOf.get(productId);
    if (!billed) throw invoiceRefusals.notOnInvoice();
    const { sku, name, unit, hsn, taxRateBps, schemeId, creditedPieces } = billed;
    const left = piecesOf(billed) - creditedPieces;
    if (pieces > left) throw invoiceRefusals.alreadyCredited(name, left).with({ productId, left });
    touched.push({ invoiceId, productId, creditedPieces: creditedPieces + pieces });
    return {
      creditNoteId: id,
      productId,
      position,
      sku,
      name,
      unit,
      hsn,
      taxRateBps,
      schemeId,
      pieces,
      ...creditFor(billed, creditedPieces, pieces),
    };
  });

  const totals = totalsOf(lines);
  const applied = Math.min(totals.amount, invoice.balance);
  const creditNote: CreditNoteRow = {
    id,
    invoiceId,
    ...grounds,
    ...(await nextNumber(tx, parties.seller, 'creditNote')),
    ...partiesOnRecord(parties),
    ...totals,
    date: tx.today,
    unapplied: totals.amount - applied,
  };
  await tx.db.insertRows('creditNotes', [creditNote]);
  await tx.db.insertRows('creditNoteLines', lines);
  await tx.db.updateRows('invoiceLines', ['invoiceId', 'productId'], touched);
  await tx.db.updateRows(
    'invoices',
    ['id'],
    [{ id: invoiceId, credited: invoice.credited + totals.amount, balance: invoice.balance - applied }],
  );
  if (applied > 0)
    tx.append('allocations', [
      { invoiceId, id: newId(), source: 'creditNote', sourceId: id, amount: applied, date: tx.today },
    ]);
  await postToAccount(
    tx,
    parties,
    { type: 'creditNote', refId: id, number: creditNote.number, date: tx.today },
    { outstanding: -applied, onAccount: creditNote.unapplied },
  );
  await creditNoteIssued.emit(tx, { creditNote, lines, invoice, parties });
  return creditNote;
}
