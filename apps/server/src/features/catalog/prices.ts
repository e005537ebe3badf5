import type { PricedProduct, priceRoutes } from '@dms/domain/catalog';
import { partnerTypes, type Input } from '@dms/domain/core';
import type { Command, Reader } from '../../platform/commands';
import { asOf, findProducts, saved } from './products';

export async function getPricedProduct({ db, today }: Reader, { id }: { id: string }): Promise<PricedProduct> {
  const product = asOf(today, (await findProducts(db, [id]))(id));
  const prices = await db
    .selectFrom('prices')
    .selectAll()
    .where('audience', 'in', partnerTypes)
    .where('productId', '=', id)
    .execute();
  return { ...product, tierPrices: Object.fromEntries(prices.map(({ audience, price }) => [audience, price])) };
}

export async function setTierPrices(
  tx: Command,
  { id, ...prices }: Input<typeof priceRoutes.setTiers>,
): Promise<PricedProduct> {
  await tx.db.lockName('products');
  const product = await saved(tx, id);
  await tx.db.deleteFrom('prices').where('audience', 'in', partnerTypes).where('productId', '=', id).execute();
  await tx.db.insertRows(
    'prices',
    Object.entries(prices).flatMap(([audience, price]) => (price == null ? [] : [{ audience, productId: id, price }])),
  );
  return { ...product, tierPrices: prices };
}
