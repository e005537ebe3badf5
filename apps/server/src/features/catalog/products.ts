import { productRefusals, skuKeyOf, type Product, type productRoutes } from '@dms/domain/catalog';
import { found, type Input } from '@dms/domain/core';
import { taxRateOn } from '@dms/domain/pricing';
import type { Command, Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, prepared, type Db, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';

export type ProductRow = Row<'products'>;

const productsWithIds = prepared((db, { ids }: { ids: string[] }) =>
  db.selectFrom('products').selectAll().where(anyOf('id', ids)),
);

/** Loads products in one query and gives a look-up, which refuses an unknown id. */
export async function findProducts(db: Db, ids: string[]): Promise<(id: string) => ProductRow> {
  const byId = new Map((await productsWithIds(db, { ids })).map((product) => [product.id, product]));
  return (id) => found(byId.get(id));
}

export const asOf = (today: string, product: ProductRow): Product => ({
  ...product,
  taxRateBps: taxRateOn(today, product),
});

async function claimSku(tx: Command, sku: string, productId: string): Promise<string> {
  const skuKey = skuKeyOf(sku);
  const holder = await tx.db.selectFrom('products').select('id').where('skuKey', '=', skuKey).executeTakeFirst();
  if (holder && holder.id !== productId) throw productRefusals.skuTaken(sku).at('sku');
  return skuKey;
}

export async function saved(tx: Command, id: string): Promise<Product> {
  const product = (await findProducts(tx.db, [id]))(id);
  tx.concerns({ id, label: product.sku });
  tx.changed('products', ['everyone']);
  return asOf(tx.today, product);
}

export async function createProduct(tx: Command, details: Input<typeof productRoutes.create>): Promise<Product> {
  await tx.db.lockName('products');
  const id = newId();
  await tx.db
    .insertInto('products')
    .values({ ...details, id, skuKey: await claimSku(tx, details.sku, id) })
    .execute();
  return saved(tx, id);
}

export async function updateProduct(tx: Command, input: Input<typeof productRoutes.update>): Promise<Product> {
  const { id, taxRateBps, taxRateFrom: from = tx.today, ...details } = input;
  await tx.db.lockName('products');
  const product = (await findProducts(tx.db, [id]))(id);
  const skuKey = await claimSku(tx, details.sku ?? product.sku, id);
  let { taxChanges } = product;
  if (taxRateBps !== undefined && taxRateBps !== taxRateOn(from, product)) {
    const others = (taxChanges ?? []).filter((change) => change.from !== from);
    taxChanges = [...others, { from, rateBps: taxRateBps }].sort((a, b) => a.from.localeCompare(b.from));
  }
  await tx.db
    .updateTable('products')
    .set({ ...details, skuKey, taxChanges })
    .where('id', '=', id)
    .execute();
  return saved(tx, id);
}

export async function listProducts({ db, today }: Reader, input: Input<typeof productRoutes.list>) {
  const products = db
    .selectFrom('products')
    .selectAll()
    .where(matches(input.q, ['name', 'sku']));
  const page = await pageBy(products, input, ['name', 'id'], 'asc');
  return { ...page, items: page.items.map((product) => asOf(today, product)) };
}
