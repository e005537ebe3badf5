import type { CatalogItem, catalogRoutes } from '@dms/domain/catalog';
import type { Input } from '@dms/domain/core';
import { taxRateOn } from '@dms/domain/pricing';
import { sql, type InferResult } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, prepared, type Db } from '../../platform/database';
import { findBuyer, type Parties } from '../access';
import { liveOffers, type LiveOffers } from '../schemes';

/** A buyer's own price, else its tier's, else the base price. */
export const priceFor = (orgId: string, tier: string) => {
  const listedFor = (audience: string) =>
    sql`(select price from prices where audience = ${audience} and "productId" = products.id)`;
  return sql<number>`coalesce(${listedFor(orgId)}, ${listedFor(tier)}, products."basePrice")`;
};

interface Counter {
  sellerOrgId: string;
  sellerType: string;
  buyerOrgId: string;
  buyerType: string;
}

const counterOf = ({ seller, buyer }: Parties): Counter => ({
  sellerOrgId: seller.id,
  sellerType: seller.type,
  buyerOrgId: buyer.id,
  buyerType: buyer.type,
});

const productsAt = (db: Db, { sellerOrgId, buyerOrgId, buyerType }: Counter) =>
  db
    .selectFrom('products')
    .leftJoin('stockItems', (join) => join.onRef('productId', '=', 'products.id').on('orgId', '=', sellerOrgId))
    .select(['id', 'sku', 'name', 'unit', 'caseSize', 'mrp', 'taxRateBps', 'taxChanges'])
    .select([
      priceFor(buyerOrgId, buyerType).as('price'),
      sql<number>`coalesce("onHand" - reserved, 0)`.as('available'),
    ]);

type ProductAtCounter = InferResult<ReturnType<typeof productsAt>>[number];

function toItem(row: ProductAtCounter, today: string, offers: LiveOffers): CatalogItem {
  const { id, sku, name, unit, caseSize, mrp, price, available } = row;
  return {
    productId: id,
    sku,
    name,
    unit,
    caseSize,
    mrp,
    price,
    available,
    taxRateBps: taxRateOn(today, row),
    offers: offers.on(id),
  };
}

export async function listCatalog(reader: Reader, input: Input<typeof catalogRoutes.list>) {
  const parties = await findBuyer(reader, input.buyerOrgId);
  const offers = await liveOffers(reader, parties.buyer);
  const onSale = productsAt(reader.db, counterOf(parties))
    .where('active', '=', true)
    .where(matches(input.q, ['name', 'sku']));
  const page = await pageBy(onSale, input, ['name', 'id'], 'asc');
  return { ...page, items: page.items.map((row) => toItem(row, reader.today, offers)) };
}

const productsToSell = prepared((db, values: Counter & { ids: string[] }) =>
  productsAt(db, values)
    .select(['active', priceFor(values.sellerOrgId, values.sellerType).as('sellerPrice')])
    .where(anyOf('products.id', values.ids)),
);

export interface Sellable extends CatalogItem {
  active: boolean;
  /** The seller's own buying price; for the company, the price that it forgoes. Never shown to the buyer. */
  freePieceCost: number;
}

/** What pricing needs to know of some products, between one seller and buyer. */
export async function findSellables(
  { db, today }: Reader,
  parties: Parties,
  ids: string[],
  offers: LiveOffers,
): Promise<Map<string, Sellable>> {
  const rows = await productsToSell(db, { ...counterOf(parties), ids });
  const isCompany = parties.seller.type === 'company';
  return new Map(
    rows.map((row) => [
      row.id,
      Object.assign(toItem(row, today, offers), {
        active: row.active,
        freePieceCost: isCompany ? row.price : row.sellerPrice,
      }),
    ]),
  );
}
