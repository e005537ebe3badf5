import { found, type Input } from '@dms/domain/core';
import { openStatuses, type OrderDetail, type orderRoutes } from '@dms/domain/orders';
import type { Reader } from '../../platform/commands';
import { anyOf, type Db } from '../../platform/database';
import { orderIs } from '../../schema/unsettled';
import { pageOfTrade, visibleTrade } from '../access';

const visibleOrders = ({ db, caller }: Reader) =>
  db
    .selectFrom('orders')
    .innerJoin('orgs as buyer', 'buyer.id', 'buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'sellerOrgId')
    .selectAll('orders')
    .select(['buyer.name as buyerName', 'seller.name as sellerName'])
    .where(visibleTrade(caller, 'orders'));

function byOrder<Part extends { orderId: string }>(parts: Part[]): (orderId: string) => Part[] {
  const grouped = new Map<string, Part[]>();
  for (const part of parts) {
    if (!grouped.has(part.orderId)) grouped.set(part.orderId, []);
    grouped.get(part.orderId)?.push(part);
  }
  return (orderId) => grouped.get(orderId) ?? [];
}

const idsOf = (orders: { id: string }[]) => orders.map(({ id }) => id);

const pricedLinesOf = (db: Db, orderIds: string[]) =>
  db
    .selectFrom('orderLines')
    .select(['orderId', 'productId', 'qty', 'freeQty', 'price', 'discount', 'tax'])
    .where(anyOf('orderId', orderIds))
    .orderBy('position');

export async function listOrders(reader: Reader, input: Input<typeof orderRoutes.list>) {
  const { kind, direction, status, open, buyerOrgId, q } = input;
  // A search is for an order's number, with or without its letters, or for the name of either party.
  const serial = /^(?:ord-?\s*)?(\d+)$/i.exec(q ?? '')?.[1];
  const all = reader.db.selectFrom('orders');
  let wanted = serial ? all.where('id', '=', all.select('id').where('number', '=', `ORD-${serial}`)) : all;
  if (kind) wanted = wanted.where('kind', '=', kind);
  if (status) wanted = wanted.where(orderIs(status));
  if (open) wanted = wanted.where(orderIs(...openStatuses));
  if (buyerOrgId) wanted = wanted.where('buyerOrgId', '=', buyerOrgId);
  const page = await pageOfTrade(
    reader,
    {
      table: 'orders',
      wanted,
      areFew: open || (status && status !== 'Delivered'),
      callerAs: direction && (direction === 'incoming' ? 'sellerOrgId' : 'buyerOrgId'),
    },
    visibleOrders(reader),
    serial ? { ...input, q: undefined } : input,
  );
  const linesOf = byOrder(input.withLines ? await pricedLinesOf(reader.db, idsOf(page.items)).execute() : []);
  return { ...page, items: page.items.map((order) => ({ ...order, lines: linesOf(order.id) })) };
}

/** Leaves out those that the caller may not see. */
export async function getOrders(reader: Reader, { ids }: { ids: string[] }): Promise<{ orders: OrderDetail[] }> {
  const heads = await visibleOrders(reader).where(anyOf('orders.id', ids)).execute();
  const lines = await pricedLinesOf(reader.db, idsOf(heads))
    .innerJoin('products', 'products.id', 'productId')
    .select([
      'sentPieces',
      'askedQty',
      'schemeId',
      'offers',
      'orderLines.taxRateBps',
      'sku',
      'name',
      'unit',
      'caseSize',
    ])
    .execute();
  const moves = await reader.db
    .selectFrom('orderMoves')
    .leftJoin('users', 'users.id', 'byUserId')
    .select(['orderId', 'status', 'at', 'note', 'users.name as byName'])
    .where(anyOf('orderId', idsOf(heads)))
    .orderBy('orderMoves.id')
    .execute();
  const linesOf = byOrder(lines.map((line) => ({ ...line, offers: line.offers ?? [] })));
  const movesOf = byOrder(moves);
  return { orders: heads.map((order) => ({ ...order, lines: linesOf(order.id), timeline: movesOf(order.id) })) };
}

export const getOrder = async (reader: Reader, { id }: { id: string }): Promise<OrderDetail> =>
  found((await getOrders(reader, { ids: [id] })).orders[0]);
