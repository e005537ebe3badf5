import { catalogRoutes, type Availability, type CatalogRow } from '@dms/domain/catalog';
import { phrase, type Input, type Page } from '@dms/domain/core';
import { taxRateOn } from '@dms/domain/pricing';
import { sql } from 'kysely';
import { listExport, readerFor, type Endpoint, type Reader } from '../../platform/commands';
import { anyOf, prepared } from '../../platform/database';
import { availableOn } from '../../schema/availability';
import { findBuyer, type Trade } from '../access';
import { liveOffers } from '../schemes';
import { currentRange, inGroups, tierPriceOf } from './range';

const inStockAt = prepared((db, { orgId, today }: { orgId: string; today: string }) =>
  db
    .selectFrom('stockItems')
    .select(['productId', availableOn(today).as('available')])
    .where('orgId', '=', orgId)
    .whereRef('onHand', '>', 'reserved'),
);

export async function availabilityAt({ db, today }: Reader, orgId: string): Promise<Availability> {
  const available: Availability = {};
  for (const row of await inStockAt(db, { orgId, today }))
    if (row.available > 0) available[row.productId] = row.available;
  return available;
}

/** The seller's stock and the buyer's own prices, in one round trip. Own prices are few, so all are read. */
const figuresOf = prepared((db, { sellerOrgId, buyerOrgId, ids, today }: Trade & { ids: string[]; today: string }) =>
  db
    .selectFrom('stockItems')
    .select(['productId', availableOn(today).as('figure'), sql<number>`0`.as('isPrice')])
    .where(anyOf('productId', ids, ['orgId', sellerOrgId]))
    .unionAll(
      db
        .selectFrom('prices')
        .select(['productId', 'price as figure', sql<number>`1`.as('isPrice')])
        .where('audience', '=', buyerOrgId),
    ),
);

async function listCatalog(reader: Reader, input: Input<typeof catalogRoutes.list>): Promise<Page<CatalogRow>> {
  const { db, today } = reader;
  const { buyer, sellerOrgId, buyerOrgId } = await findBuyer(reader, input.buyerOrgId);
  const [range, offers] = await Promise.all([currentRange(db), liveOffers(reader, buyer)]);
  const inStock = input.inStock ? await availabilityAt(reader, sellerOrgId) : undefined;
  const { items, nextCursor } = range.page(
    input,
    (product) =>
      product.active &&
      inGroups(product, input) &&
      (!inStock || product.id in inStock) &&
      (!input.onScheme || offers.on(product.id).length > 0),
  );

  const [available, ownPrices] = [new Map<string, number>(), new Map<string, number>()];
  for (const { productId, figure, isPrice } of await figuresOf(db, {
    sellerOrgId,
    buyerOrgId,
    today,
    ids: items.map(({ id }) => id),
  }))
    (isPrice ? ownPrices : available).set(productId, figure);
  return {
    items: items.map((product) => ({
      productId: product.id,
      sku: product.sku,
      name: product.name,
      unit: product.unit,
      caseSize: product.caseSize,
      mrp: product.mrp ?? undefined,
      brand: product.brand ?? undefined,
      category: product.category ?? undefined,
      barcode: product.barcode ?? undefined,
      pictureId: product.pictureId ?? undefined,
      price: ownPrices.get(product.id) ?? tierPriceOf(product, buyer.type),
      taxRateBps: taxRateOn(today, product),
      available: available.get(product.id) ?? 0,
      schemeIds: offers.on(product.id).map(({ id }) => id),
    })),
    nextCursor,
  };
}

/** The busiest read. It names each field itself, so its answer is not parsed again as a `query`'s is. */
export const catalogEndpoint: Endpoint<typeof catalogRoutes.list> = {
  route: catalogRoutes.list,
  run: ({ services, caller, language }, input) => listCatalog(readerFor(services, caller, language), input),
};

export const catalogExport = listExport('catalog', catalogRoutes.list, listCatalog, [
  { header: phrase('SKU', 'SKU'), kind: 'text', value: (row) => row.sku },
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
  { header: phrase('Brand', 'ब्रांड'), kind: 'text', value: (row) => row.brand },
  { header: phrase('Category', 'श्रेणी'), kind: 'text', value: (row) => row.category },
  { header: phrase('Pieces in a case', 'एक पेटी में नग'), kind: 'count', value: (row) => row.caseSize },
  { header: phrase('Price', 'दाम'), kind: 'money', value: (row) => row.price },
  { header: phrase('GST', 'GST'), kind: 'percent', value: (row) => row.taxRateBps },
  { header: phrase('MRP', 'MRP'), kind: 'money', value: (row) => row.mrp },
  { header: phrase('Available', 'उपलब्ध'), kind: 'count', value: (row) => row.available },
]);
