import { weekdayOf, type Stop } from '@dms/domain/field';
import type { Reader } from '../../platform/commands';
import { anyOf, total } from '../../platform/database';
import { suggestForShops } from '../suggestions';
import { visibleShops } from './beats';

/** Several times what a rep can walk in a day. */
const MAX_STOPS = 200;

function shopsOfToday(reader: Reader) {
  const { today, caller } = reader;
  return visibleShops(reader)
    .innerJoin('tradeAccounts as account', (join) =>
      join.onRef('account.buyerOrgId', '=', 'orgs.id').onRef('account.sellerOrgId', '=', 'orgs.parentOrgId'),
    )
    .leftJoin('beats', (join) => join.onRef('beats.shopOrgId', '=', 'orgs.id').on('weekday', '=', weekdayOf(today)))
    .leftJoin('visits', (join) =>
      join.onRef('visits.shopOrgId', '=', 'orgs.id').on('visits.date', '=', today).on('repUserId', '=', caller.userId),
    )
    .select(['orgs.id', 'name', 'address', 'phone', 'outstanding', 'weekday', 'outcome'])
    .select((eb) => [
      eb
        .selectFrom('invoices')
        .select(total('balance').as('overdue'))
        .whereRef('invoices.buyerOrgId', '=', 'orgs.id')
        .whereRef('invoices.sellerOrgId', '=', 'orgs.parentOrgId')
        .where('balance', '>', eb.lit(0))
        .where('dueDate', '<', today)
        .as('overdue'),
      eb
        .selectFrom('orders')
        .select('orders.id')
        .whereRef('orders.buyerOrgId', '=', 'orgs.id')
        .where('orders.status', 'not in', ['Rejected', 'Cancelled'])
        .orderBy('orders.id', 'desc')
        .limit(1)
        .as('lastOrderId'),
    ])
    .where((eb) => eb.or([eb('weekday', 'is not', null), eb('outcome', 'is not', null)]))
    .orderBy('name')
    .limit(MAX_STOPS)
    .execute();
}

export async function readToday(reader: Reader): Promise<{ date: string; stops: Stop[] }> {
  const shops = await shopsOfToday(reader);
  const suggested = await suggestForShops(
    reader,
    shops.map(({ id }) => id),
  );
  const orders = await reader.db
    .selectFrom('orders')
    .select(['id', 'number', 'total', 'createdAt'])
    .where(
      anyOf(
        'id',
        shops.flatMap(({ lastOrderId }) => lastOrderId ?? []),
      ),
    )
    .execute();
  const lastOrders = new Map(orders.map((order) => [order.id, order]));
  const stops = shops.map((shop) => ({
    ...shop,
    address: shop.address && `${shop.address.line}, ${shop.address.city}`,
    isPlanned: shop.weekday !== null,
    overdue: shop.overdue ?? 0,
    lastOrder: lastOrders.get(shop.lastOrderId ?? '') ?? null,
    suggested: suggested.get(shop.id) ?? [],
  }));
  return { date: reader.today, stops };
}
