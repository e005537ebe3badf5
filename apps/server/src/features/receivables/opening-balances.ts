import { addDays, financialYearOf, found, type Input } from '@dms/domain/core';
import { accountRefusals, type accountRoutes } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { anyOf, type Db, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { ownOrgOr, type Parties, type Trade } from '../access';
import { partiesOnRecord } from './documents';
import { refuseFuture } from './record-payment';

export interface OpeningBill extends Trade {
  number: string;
  date: string;
  /** The account's credit days after the date, unless set. */
  dueDate?: string | null;
  /** Negative when the seller owes it to the buyer. Never 0. */
  amount: number;
}

/** It keeps its own number, outside the seller's series, and carries no GST. */
const withoutLines = (parties: Parties, { number, date, amount }: Pick<OpeningBill, 'number' | 'date' | 'amount'>) => ({
  id: newId(),
  number,
  financialYear: financialYearOf(date),
  sequence: 0,
  ...partiesOnRecord(parties),
  date,
  taxable: amount,
  cgst: 0,
  sgst: 0,
  igst: 0,
  amount,
});

export const billWithoutLines = (
  parties: Parties,
  kind: 'opening' | 'bounce',
  bill: Pick<Row<'invoices'>, 'number' | 'date' | 'dueDate' | 'amount'>,
): Row<'invoices'> => ({
  ...withoutLines(parties, bill),
  kind,
  viaOrgId: null,
  orderId: null,
  deliveryNoteId: null,
  dueDate: bill.dueDate,
  paid: 0,
  credited: 0,
  writtenOff: 0,
  balance: bill.amount,
  remindedOn: null,
});

const pairOf = ({ sellerOrgId, buyerOrgId }: Trade) => `${sellerOrgId} ${buyerOrgId}`;

/** Old books restart their numbers each year, so a number is the same bill only within one. */
export const openingKeyOf = (bill: Omit<OpeningBill, 'amount'>) =>
  `${pairOf(bill)} ${financialYearOf(bill.date)} ${bill.number.toUpperCase()}`;

/** The opening balances that these buyers already have, by `openingKeyOf`, with their signed amounts. */
export async function enteredOpenings(db: Db, buyerOrgIds: string[]): Promise<Map<string, number>> {
  const entries = await db
    .selectFrom('accountEntries')
    .selectAll()
    .where(anyOf('buyerOrgId', buyerOrgIds))
    .where('type', '=', 'opening')
    .execute();
  return new Map(entries.map((entry) => [openingKeyOf(entry), entry.amount]));
}

/**
 * Posts any number of opening balances in a fixed number of statements, and locks their buyers itself. It does not
 * authorize, and refuses all if one is already entered. Gives their statement lines.
 */
export async function recordOpeningBills(tx: Command, given: OpeningBill[]): Promise<Row<'accountEntries'>[]> {
  const { db } = tx;
  const buyerIds = [...new Set(given.map(({ buyerOrgId }) => buyerOrgId))];
  await db.lock('orgs', buyerIds);
  const sellerIds = [...new Set(given.map(({ sellerOrgId }) => sellerOrgId))];
  const orgIds = [...buyerIds, ...sellerIds];
  const orgs = new Map(
    (await db.selectFrom('orgs').selectAll().where(anyOf('id', orgIds)).execute()).map((org) => [org.id, org]),
  );
  const held = await db.selectFrom('tradeAccounts').selectAll().where(anyOf('buyerOrgId', buyerIds)).execute();
  const accounts = new Map(held.map((account) => [pairOf(account), account]));
  const entered = await enteredOpenings(db, buyerIds);

  const touched = new Set<Row<'tradeAccounts'>>();
  const bills: Row<'invoices'>[] = [];
  const credits: Row<'creditNotes'>[] = [];
  const entries = given.map((opening): Row<'accountEntries'> => {
    const { sellerOrgId, buyerOrgId, number, date, amount } = opening;
    refuseFuture(tx, date);
    if (entered.has(openingKeyOf(opening))) throw accountRefusals.openingEnteredTwice(number).at('number');
    entered.set(openingKeyOf(opening), amount);
    const account = found(accounts.get(pairOf(opening)));
    const parties = {
      sellerOrgId,
      buyerOrgId,
      seller: found(orgs.get(sellerOrgId)),
      buyer: found(orgs.get(buyerOrgId)),
    };
    touched.add(account);
    const entry = (id: string) => ({
      id,
      sellerOrgId,
      buyerOrgId,
      type: 'opening' as const,
      refId: id,
      number,
      amount,
      date,
    });
    if (amount < 0) {
      const credit = withoutLines(parties, { number, date, amount: -amount });
      credits.push({ ...credit, reason: 'opening', invoiceId: null, earlierBill: null, note: '', unapplied: -amount });
      account.onAccount -= amount;
      return entry(credit.id);
    }
    const dueDate = opening.dueDate ?? addDays(date, account.creditDays);
    const bill = billWithoutLines(parties, 'opening', { number, date, dueDate, amount });
    bills.push(bill);
    account.outstanding += amount;
    return entry(bill.id);
  });

  await db.insertRows('invoices', bills);
  await db.insertRows('creditNotes', credits);
  await db.insertRows('accountEntries', entries);
  await db.updateRows(
    'tradeAccounts',
    ['buyerOrgId', 'sellerOrgId'],
    Array.from(touched, ({ buyerOrgId, sellerOrgId, outstanding, onAccount }) => ({
      buyerOrgId,
      sellerOrgId,
      outstanding,
      onAccount,
    })),
  );
  const territories = new Set([...orgs.values()].flatMap(({ territory }) => territory ?? []));
  tx.changed('receivables', [
    'admins',
    ...[...sellerIds, ...buyerIds].map((id) => `org:${id}` as const),
    ...Array.from(territories, (name) => `territory:${name}` as const),
  ]);
  return entries;
}

export async function enterOpeningBalance(tx: Command, input: Input<typeof accountRoutes.openingBalance>) {
  const { buyerOrgId, amount, inBuyersFavour } = input;
  const sellerOrgId = ownOrgOr(tx.caller, input.sellerOrgId);
  const [entry] = await recordOpeningBills(tx, [{ ...input, sellerOrgId, amount: inBuyersFavour ? -amount : amount }]);
  tx.concerns({ id: found(entry).id, label: input.number, sellerOrgId, buyerOrgId });
  return found(entry);
}
