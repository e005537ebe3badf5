import type { Input } from '@dms/domain/core';
import { byEarliestExpiry, hasExpired, nearExpiryUntil, type SaleableBatch, type stockRoutes } from '@dms/domain/stock';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, type Db } from '../../platform/database';
import { ownOrgOr } from '../access';

const heldAt = (db: Db, orgId: string) =>
  db
    .selectFrom('stockBatches as held')
    .leftJoin('batches', (join) =>
      join.onRef('batches.productId', '=', 'held.productId').onRef('batches.batchNo', '=', 'held.batchNo'),
    )
    .select(['held.productId', 'held.batchNo', 'onHand', 'unsaleable', 'expiry', 'batches.mrp', 'recalledAt'])
    .where('orgId', '=', orgId);

/** What a seller can send of each product today, earliest expiry first. */
export async function saleableBatches({ db, today }: Reader, orgId: string, productIds: string[]) {
  const held = await heldAt(db, orgId).where(anyOf('held.productId', productIds)).where('onHand', '>', 0).execute();
  const byProduct = new Map<string, SaleableBatch[]>();
  for (const { productId, batchNo, expiry, mrp, onHand } of held.sort(byEarliestExpiry)) {
    if (!hasExpired(expiry, today))
      byProduct.set(productId, [...(byProduct.get(productId) ?? []), { batchNo, expiry, mrp, onHand }]);
  }
  return (productId: string): SaleableBatch[] => byProduct.get(productId) ?? [];
}

export async function listBatches({ db, caller, today }: Reader, input: Input<typeof stockRoutes.batches>) {
  const { view, productId } = input;
  let held = heldAt(db, ownOrgOr(caller, input.orgId))
    .innerJoin('products', 'products.id', 'held.productId')
    .select(['sku', 'name', 'unit', 'caseSize'])
    .where(matches(input.q, ['name', 'sku', 'barcode', 'held.batchNo']))
    .where((eb) => {
      const isHeld = eb('onHand', '>', 0);
      const isSetApart = eb('unsaleable', '>', 0);
      switch (view) {
        case 'nearExpiry':
          return eb.and([isHeld, eb.between('expiry', today, nearExpiryUntil(today))]);
        case 'unsaleable':
          return eb.or([isSetApart, eb.and([isHeld, eb('expiry', '<', today)])]);
        case 'countable':
          // A product without batches stays on the sheet at 0, since a count may find some.
          return eb.or([
            eb.and([isHeld, eb.or([eb('expiry', 'is', null), eb('expiry', '>=', today)])]),
            eb.and([eb('held.batchNo', '=', ''), eb('tracksBatches', '=', false)]),
          ]);
        default:
          return eb.or([isHeld, isSetApart]);
      }
    });
  if (productId) held = held.where('held.productId', '=', productId);
  const order = [view === 'nearExpiry' ? 'expiry' : 'name', 'held.productId', 'held.batchNo'];
  const page = await pageBy(held, input, order, 'asc');
  const items = page.items.map(({ recalledAt, ...batch }) => ({
    ...batch,
    recalled: recalledAt !== null,
    ...(hasExpired(batch.expiry, today) && { onHand: 0, unsaleable: batch.unsaleable + batch.onHand }),
  }));
  return { ...page, items };
}
