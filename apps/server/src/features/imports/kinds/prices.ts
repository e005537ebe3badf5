import { isAboveMrp, productRefusals } from '@dms/domain/catalog';
import { partnerTypes } from '@dms/domain/core';
import { Unreadable } from '@dms/domain/imports';
import type { Row } from '../../../platform/database';
import { highestRateFrom, currentRange } from '../../catalog';
import type { Planner } from '../review';
import { Directory, tierNamed } from './directory';
import { productFinder, reviseRange } from './range';

const BASE = 'base';

/** A row gives a price for each tier, or one price: the base price, or that of the tier or buyer that it names. */
export const planPrices: Planner<'prices'> = async (reader, review) => {
  const { db, today } = reader;
  const range = await currentRange(db);
  const findProduct = productFinder(range, review);
  const directory = review.has('buyer') ? await Directory.load(reader) : undefined;
  const listed = new Map(
    (await db.selectFrom('prices').selectAll().execute()).map((row) => [`${row.audience} ${row.productId}`, row.price]),
  );
  const prices: Row<'prices'>[] = [];
  const revised = new Map<string, { id: string; basePrice: number; revision: string }>();

  function audienceNamed(buyer: string | undefined): string | Unreadable {
    if (!buyer || !directory) return BASE;
    const found = tierNamed(buyer) ?? directory.find(buyer, ({ type }) => type !== 'company');
    return typeof found === 'string' || found instanceof Unreadable ? found : found.id;
  }

  for await (const entry of review.entries()) {
    const found = findProduct(entry);
    if (!found) continue;
    if (!partnerTypes.some((tier) => review.has(tier)) && !review.need(entry, 'price')) continue;
    const { product } = found;
    const { id: productId, mrp } = product;
    const named = audienceNamed(entry.values.buyer);
    if (named instanceof Unreadable) {
      review.refuse(entry, 'buyer', named.sentence);
      continue;
    }

    const given = [
      { field: 'price' as const, audience: named },
      ...partnerTypes.map((tier) => ({ field: tier, audience: tier })),
    ];
    const differences = given.flatMap(({ field, audience }) => {
      const price = entry.values[field];
      if (price === undefined || !review.isFirstWith(entry, found.field, productId, audience)) return [];
      const before = audience === BASE ? product.basePrice : listed.get(`${audience} ${productId}`);
      if (price === before) return [];
      if (mrp && isAboveMrp(price, highestRateFrom(today, product), mrp))
        review.refuse(entry, field, productRefusals.aboveMrp(mrp).sentence);
      return [{ audience, price, before }];
    });
    if (review.refusedRows.has(entry.number)) continue;

    for (const { audience, price } of differences) {
      const stamp = revised.get(productId) ?? { id: productId, basePrice: product.basePrice, revision: '' };
      revised.set(productId, stamp);
      if (audience === BASE) stamp.basePrice = price;
      else prices.push({ audience, productId, price });
    }
    const isNew = differences.every(({ before }) => before === undefined);
    review.settle(entry, differences.length === 0 ? 'unchanged' : isNew ? 'created' : 'changed');
  }

  // In the order of their indexes they are written faster, and so hold the lock less long.
  prices.sort((a, b) => Number(a.productId > b.productId) - Number(a.productId < b.productId));
  return {
    async apply(tx) {
      const revision = await reviseRange(tx, range);
      for (const product of revised.values()) product.revision = revision;
      await tx.db.upsertRows('prices', prices, { key: ['audience', 'productId'], set: ['price'] });
      await tx.db.updateRows('products', ['id'], [...revised.values()]);
    },
  };
};
