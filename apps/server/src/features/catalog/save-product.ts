import {
  isAboveMrp,
  productRefusals,
  skuKeyOf,
  type PricedProduct,
  type priceRoutes,
  type productRoutes,
  type TierPrices,
} from '@dms/domain/catalog';
import { partnerTypes, type Input } from '@dms/domain/core';
import { taxRateOn } from '@dms/domain/pricing';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { attachUpload, releaseUpload } from '../uploads';
import { findProduct, getPricedProduct, type ProductRow } from './products';
import { nextRevision } from './range';

async function requireOwnCodes(tx: Command, id: string, { sku, barcode }: { sku?: string; barcode?: string | null }) {
  const holderOf = (column: 'skuKey' | 'barcode', code: string) =>
    tx.db.selectFrom('products').select('name').where(column, '=', code).where('id', '!=', id).executeTakeFirst();
  if (sku && (await holderOf('skuKey', skuKeyOf(sku)))) throw productRefusals.skuTaken(sku).at('sku');
  const holder = barcode && (await holderOf('barcode', barcode));
  if (holder) throw productRefusals.barcodeTaken(holder.name).at('barcode');
}

/** Today's rate, or a higher one that is yet to start. */
export const highestRateFrom = (today: string, product: ProductRow): number =>
  Math.max(
    taxRateOn(today, product),
    ...(product.taxChanges ?? []).map(({ from, rateBps }) => (from > today ? rateBps : 0)),
  );

async function requirePricesWithinMrp(tx: Command, product: ProductRow): Promise<void> {
  const { id, mrp, basePrice } = product;
  if (mrp === null) return;
  const rateBps = highestRateFrom(tx.today, product);
  if (isAboveMrp(basePrice, rateBps, mrp)) throw productRefusals.aboveMrp(mrp).at('basePrice');
  const dearest = await tx.db
    .selectFrom('prices')
    .leftJoin('orgs', 'orgs.id', 'audience')
    .select(['audience', 'price', 'orgs.name as buyerName'])
    .where('productId', '=', id)
    .orderBy('price', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!dearest || !isAboveMrp(dearest.price, rateBps, mrp)) return;
  throw dearest.buyerName
    ? productRefusals.ownPriceAboveMrp(dearest.buyerName).at('mrp')
    : productRefusals.aboveMrp(mrp).at(`tierPrices.${dearest.audience}`);
}

async function replaceTierPrices(tx: Command, productId: string, prices: TierPrices): Promise<void> {
  await tx.db.deleteFrom('prices').where('audience', 'in', partnerTypes).where('productId', '=', productId).execute();
  await tx.db.insertRows(
    'prices',
    Object.entries(prices).flatMap(([audience, price]) => (price == null ? [] : [{ audience, productId, price }])),
  );
}

async function finishSaving(tx: Command, id: string, tierPrices?: TierPrices, oldPictureId: string | null = null) {
  if (tierPrices) await replaceTierPrices(tx, id, tierPrices);
  const product = await findProduct(tx.db, id);
  await requirePricesWithinMrp(tx, product);
  if (product.pictureId !== oldPictureId) {
    if (product.pictureId) await attachUpload(tx, product.pictureId, 'everyone', { pictureOnly: true });
    if (oldPictureId) await releaseUpload(tx, oldPictureId);
  }
  tx.concerns({ id, label: product.sku });
  tx.changed('products', ['everyone']);
  return getPricedProduct(tx, { id });
}

export async function createProduct(tx: Command, input: Input<typeof productRoutes.create>): Promise<PricedProduct> {
  const { tierPrices, ...details } = input;
  const [id, revision] = [newId(), await nextRevision(tx.db)];
  await requireOwnCodes(tx, id, details);
  await tx.db
    .insertInto('products')
    .values({ ...details, id, revision, skuKey: skuKeyOf(details.sku) })
    .execute();
  return finishSaving(tx, id, tierPrices);
}

export async function updateProduct(tx: Command, input: Input<typeof productRoutes.update>): Promise<PricedProduct> {
  const { id, tierPrices, taxRateBps, taxRateFrom: from = tx.today, ...details } = input;
  const revision = await nextRevision(tx.db);
  const product = await findProduct(tx.db, id);
  await requireOwnCodes(tx, id, details);
  let { taxChanges } = product;
  if (taxRateBps !== undefined && taxRateBps !== taxRateOn(from, product)) {
    const others = (taxChanges ?? []).filter((change) => change.from !== from);
    taxChanges = [...others, { from, rateBps: taxRateBps }].sort((a, b) => a.from.localeCompare(b.from));
  }
  await tx.db
    .updateTable('products')
    .set({ ...details, revision, taxChanges, skuKey: skuKeyOf(details.sku ?? product.sku) })
    .where('id', '=', id)
    .execute();
  return finishSaving(tx, id, tierPrices, product.pictureId);
}

export const setTierPrices = (tx: Command, { id, ...tierPrices }: Input<typeof priceRoutes.setTiers>) =>
  updateProduct(tx, { id, tierPrices });
