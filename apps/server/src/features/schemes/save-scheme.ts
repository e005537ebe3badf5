import { refuse, type Input } from '@dms/domain/core';
import type { Scheme, schemeRoutes } from '@dms/domain/schemes';
import type { Command } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { newId } from '../../platform/ids';

export async function createScheme(tx: Command, input: Input<typeof schemeRoutes.create>): Promise<Scheme> {
  const { minQty, value = 0, freeQty = 0, ...details } = input;
  const productIds = [...new Set(input.productIds)];
  const known = await tx.db.selectFrom('products').select('id').where(anyOf('id', productIds)).execute();
  if (known.length < productIds.length) throw refuse.notAllowed().at('productIds');

  const slab = { minQty, value, freeQty };
  const scheme = { ...details, id: newId(), productIds };
  await tx.db.insertRows('schemes', [{ ...scheme, revision: newId(), slabs: [slab] }]);
  tx.concerns({ id: scheme.id, label: scheme.name });
  tx.changed('schemes', ['everyone']);
  return { ...scheme, ...slab };
}
