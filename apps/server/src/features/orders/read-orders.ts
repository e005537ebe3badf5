import { found, type Input } from '@dms/domain/core';
import type { OrderDetail, orderRoutes } from '@dms/domain/orders';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy } from '../../platform/database';
import { visibleTrade } from '../access';

const visibleOrders = ({ db, caller }: Reader) =>
  db
    .selectFrom('orders')
    .innerJoin('orgs as buyer', 'buyer.id', 'buyerOrgId')
    .innerJoin('orgs as seller', 'seller.id', 'sellerOrgId')
    .selectAll('orders')
    .select(['buyer.name as buyerName', 'seller.name as sellerName'])
    .where(visibleTrade(caller, 'orders'));

export async function listOrders(reader: Reader, input: Input<typeof orderRoutes.list>) {
  const { kind, direction, status, buyerOrgId, q } = input;
  let orders = visibleOrders(reader).where(matches(q, ['number', 'buyer.name']));
  if (kind) orders = orders.where('kind', '=', kind);
  if (status) orders = orders.where('status', '=', status);
  if (buyerOrgId) orders = orders.where('buyerOrgId', '=', buyerOrgId);
  if (direction)
    orders = orders.where(direction === 'incoming' ? 'sellerOrgId' : 'buyerOrgId', '=', reader.caller.orgId);
  const page = await pageBy(orders, input, ['orders.id']);

  const lines = await reader.db
    .selectFrom('orderLines')
    .select(['orderId', 'productId', 'qty', 'freeQty', 'price', 'discount', 'tax'])
    .where(
      anyOf(
        'orderId',
        page.items.map(({ id }) => id),
      ),
    )
    .orderBy('position')
    .execute();
  return {
    ...page,
    items: page.items.map((order) => ({ ...order, lines: lines.filter(({ orderId }) => orderId === order.id) })),
  };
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
  return { ...order, lines, timeline };
}
