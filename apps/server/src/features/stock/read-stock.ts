import type { Input } from '@dms/domain/core';
import { availableOf, levelOf, type stockRoutes } from '@dms/domain/stock';
import type { Reader } from '../../platform/commands';
import { matches, pageBy } from '../../platform/database';
import { expiredOn } from '../../schema/availability';
import { ownOrgOr } from '../access';
import { findProducts } from '../catalog';

type Figures = Record<'onHand' | 'reserved' | 'unsaleable' | 'reorderLevel' | 'expired', number>;

/** An item as its shelf will leave it, once what has just expired is set apart. */
function asOfToday({ expired, reorderLevel, ...held }: Figures) {
  const onHand = held.onHand - expired;
  const item = {
    onHand,
    reserved: Math.min(held.reserved, onHand),
    unsaleable: held.unsaleable + expired,
    reorderLevel,
  };
  return { ...item, available: availableOf(item), level: levelOf(item) };
}

export async function listStock({ db, caller, today }: Reader, input: Input<typeof stockRoutes.list>) {
  let items = db
    .selectFrom('stockItems')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('stockItems')
    .select(['id', 'sku', 'name', 'unit', 'caseSize', 'tracksBatches', expiredOn(today).as('expired')])
    .where('orgId', '=', ownOrgOr(caller, input.orgId))
    .where(matches(input.q, ['name', 'sku', 'barcode']));
  if (input.level) items = items.where('level', '=', input.level);
  const page = await pageBy(items, input, ['name', 'id'], 'asc');
  return { ...page, items: page.items.map((item) => ({ ...item, ...asOfToday(item) })) };
}

const neverStocked = { onHand: 0, reserved: 0, unsaleable: 0, reorderLevel: 0, expired: 0 };

export async function getStockItem({ db, caller, today }: Reader, { productId, orgId }: Input<typeof stockRoutes.get>) {
  const held = await db
    .selectFrom('stockItems')
    .selectAll()
    .select(expiredOn(today).as('expired'))
    .where('orgId', '=', ownOrgOr(caller, orgId))
    .where('productId', '=', productId)
    .executeTakeFirst();
  return { ...(await findProducts(db, [productId]))(productId), ...asOfToday(held ?? neverStocked), productId };
}

export function listLedger({ db, caller }: Reader, input: Input<typeof stockRoutes.ledger>) {
  const entries = db
    .selectFrom('stockEntries')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'byUserId').onRef('users.orgId', '=', 'stockEntries.orgId'),
    )
    .leftJoin('returns', 'returns.id', 'refId')
    .selectAll('stockEntries')
    .select(['users.name as byName', 'returns.id as returnId'])
    .where('stockEntries.orgId', '=', ownOrgOr(caller, input.orgId))
    .where('productId', '=', input.productId);
  return pageBy(entries, input, ['stockEntries.id']);
}
