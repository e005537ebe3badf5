import { addDays, startOfDate, type Input } from '@dms/domain/core';
import { LAPSED_DAYS, type networkRoutes, type SellerCount } from '@dms/domain/network';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches, pageBy } from '../../platform/database';
import type { OrgRow } from '../access';
import { pageByRank } from '../reports';
import { findHead, sellersIn } from './branch';

/** When the organisation under this alias last placed an order. */
export const lastOrderOf = <At extends string | null>(alias: string) =>
  sql<At>`(select "createdAt" from orders where "buyerOrgId" = ${sql.ref(`${alias}.id`)} order by orders.id desc limit 1)`;

const lapsedShopsIn = (reader: Reader, head: OrgRow) =>
  sellersIn(reader, head)
    .innerJoin('orgs as shop', 'shop.parentOrgId', 'seller.id')
    .where('seller.type', '=', 'distributor')
    .where(lastOrderOf('shop'), '<', startOfDate(addDays(reader.today, 1 - LAPSED_DAYS)));

export async function listLapsedBySeller(reader: Reader, input: Input<typeof networkRoutes.lapsedBySeller>) {
  const shops = lapsedShopsIn(reader, await findHead(reader, input.orgId));
  const counts = shops
    .select(['seller.id', 'seller.name', 'seller.type', sql<number>`count(*)`.as('count')])
    .where(matches(input.q, ['seller.name']))
    .groupBy(['seller.id', 'seller.name', 'seller.type']);
  return pageByRank(reader.db, sql<SellerCount>`select * from ${counts} counts`, ['count'], input);
}

export async function listLapsedShops(reader: Reader, input: Input<typeof networkRoutes.lapsedShops>) {
  const shops = lapsedShopsIn(reader, await findHead(reader, input.orgId));
  const listed = shops
    .select(['shop.id', 'shop.name', 'shop.territory', 'shop.phone', 'seller.name as sellerName'])
    .select(lastOrderOf<string>('shop').as('lastOrderAt'))
    .where(matches(input.q, ['shop.name', 'shop.territory']));
  return pageBy(listed, input, ['shop.name', 'shop.id'], 'asc');
}
