import { found, sumBy } from '@dms/domain/core';
import { MAX_BILLS_A_RECEIPT, paymentRefusals, spread, type BillShare } from '@dms/domain/receivables';
import type { Command } from '../../platform/commands';
import { anyOf, unindexed, type Db, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { isUnpaid } from '../../schema/unsettled';
import type { Trade } from '../access';

const billColumns = ['id', 'number', 'date', 'dueDate', 'paid', 'balance'] as const;
export type Bill = Pick<Row<'invoices'>, (typeof billColumns)[number]>;

/** So much for this bill. */
export interface Share {
  place: Bill;
  part: number;
}

const allBills = (db: Db) => db.selectFrom('invoices').select(billColumns);

/** Oldest first. */
export const openBills = (db: Db, trade: Trade): Promise<Bill[]> =>
  allBills(db)
    .where('buyerOrgId', '=', trade.buyerOrgId)
    .where('sellerOrgId', '=', trade.sellerOrgId)
    .where(isUnpaid)
    .orderBy(unindexed('date'))
    .orderBy('id')
    .limit(MAX_BILLS_A_RECEIPT)
    .execute();

/** Shares money among an account's bills as the seller chose or, failing that, oldest first. */
export async function shareAmongBills(db: Db, trade: Trade, money: number, chosen?: BillShare[]): Promise<Share[]> {
  if (!chosen) return spread(money, await openBills(db, trade), ({ balance }) => balance);
  const ids = chosen.map(({ invoiceId }) => invoiceId);
  if (new Set(ids).size < ids.length) throw paymentRefusals.billTwice().at('bills');
  const own = allBills(db)
    .where(unindexed('sellerOrgId'), '=', trade.sellerOrgId)
    .where(unindexed('buyerOrgId'), '=', trade.buyerOrgId);
  const bills = new Map((await own.where(anyOf('id', ids)).execute()).map((bill) => [bill.id, bill]));
  const shares = chosen.map(({ invoiceId, amount }, index) => {
    const bill = found(bills.get(invoiceId));
    if (amount > bill.balance)
      throw paymentRefusals.moreThanDueOn(bill.number, bill.balance).at(`bills.${index}.amount`);
    return { place: bill, part: amount };
  });
  if (totalOf(shares) > money) throw paymentRefusals.moreThanAvailable(money).at('bills');
  return shares;
}

export const totalOf = (parts: { part: number }[]) => sumBy(parts, ({ part }) => part);

/** Lowers each bill's balance by its share, which counts as paid. */
export const payBills = (tx: Command, shares: Share[]): Promise<void> =>
  tx.db.updateRows(
    'invoices',
    ['id'],
    shares.map(({ place: { id, paid, balance }, part }) => ({ id, paid: paid + part, balance: balance - part })),
  );

type Allocation = Omit<Row<'allocations'>, 'id' | 'entryId' | 'date'>;

/** Records which money settled which bill, under the statement line that did it. */
export const allocate = (tx: Command, entryId: string, allocations: Allocation[], date = tx.today): void =>
  tx.append(
    'allocations',
    allocations.map((allocation) => ({ ...allocation, id: newId(), entryId, date })),
  );
