import type { Input } from '@dms/domain/core';
import { availableOf, type stockRoutes } from '@dms/domain/stock';
import type { Reader } from '../../platform/commands';
import { matches, pageBy } from '../../platform/database';
import { ownOrgOr } from '../access';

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
