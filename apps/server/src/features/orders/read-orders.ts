import { found, type Input } from '@dms/domain/core';
import { openStatuses, type Order, type OrderDetail, type orderRoutes } from '@dms/domain/orders';
import { expressionBuilder, sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, type Db } from '../../platform/database';
import type { Tables } from '../../schema';
import { visibleTrade } from '../access';

const visibleOrders = ({ db, caller }: Reader) =>
  db
    .selectFrom('orders')
    .innerJoin('orgs as buyer', 'buyer.id', 'buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'sellerOrgId')
    .selectAll('orders')
    .select(['buyer.name as buyerName', 'seller.name as sellerName'])
    .where(visibleTrade(caller, 'orders'));

/** An order's number, with or without its letters, or the name of either party. */
function matchesSearch({ db, caller }: Reader, q: string) {
  const eb = expressionBuilder<Tables, 'orders'>();
  const serial = /^(?:ord-?\s*)?(\d+)$/i.exec(q)?.[1];
  if (serial) return eb('orders.number', '=', `ORD-${serial}`);
  // The admin's orders are too many to read through, so its search starts from the partners.
  if (caller.role !== 'admin') return eb.or([matches(q, ['buyer.name']), matches(q, ['seller.name'])]);
  const named = db
    .selectFrom('orgs')
    .select('orgs.id')
    .where(matches(q, ['orgs.name']));
  return eb.or([eb('buyerOrgId', 'in', named), eb('sellerOrgId', 'in', named)]);
}

async function linesByOrder(db: Db, orderIds: string[]): Promise<Map<string, Order['lines']>> {
  const grouped = new Map(orderIds.map((id): [string, Order['lines']] => [id, []]));
  const lines = await db
    .selectFrom('orderLines')
    .select(['orderId', 'productId', 'qty', 'freeQty', 'price', 'discount', 'tax'])
    .where(anyOf('orderId', orderIds))
    .orderBy('position')
    .execute();
  for (const line of lines) grouped.get(line.orderId)?.push(line);
  return grouped;
}

export async function listOrders(reader: Reader, input: Input<typeof orderRoutes.list>) {
  const { kind, direction, status, open, buyerOrgId, q } = input;
  let orders = visibleOrders(reader);
  if (q) orders = orders.where(matchesSearch(reader, q));
  if (kind) orders = orders.where('kind', '=', sql.lit(kind));
  if (status) orders = orders.where('status', '=', status);
  if (open) orders = orders.where('status', 'in', openStatuses);
  if (buyerOrgId) orders = orders.where('buyerOrgId', '=', buyerOrgId);
  if (direction)
    orders = orders.where(direction === 'incoming' ? 'sellerOrgId' : 'buyerOrgId', '=', reader.caller.orgId);
  const page = await pageBy(orders, input, ['orders.id']);
  const lines = input.withLines
    ? await linesByOrder(
        reader.db,
        page.items.map(({ id }) => id),
      )
    : undefined;
  return { ...page, items: page.items.map((order) => ({ ...order, lines: lines?.get(order.id) ?? [] })) };
}

export async function getOrder(reader: Reader, { id }: { id: string }): Promise<OrderDetail> {
  const order = found(await visibleOrders(reader).where('orders.id', '=', id).executeTakeFirst());
  const lines = await reader.db
    .selectFrom('orderLines')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('orderLines')
    .select(['sku', 'name', 'unit', 'caseSize'])
    .where('orderId', '=', id)
    .orderBy('position')
    .execute();
  const timeline = await reader.db
    .selectFrom('orderMoves')
    .leftJoin('users', 'users.id', 'byUserId')
    .select(['status', 'at', 'note', 'users.name as byName'])
    .where('orderId', '=', id)
    .orderBy('orderMoves.id')
    .execute();
  return { ...order, lines: lines.map((line) => ({ ...line, offers: line.offers ?? [] })), timeline };
}
