import { addDays, businessDate, startOfDate } from '@dms/domain/core';
import { openStatuses } from '@dms/domain/orders';
import { PURCHASE_DAYS, type Purchase } from '@dms/domain/suggestions';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, type Db } from '../../platform/database';
import { noteIs, orderIs } from '../../schema/unsettled';

/** Enough to show a habit, and a bound on the work for a buyer that orders all day. */
const ORDERS_READ = 24;

/** Each buyer's latest orders, but for those that were rejected or cancelled. */
export async function purchasesOf({ db, today }: Reader, buyerOrgIds: string[]): Promise<Map<string, Purchase[]>> {
  const since = startOfDate(addDays(today, -PURCHASE_DAYS));
  const recent = db
    .selectFrom('orders')
    .select('id')
    .where(anyOf('buyerOrgId', buyerOrgIds))
    .where('createdAt', '>=', since);
  const latest = db
    .selectFrom('orders')
    .select(['id', 'buyerOrgId', 'createdAt'])
    .select(sql<number>`row_number() over (partition by "buyerOrgId" order by id desc)`.as('recency'))
    .where('id', 'in', recent)
    .where('status', 'not in', ['Rejected', 'Cancelled']);
  const orders = await db.selectFrom(latest.as('latest')).selectAll().where('recency', '<=', ORDERS_READ).execute();
  const heads = new Map(
    orders.map(({ id, buyerOrgId, createdAt }) => [id, { buyerOrgId, date: businessDate(createdAt) }]),
  );
  const lines = await db
    .selectFrom('orderLines')
    .select(['orderId', 'productId', 'qty'])
    .where(anyOf('orderId', [...heads.keys()]))
    .execute();

  const purchases = new Map(buyerOrgIds.map((id): [string, Purchase[]] => [id, []]));
  for (const { orderId, productId, qty } of lines) {
    const head = heads.get(orderId);
    if (head) purchases.get(head.buyerOrgId)?.push({ productId, qty, date: head.date });
  }
  return purchases;
}

const unsentTo = (db: Db, buyerOrgIds: string[]) =>
  db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderId', 'orders.id')
    .select(['buyerOrgId', 'productId', sql<number>`qty + "freeQty" - "sentPieces"`.as('pieces')])
    .where(anyOf('buyerOrgId', buyerOrgIds))
    .where(orderIs(...openStatuses));

const inTransitTo = (db: Db, buyerOrgIds: string[]) =>
  db
    .selectFrom('deliveryNotes')
    .innerJoin('deliveryLines', 'noteId', 'deliveryNotes.id')
    .select(['buyerOrgId', 'productId', 'sentQty as pieces'])
    .where(anyOf('buyerOrgId', buyerOrgIds))
    .where(noteIs('Dispatched'));

/** Pieces on order, and with `inTransit` those that are sent and not yet received. */
export async function piecesOnTheWay(db: Db, buyerOrgIds: string[], { inTransit }: { inTransit: boolean }) {
  const unsent = unsentTo(db, buyerOrgIds);
  const sums = new Map<string, number>();
  for (const { buyerOrgId, productId, pieces } of await (
    inTransit ? unsent.unionAll(inTransitTo(db, buyerOrgIds)) : unsent
  ).execute())
    sums.set(buyerOrgId + productId, (sums.get(buyerOrgId + productId) ?? 0) + pieces);
  return (buyerOrgId: string, productId: string) => sums.get(buyerOrgId + productId) ?? 0;
}
