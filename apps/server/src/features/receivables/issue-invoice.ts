import { addDays } from '@dms/domain/core';
import { TradeEvent, type Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Parties } from '../access';
import { findAccount, postToAccount } from './account';
import { nextNumber, partiesOnRecord, totalsOf } from './documents';

export type InvoiceRow = Row<'invoices'>;
export type InvoiceLine = Row<'invoiceLines'>;
export type LineToBill = Omit<InvoiceLine, 'invoiceId' | 'position' | 'creditedPieces'>;

/** A sale or a debit note. Opening balances are not sales, and do not raise it. */
export const invoiceIssued = new TradeEvent<{ invoice: InvoiceRow; lines: InvoiceLine[]; parties: Parties }>();

interface Bill {
  kind: 'sale' | 'debitNote';
  orderId: string;
  deliveryNoteId: string;
  lines: LineToBill[];
}

export async function issueInvoice(
  tx: Command,
  parties: Parties,
  { lines: given, ...origin }: Bill,
): Promise<InvoiceRow> {
  const type = origin.kind === 'sale' ? 'invoice' : 'debitNote';
  const [{ creditDays }, numbered] = await Promise.all([
    findAccount(tx.db, parties),
    nextNumber(tx, parties.seller, type),
  ]);
  const totals = totalsOf(given);
  const invoice: InvoiceRow = {
    id: newId(),
    ...origin,
    ...numbered,
    ...partiesOnRecord(parties),
    ...totals,
    viaOrgId: parties.seller.parentOrgId,
    date: tx.today,
    dueDate: addDays(tx.today, creditDays),
    paid: 0,
    credited: 0,
    writtenOff: 0,
    remindedOn: null,
    balance: totals.amount,
  };
  const lines = given.map((line, position) => ({ invoiceId: invoice.id, position, creditedPieces: 0, ...line }));
  await tx.db.insertRows('invoices', [invoice]);
  await tx.db.insertRows('invoiceLines', lines);
  await postToAccount(
    tx,
    parties,
    { type, refId: invoice.id, number: invoice.number, date: invoice.date },
    { outstanding: invoice.amount },
  );
  await invoiceIssued.emit(tx, { invoice, lines, parties });
  return invoice;
}
