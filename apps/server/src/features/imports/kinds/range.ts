import { skuKeyOf } from '@dms/domain/catalog';
import { importRefusals, nameKeyOf, rowProblems, tidy } from '@dms/domain/imports';
import type { Command } from '../../../platform/commands';
import { nextRevision, type Range } from '../../catalog';
import type { Entry, Review } from '../review';
import { groupBy } from '../../receivables';

export const skuKeyIn = (sku: string): string => skuKeyOf(tidy(sku));

/** Takes the products' lock, and refuses if any has changed since the plan read them. Gives the next revision. */
export async function reviseRange(tx: Command, planned: Pick<Range, 'revision'>): Promise<string> {
  const revision = await nextRevision(tx.db);
  const newer = tx.db.selectFrom('products').select('id').where('revision', '>', planned.revision).limit(1);
  if (await newer.executeTakeFirst()) throw importRefusals.changedMeanwhile();
  tx.changed('products', ['everyone']);
  return revision;
}

type NamesProducts = 'prices' | 'stock' | 'order';

/** Finds a row's product by its SKU or, where it has none, by its barcode or name. */
export function productFinder({ all }: Range, review: Review<NamesProducts>) {
  const ways = [
    { field: 'sku', keyOf: skuKeyIn },
    { field: 'barcode', keyOf: tidy },
    { field: 'name', keyOf: nameKeyOf },
  ] as const;
  const indexes = ways
    .filter(({ field }) => review.has(field))
    .map(({ field, keyOf }) => ({ field, keyOf, products: groupBy(all, (product) => keyOf(product[field] ?? '')) }));

  return (entry: Entry<NamesProducts>) => {
    for (const { field, keyOf, products } of indexes) {
      const text = entry.values[field];
      if (text === undefined) continue;
      const [product, another] = products.get(keyOf(text)) ?? [];
      if (!product) return review.refuse(entry, field, rowProblems.unknown(text));
      return another ? review.refuse(entry, field, rowProblems.severalProducts(text)) : { product, field };
    }
    review.need(entry, indexes[0]?.field ?? 'sku');
    return undefined;
  };
}
