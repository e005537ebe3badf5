import { accept, found, refuse, type Input } from '@dms/domain/core';
import { schemeInput, schemeRefusals, type Scheme, type schemeRoutes } from '@dms/domain/schemes';
import type { Command } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { newId } from '../../platform/ids';
import { asScheme } from './read-schemes';

type Terms = Input<typeof schemeRoutes.create>;

async function saveScheme(tx: Command, id: string, terms: Terms, budgetUsed: number): Promise<Scheme> {
  const { name, type, startAt, endAt, orgTypes, higherSlabs = [], budget = null } = terms;
  if (budget !== null && budget < budgetUsed) throw schemeRefusals.budgetAlreadyUsed(budgetUsed).at('budget');
  const productIds = [...new Set(terms.productIds)];
  const known = await tx.db.selectFrom('products').select('id').where(anyOf('id', productIds)).execute();
  if (known.length < productIds.length) throw refuse.notAllowed().at('productIds');

  const slabs = [terms, ...higherSlabs].map(({ minQty, value = 0, freeQty = 0 }) =>
    type === 'buyXgetY' ? { minQty, value: 0, freeQty } : { minQty, value, freeQty: 0 },
  );
  const territories = terms.territories?.length ? [...new Set(terms.territories)] : null;
  const row = {
    id,
    revision: newId(),
    name,
    type,
    startAt,
    endAt,
    budget,
    budgetUsed,
    slabs,
    orgTypes,
    territories,
    productIds,
  };
  await tx.db.upsertRows('schemes', [row], {
    key: ['id'],
    set: ['revision', 'name', 'type', 'startAt', 'endAt', 'budget', 'slabs', 'orgTypes', 'territories', 'productIds'],
  });
  tx.concerns({ id, label: name });
  tx.changed('schemes', ['everyone']);
  return asScheme(tx, row);
}

export const createScheme = (tx: Command, terms: Terms): Promise<Scheme> => saveScheme(tx, newId(), terms, 0);

export async function updateScheme(
  tx: Command,
  { id, ...changes }: Input<typeof schemeRoutes.update>,
): Promise<Scheme> {
  await tx.db.lock('schemes', [id]);
  const before = found(await tx.db.selectFrom('schemes').selectAll().where('id', '=', id).executeTakeFirst());
  return saveScheme(tx, id, accept(schemeInput, { ...asScheme(tx, before), ...changes }), before.budgetUsed);
}
