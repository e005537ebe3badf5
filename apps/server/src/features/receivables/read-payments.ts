import { found, type Input } from '@dms/domain/core';
import type { paymentRoutes } from '@dms/domain/receivables';
import type { Reader } from '../../platform/commands';
import { total, type Db, type Row } from '../../platform/database';
import { pageOfTrade, visibleTrade } from '../access';

const visiblePayments = ({ db, caller }: Reader) =>
  db
    .selectFrom('payments')
    .leftJoin('reversals', 'reversals.id', 'payments.id')
    .selectAll('payments')
    .select('reversals.reason as reversalReason')
    .where(visibleTrade(caller, 'payments'));

const named = <Paid extends Row<'payments'>>(payment: Paid) => ({
  ...payment,
  buyerName: payment.buyer.name,
  sellerName: payment.seller.name,
});

/** The bills that a payment was set against, also if it has been reversed since. */
export const billsSettledBy = (db: Db, paymentId: string) =>
  db
    .selectFrom('allocations')
    .innerJoin('invoices', 'invoices.id', 'allocations.invoiceId')
    .select(['invoices.id', 'number', 'invoices.date', 'invoices.amount', 'paid', 'balance'])
    .select(total('allocations.amount').as('settled'))
    .where('sourceId', '=', paymentId)
    .where('allocations.amount', '>', 0)
    .groupBy('invoices.id')
    .orderBy('invoices.date')
    .orderBy('invoices.id')
    .execute();

export async function refundedOf(db: Db, paymentId: string): Promise<number> {
  const parts = db.selectFrom('refundParts').select(total('amount').as('amount')).where('sourceId', '=', paymentId);
  return (await parts.executeTakeFirstOrThrow()).amount;
}

export async function getPayment(reader: Reader, { id }: { id: string }) {
  const payment = found(await visiblePayments(reader).where('payments.id', '=', id).executeTakeFirst());
  return { ...named(payment), bills: await billsSettledBy(reader.db, id), refunded: await refundedOf(reader.db, id) };
}

export async function listPayments(reader: Reader, input: Input<typeof paymentRoutes.list>) {
  const { direction, mode, from, to } = input;
  let wanted = reader.db.selectFrom('payments');
  if (mode) wanted = wanted.where('mode', '=', mode);
  if (from) wanted = wanted.where('date', '>=', from);
  if (to) wanted = wanted.where('date', '<=', to);
  const callerAs = direction && (direction === 'received' ? 'sellerOrgId' : 'buyerOrgId');
  const list = { table: 'payments', wanted, byDate: true, callerAs, numbers: ['number', 'reference'] } as const;
  const page = await pageOfTrade(reader, list, visiblePayments(reader), input);
  return { ...page, items: page.items.map(named) };
}
