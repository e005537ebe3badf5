import { groupsOf, type PricedProduct, type Product, type productRoutes } from '@dms/domain/catalog';
import { found, partnerTypes, type Input } from '@dms/domain/core';
import { taxRateOn } from '@dms/domain/pricing';
import type { Reader } from '../../platform/commands';
import { anyOf, prepared, type Db, type Row } from '../../platform/database';
import { currentRange, inGroups, tierPriceOf } from './range';

export type ProductRow = Row<'products'>;

const productsWithIds = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('products').selectAll().where(anyOf('id', ids)),
);

/** Loads products in one query and gives a look-up, which refuses an unknown id. */
export async function findProducts(db: Db, ids: string[]): Promise<(id: string) => ProductRow> {
  const byId = new Map((await productsWithIds(db, { ids })).map((product) => [product.id, product]));
  return (id) => found(byId.get(id));
}

export const findProduct = async (db: Db, id: string): Promise<ProductRow> => (await findProducts(db, [id]))(id);

const asOf = (today: string, product: ProductRow): Product => ({ ...product, taxRateBps: taxRateOn(today, product) });

export async function getPricedProduct({ db, today }: Reader, { id }: { id: string }): Promise<PricedProduct> {
  const product = asOf(today, await findProduct(db, id));
  const prices = await db
    .selectFrom('prices')
    .selectAll()
    .where('audience', 'in', partnerTypes)
    .where('productId', '=', id)
    .execute();
  return { ...product, tierPrices: Object.fromEntries(prices.map(({ audience, price }) => [audience, price])) };
}

export async function listProducts({ db, today, caller }: Reader, input: Input<typeof productRoutes.list>) {
  const page = (await currentRange(db)).page(
    input,
    (product) => inGroups(product, input) && product.active === (input.active ?? product.active),
  );
  // The base price may be what a tier further up pays, so a partner sees its own tier's in its place.
  const items = page.items.map((product) => ({
    ...asOf(today, product),
    basePrice: tierPriceOf(product, caller.orgType),
  }));
  return { ...page, items };
}

export async function listGroups({ db }: Reader) {
  const { all } = await currentRange(db);
  return groupsOf(all);
}
