import { found, type Input } from '@dms/domain/core';
import { daysOfCover, networkWindow, type NetworkPartner, type networkRoutes, type Selling } from '@dms/domain/network';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, total } from '../../platform/database';
import { visibleOrgs, visibleTrade } from '../access';
import { overdueOnAccount, salesParts } from '../reports';
import { findHead } from './branch';
import { daysTrading, soldBy } from './cover';
import { lastOrderOf } from './lapsed';
import { serviceOf } from './service';

type Listed = Omit<NetworkPartner, 'selling' | 'buying'>;

function visiblePartners({ db, caller, today }: Reader) {
  // An old account with another seller is that seller's business.
  const overdue = db
    .selectFrom('tradeAccounts')
    .select(total(overdueOnAccount(today)).as('sum'))
    .where('buyerOrgId', '=', sql.ref<string>('orgs.id'))
    .where(visibleTrade(caller, 'tradeAccounts'));
  return db
    .selectFrom('orgs')
    .select(['id', 'name', 'type', 'parentOrgId', 'territory', sql<number>`${overdue}`.as('overdue')])
    .where(visibleOrgs(caller));
}

async function sellingOf(reader: Reader, ids: string[]): Promise<Map<string, Selling>> {
  const { db, today } = reader;
  const sellers = await db
    .selectFrom('orgs as seller')
    .select([
      'id',
      daysTrading(today).as('days'),
      sql<number>`(select count(*) from orgs where "parentOrgId" = seller.id)`.as('buyers'),
      sql<number>`(select ${total(sql`"onHand" * "basePrice"`)} from "stockItems" join products on products.id = "productId"
        where "orgId" = seller.id)`.as('stockValue'),
      sql<number>`(select ${total(overdueOnAccount(today))} from "tradeAccounts"
        where "sellerOrgId" = seller.id)`.as('overdueFromBuyers'),
    ])
    .where(anyOf('id', ids))
    .execute();
  const sold = await db
    .selectFrom(soldBy(reader, ids).as('parts'))
    .innerJoin('products', 'products.id', 'member')
    .select(['scope', total('taxable').as('sales'), total(sql`pieces * "basePrice"`).as('atBasePrice')])
    .groupBy('scope')
    .execute();
  const service = await serviceOf(db, ids);
  return new Map(
    sellers.map(({ id, days, ...seller }) => {
      const { sales = 0, atBasePrice = 0 } = sold.find(({ scope }) => scope === id) ?? {};
      return [id, { ...seller, ...service(id), sales, daysOfCover: daysOfCover(seller.stockValue, atBasePrice, days) }];
    }),
  );
}

async function buyingOf(reader: Reader, ids: string[]) {
  const bought = reader.db
    .selectFrom(salesParts(reader, 'purchases', { ...networkWindow(reader.today), of: ids }).as('parts'))
    .select(['scope', total('taxable').as('purchases')])
    .groupBy('scope');
  const shops = await reader.db
    .selectFrom('orgs as shop')
    .leftJoin(bought.as('bought'), 'scope', 'id')
    .select(['id', sql<number>`coalesce(purchases, 0)`.as('purchases'), lastOrderOf('shop').as('lastOrderAt')])
    .where(anyOf('id', ids))
    .execute();
  return new Map(shops.map((shop) => [shop.id, shop]));
}

async function measured(reader: Reader, partners: Listed[]): Promise<NetworkPartner[]> {
  const idsOf = (areShops: boolean) =>
    partners.filter(({ type }) => (type === 'retailer') === areShops).map(({ id }) => id);
  const [selling, buying] = await Promise.all([sellingOf(reader, idsOf(false)), buyingOf(reader, idsOf(true))]);
  return partners.map((partner) => ({
    ...partner,
    selling: selling.get(partner.id) ?? null,
    buying: buying.get(partner.id) ?? null,
  }));
}

export async function getPartner(reader: Reader, { id }: { id: string }) {
  const [partner] = await measured(reader, await visiblePartners(reader).where('id', '=', id).execute());
  return { ...found(partner), from: networkWindow(reader.today).from };
}

export async function listBuyers(reader: Reader, input: Input<typeof networkRoutes.buyers>) {
  const head = await findHead(reader, input.orgId);
  const buyers = visiblePartners(reader)
    .where('parentOrgId', '=', head.id)
    .where(matches(input.q, ['name', 'territory']));
  const page = await pageBy(buyers, input, ['name', 'id'], 'asc');
  return { ...page, items: await measured(reader, page.items) };
}
