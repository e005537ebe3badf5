import { isAboveMrp, productRefusals, priceRoutes } from '@dms/domain/catalog';
import { phrase, type Input } from '@dms/domain/core';
import { listExport, type Command, type Reader } from '../../platform/commands';
import { actsAs, allowOnly, announce, findBuyer, type Parties } from '../access';
import { findProduct } from './products';
import { currentRange, tierPriceOf } from './range';
import { highestRateFrom } from './save-product';

async function findAsSeller(reader: Reader, buyerOrgId: string): Promise<Parties> {
  const parties = await findBuyer(reader, buyerOrgId);
  allowOnly(actsAs(reader.caller, parties.sellerOrgId) || reader.caller.role === 'admin');
  return parties;
}

export async function listOwnPrices(reader: Reader, input: Input<typeof priceRoutes.listOwn>) {
  const { buyer } = await findAsSeller(reader, input.buyerOrgId);
  const rows = await reader.db.selectFrom('prices').selectAll().where('audience', '=', buyer.id).execute();
  const prices = new Map(rows.map(({ productId, price }) => [productId, price]));
  const page = (await currentRange(reader.db)).page(input, ({ id }) => prices.has(id));
  const items = page.items.map((product) => ({
    ...product,
    productId: product.id,
    price: prices.get(product.id) ?? 0,
    tierPrice: tierPriceOf(product, buyer.type),
  }));
  return { ...page, items };
}

export async function setOwnPrice(tx: Command, { buyerOrgId, productId, price }: Input<typeof priceRoutes.setOwn>) {
  await tx.db.lockName('products');
  const parties = await findAsSeller(tx, buyerOrgId);
  const product = await findProduct(tx.db, productId);
  if (price === null) {
    await tx.db.deleteFrom('prices').where('audience', '=', buyerOrgId).where('productId', '=', productId).execute();
  } else {
    if (product.mrp !== null && isAboveMrp(price, highestRateFrom(tx.today, product), product.mrp))
      throw productRefusals.aboveMrp(product.mrp).at('price');
    const row = { audience: buyerOrgId, productId, price };
    await tx.db.upsertRows('prices', [row], { key: ['audience', 'productId'], set: ['price'] });
  }
  tx.concerns({ id: productId, label: product.sku, sellerOrgId: parties.sellerOrgId, buyerOrgId });
  announce(tx, 'products', parties);
  return {};
}

export const ownPricesExport = listExport('own-prices', priceRoutes.listOwn, listOwnPrices, [
  { header: phrase('SKU', 'SKU'), kind: 'text', value: (row) => row.sku },
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
  { header: phrase('Tier price', 'स्तर का दाम'), kind: 'money', value: (row) => row.tierPrice },
  { header: phrase('Own price', 'अपना दाम'), kind: 'money', value: (row) => row.price },
]);
