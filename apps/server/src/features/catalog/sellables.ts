import { taxRateOn, type LineToPrice } from '@dms/domain/pricing';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, prepared } from '../../platform/database';
import { availableOn } from '../../schema/availability';
import type { Parties, Trade } from '../access';
import type { LiveOffers } from '../schemes';

/** A buyer's own price, else its tier's, else the base price. */
export const priceFor = (orgId: string, tier: string) => {
  const listedFor = (audience: string) =>
    sql`(select price from prices where audience = ${audience} and "productId" = products.id)`;
  return sql<number>`coalesce(${listedFor(orgId)}, ${listedFor(tier)}, products."basePrice")`;
};

const productsToSell = prepared(
  (db, values: Trade & { sellerType: string; buyerType: string; today: string; ids: string[] }) =>
    db
      .selectFrom('products')
      .leftJoin('stockItems', (join) =>
        join.onRef('productId', '=', 'products.id').on('orgId', '=', values.sellerOrgId),
      )
      .select(['id', 'name', 'active', 'taxRateBps', 'taxChanges'])
      .select([
        availableOn(values.today).as('available'),
        priceFor(values.buyerOrgId, values.buyerType).as('price'),
        priceFor(values.sellerOrgId, values.sellerType).as('sellerPrice'),
      ])
      .where(anyOf('products.id', values.ids)),
);

export interface Sellable extends Omit<LineToPrice, 'qty'> {
  productId: string;
  name: string;
  active: boolean;
  available: number;
  /** The seller's own buying price; for the company, the price that it forgoes. Never shown to the buyer. */
  freePieceCost: number;
}

/** What pricing needs to know of some products, between one seller and buyer. */
export async function findSellables(
  { db, today }: Reader,
  { seller, buyer, sellerOrgId, buyerOrgId }: Parties,
  ids: string[],
  offers: LiveOffers,
): Promise<Map<string, Sellable>> {
  const rows = await productsToSell(db, {
    sellerOrgId,
    buyerOrgId,
    sellerType: seller.type,
    buyerType: buyer.type,
    ids,
    today,
  });
  return new Map(
    rows.map((row) => [
      row.id,
      {
        productId: row.id,
        name: row.name,
        active: row.active,
        available: row.available,
        price: row.price,
        taxRateBps: taxRateOn(today, row),
        offers: offers.on(row.id),
        freePieceCost: seller.type === 'company' ? row.price : row.sellerPrice,
      },
    ]),
  );
}
