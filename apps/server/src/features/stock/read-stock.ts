import type { Input } from '@dms/domain/core';
import { availableOf, type stockRoutes } from '@dms/domain/stock';
import type { Reader } from '../../platform/commands';
import { matches, pageBy } from '../../platform/database';
import { ownOrgOr } from '../access';
import { findProducts } from '../catalog';

export async function listStock({ db, caller }: Reader, input: Input<typeof stockRoutes.list>) {
  let items = db
    .selectFrom('stockItems')
    .innerJoin('products', 'products.id', 'productId')
    .selectAll('stockItems')
    .select(['id', 'sku', 'name', 'unit', 'caseSize'])
    .where('orgId', '=', ownOrgOr(caller, input.orgId))
    .where(matches(input.q, ['name', 'sku']));
  if (input.level) items = items.where('level', '=', input.level);
  const page = await pageBy(items, input, ['name', 'id'], 'asc');
  return { ...page, items: page.items.map((item) => ({ ...item, available: availableOf(item) })) };
}

const neverStocked = { onHand: 0, reserved: 0, unsaleable: 0, reorderLevel: 0, level: 'out' } as const;

export async function getStockItem({ db, caller }: Reader, { productId, orgId }: Input<typeof stockRoutes.get>) {
  const held = await db
    .selectFrom('stockItems')
    .selectAll()
    .where('orgId', '=', ownOrgOr(caller, orgId))
    .where('productId', '=', productId)
    .executeTakeFirst();
  const item = held ?? neverStocked;
  return { ...(await findProducts(db, [productId]))(productId), ...item, productId, available: availableOf(item) };
}

export function listLedger({ db, caller }: Reader, input: Input<typeof stockRoutes.ledger>) {
  const entries = db
    .selectFrom('stockEntries')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'byUserId').onRef('users.orgId', '=', 'stockEntries.orgId'),
    )
    .selectAll('stockEntries')
    .select('users.name as byName')
    .where('stockEntries.orgId', '=', ownOrgOr(caller, input.orgId))
    .where('productId', '=', input.productId);
  return pageBy(entries, input, ['stockEntries.id']);
}
