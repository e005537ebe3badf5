import { accept, found, refuse, type Input } from '@dms/domain/core';
import { schemeInput, type Scheme, type schemeRoutes } from '@dms/domain/schemes';
import type { Command } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { newId } from '../../platform/ids';
import { asScheme } from './read-schemes';

type Terms = Input<typeof schemeRoutes.create>;

async function saveScheme(tx: Command, id: string, terms: Terms): Promise<Scheme> {
  const { minQty, value = 0, freeQty = 0, ...details } = terms;
  const productIds = [...new Set(terms.productIds)];
  const known = await tx.db.selectFrom('products').select('id').where(anyOf('id', productIds)).execute();
  if (known.length < productIds.length) throw refuse.notAllowed().at('productIds');

  const slab = { minQty, value, freeQty };
  const scheme = { ...details, id, productIds };
  await tx.db.upsertRows('schemes', [{ ...scheme, revision: newId(), slabs: [slab] }], {
    key: ['id'],
    set: ['revision', 'name', 'type', 'startAt', 'endAt', 'slabs', 'orgTypes', 'productIds'],
  });
  tx.concerns({ id, label: scheme.name });
  tx.changed('schemes', ['everyone']);
  return { ...scheme, ...slab };
}

export const createScheme = (tx: Command, terms: Terms): Promise<Scheme> => saveScheme(tx, newId(), terms);

export async function updateScheme(
  tx: Command,
  { id, ...changes }: Input<typeof schemeRoutes.update>,
): Promise<Scheme> {
  await tx.db.lock('schemes', [id]);
  const before = found(await tx.db.selectFrom('schemes').selectAll().where('id', '=', id).executeTakeFirst());
  return saveScheme(tx, id, accept(schemeInput, { ...asScheme(before), ...changes }));
}
