import { PRODUCTS_A_SYNC, stockChangesSince, type copyRoutes, type Counter } from '@dms/domain/catalog';
import { found, sellerTypeOf, type Input, type Output, type PartnerType } from '@dms/domain/core';
import { exposureOf } from '@dms/domain/receivables';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, type Db } from '../../platform/database';
import { actsAs, allowOnly, findBuyer, retailersOf } from '../access';
import { runningTermsFor } from '../schemes';
import { availabilityAt } from './list-catalog';
import { currentRange, tierPriceOf, type Listing } from './range';

const positionOf = ({ revision, id }: Listing) => `${revision} ${id}`;

export async function rangeChanges(
  reader: Reader,
  { tier, after = '', heldSchemes }: Input<typeof copyRoutes.range>,
): Promise<Output<typeof copyRoutes.range>> {
  const { role, orgType } = reader.caller;
  allowOnly(
    role === 'salesRep' ? tier === 'retailer' : role === 'admin' || [tier, sellerTypeOf[tier]].includes(orgType),
  );
  const range = await currentRange(reader.db);
  const [heldRevision = ''] = after.split(' ');
  const startsOver = heldRevision > range.revision;
  const changed = range.all
    .filter((product) => startsOver || (product.revision >= heldRevision && positionOf(product) > after))
    .map((product) => ({ product, position: positionOf(product) }))
    .sort((a, b) => (a.position < b.position ? -1 : 1));
  const sent = changed.slice(0, PRODUCTS_A_SYNC);

  const running = await runningTermsFor(reader, tier);
  const held = new Set(heldSchemes);
  return {
    products: sent.map(({ product }) => ({ ...product, price: tierPriceOf(product, tier) })),
    position: sent.at(-1)?.position ?? (startsOver || !after ? undefined : after),
    hasMore: changed.length > sent.length,
    startsOver,
    running: running.map(({ revision }) => revision),
    schemes: running
      .filter(({ revision }) => !held.has(revision))
      .map((terms) => ({ ...terms, productIds: [...terms.productIds] })),
  };
}

async function ordersFrom({ db, caller }: Reader, sellerOrgId: string): Promise<boolean> {
  if (caller.role !== 'salesRep')
    return caller.role === 'admin' || actsAs(caller, sellerOrgId) || caller.parentOrgId === sellerOrgId;
  const shop = db
    .selectFrom('orgs')
    .select('id')
    .where('parentOrgId', '=', sellerOrgId)
    .where('id', 'in', retailersOf(caller));
  return (await shop.limit(1).executeTakeFirst()) !== undefined;
}

export async function stockChanges(reader: Reader, { sellerOrgId, digests }: Input<typeof copyRoutes.stock>) {
  allowOnly(await ordersFrom(reader, sellerOrgId));
  return stockChangesSince(digests, await availabilityAt(reader, sellerOrgId));
}

const buyersWithAccounts = (db: Db) =>
  db
    .selectFrom('orgs as buyer')
    .innerJoin('orgs as seller', 'seller.id', 'buyer.parentOrgId')
    .innerJoin('tradeAccounts', (join) =>
      join.onRef('buyerOrgId', '=', 'buyer.id').onRef('sellerOrgId', '=', 'seller.id'),
    )
    .selectAll('tradeAccounts')
    .select([
      'buyer.id',
      'buyer.name',
      'buyer.type',
      'buyer.territory',
      'buyer.stateCode',
      'seller.stateCode as sellerState',
    ]);

type BuyerWithAccount = Awaited<ReturnType<ReturnType<typeof buyersWithAccounts>['executeTakeFirstOrThrow']>>;

async function asCounters(db: Db, buyers: BuyerWithAccount[]): Promise<Counter[]> {
  const counters = new Map(
    buyers.map((buyer): [string, Counter] => [
      buyer.id,
      {
        ...buyer,
        tier: buyer.type as PartnerType,
        interState: buyer.stateCode !== buyer.sellerState,
        exposure: exposureOf(buyer),
        ownPrices: {},
      },
    ]),
  );
  const prices = await db
    .selectFrom('prices')
    .selectAll()
    .where(anyOf('audience', [...counters.keys()]))
    .execute();
  for (const { audience, productId, price } of prices) found(counters.get(audience)).ownPrices[productId] = price;
  return [...counters.values()];
}

export async function getCounter(reader: Reader, input: Input<typeof copyRoutes.counter>): Promise<Counter> {
  const { buyerOrgId } = await findBuyer(reader, input.buyerOrgId);
  const buyers = await buyersWithAccounts(reader.db).where('buyer.id', '=', buyerOrgId).execute();
  return found((await asCounters(reader.db, buyers))[0]);
}

export async function listCounters({ db, caller }: Reader, input: Input<typeof copyRoutes.counters>) {
  const shops = buyersWithAccounts(db)
    .where('buyer.type', '=', 'retailer')
    .where('buyer.territory', '=', caller.territory)
    .where(matches(input.q, ['buyer.name']));
  const page = await pageBy(shops, input, ['buyer.name', 'buyer.id'], 'asc');
  return { ...page, items: await asCounters(db, page.items) };
}
