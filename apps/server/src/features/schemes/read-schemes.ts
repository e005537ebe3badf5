import { found, type Input } from '@dms/domain/core';
import type { Scheme, schemeRoutes } from '@dms/domain/schemes';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { anyOf, matches, pageBy, type Row } from '../../platform/database';

export const asScheme = (row: Row<'schemes'>): Scheme => ({ ...row, ...found(row.slabs[0]) });

function visibleSchemes({ db, caller, now }: Reader) {
  const schemes = db.selectFrom('schemes').selectAll();
  if (caller.role === 'admin') return schemes;
  const tier = caller.role === 'salesRep' ? 'retailer' : caller.role;
  return schemes
    .where('startAt', '<=', now)
    .where('endAt', '>', now)
    .where(sql<string>`cast("orgTypes" as text)`, 'like', `%"${tier}"%`);
}

export async function listSchemes(reader: Reader, input: Input<typeof schemeRoutes.list>) {
  const page = await pageBy(visibleSchemes(reader).where(matches(input.q, ['name'])), input, ['id']);
  return { ...page, items: page.items.map(asScheme) };
}

export async function getScheme(reader: Reader, { id }: { id: string }) {
  const scheme = asScheme(found(await visibleSchemes(reader).where('id', '=', id).executeTakeFirst()));
  const products = await reader.db
    .selectFrom('products')
    .select(['id', 'name'])
    .where(anyOf('id', scheme.productIds))
    .orderBy('name')
    .execute();
  return { ...scheme, products };
}
