import { isAboveMrp, productRefusals, skuKeyOf } from '@dms/domain/catalog';
import { importNotes, nameKeyOf, rowProblems, tidy, type ValuesOf } from '@dms/domain/imports';
import { taxRateOn } from '@dms/domain/pricing';
import { newId } from '../../../platform/ids';
import { highestRateFrom, currentRange, type ProductRow } from '../../catalog';
import type { Entry, Planner, Review } from '../review';
import { groupBy } from '../../receivables';
import { reviseRange, skuKeyIn } from './range';

const editable = [
  'name',
  'unit',
  'basePrice',
  'taxChanges',
  'hsn',
  'caseSize',
  'mrp',
  'brand',
  'category',
  'barcode',
  'tracksBatches',
  'active',
] as const;

const blank = (sku: string, taxRateBps: number): ProductRow => ({
  id: newId(),
  revision: '',
  sku,
  skuKey: skuKeyOf(sku),
  name: '',
  unit: '',
  basePrice: 0,
  taxRateBps,
  taxChanges: null,
  hsn: null,
  caseSize: 1,
  mrp: null,
  brand: null,
  category: null,
  barcode: null,
  pictureId: null,
  tracksBatches: false,
  active: true,
});

/** A blank cell leaves its field alone. A new tax rate starts today, so that earlier invoices keep theirs. */
function withValues(product: ProductRow, values: ValuesOf<'products'>, today: string): ProductRow {
  const after = { ...product, basePrice: values.price ?? product.basePrice };
  for (const field of ['name', 'unit', 'hsn', 'brand', 'category', 'barcode'] as const) {
    const value = values[field];
    if (value !== undefined && value !== tidy(product[field] ?? '')) after[field] = value;
  }
  after.caseSize = values.caseSize ?? product.caseSize;
  after.tracksBatches = values.tracksBatches ?? product.tracksBatches;
  after.active = values.active ?? product.active;
  // Accounting packages write 0 where there is no MRP.
  if (values.mrp !== undefined && values.mrp !== product.mrp) after.mrp = values.mrp || null;
  if (values.taxRate !== undefined && values.taxRate !== taxRateOn(today, product)) {
    const others = (product.taxChanges ?? []).filter(({ from }) => from !== today);
    after.taxChanges = [...others, { from: today, rateBps: values.taxRate }].sort((a, b) =>
      a.from.localeCompare(b.from),
    );
  }
  return after;
}

/** Gives each row without a code one: that of the product with its name, the second such row the second's, else a new one. */
function skuMaker(all: readonly ProductRow[], taken: ReadonlyMap<string, unknown>) {
  const byName = groupBy(
    [...all].sort((a, b) => (a.id < b.id ? -1 : 1)),
    ({ name }) => nameKeyOf(name),
  );
  const seen = new Map<string, number>();
  let [serial, repeats] = [0, 0];
  function skuFor(name: string): string {
    const key = nameKeyOf(name);
    const earlier = seen.get(key) ?? 0;
    seen.set(key, earlier + 1);
    if (earlier > 0) repeats++;
    let sku = byName.get(key)?.[earlier]?.sku;
    while (!sku) {
      const next = `P${String(++serial).padStart(5, '0')}`;
      if (!taken.has(next)) sku = next;
    }
    return sku;
  }
  return { skuFor, repeats: () => repeats };
}

function hasAllItNeeds(review: Review<'products'>, entry: Entry<'products'>, isNew: boolean): boolean {
  const essentials = (['name', 'unit', 'price', 'taxRate'] as const).filter((field) => isNew || review.has(field));
  return review.need(entry, 'sku', ...essentials);
}

export const planProducts: Planner<'products'> = async ({ db, today }, review) => {
  const { all, revision: planned } = await currentRange(db);
  const bySku = new Map<string, ProductRow>(all.map((product) => [skuKeyIn(product.sku), product]));
  const byBarcode = new Map(all.flatMap((product) => (product.barcode ? [[product.barcode, product] as const] : [])));
  const listed = await db
    .selectFrom('prices')
    .select(['productId', db.fn.max('price').as('price')])
    .groupBy('productId')
    .execute();
  const dearest = new Map(listed.map(({ productId, price }) => [productId, price]));
  const made = review.choices.makeSkus && !review.has('sku') ? skuMaker(all, bySku) : undefined;
  const created: ProductRow[] = [];
  const changed: ProductRow[] = [];

  for await (const entry of review.entries()) {
    const { values } = entry;
    if (made && !review.need(entry, 'name')) continue;
    if (made && values.name) values.sku = made.skuFor(values.name);
    const { sku = '', taxRate = 0, barcode } = values;
    const before = bySku.get(skuKeyIn(sku));
    if (!hasAllItNeeds(review, entry, !before) || !review.isFirstWith(entry, 'sku', skuKeyIn(sku))) continue;
    if (barcode && !review.isFirstWith(entry, 'barcode', barcode)) continue;

    const after = withValues(before ?? blank(sku, taxRate), values, today);
    const holder = barcode && byBarcode.get(barcode);
    const exceedsMrp = (price: number) => isAboveMrp(price, highestRateFrom(today, after), after.mrp);
    if (before && editable.every((field) => after[field] === before[field])) review.settle(entry, 'unchanged');
    else if (holder && holder.id !== after.id)
      review.refuse(entry, 'barcode', productRefusals.barcodeTaken(holder.name).sentence);
    else if (after.mrp && exceedsMrp(after.basePrice))
      review.refuse(entry, 'price', productRefusals.aboveMrp(after.mrp).sentence);
    else if (after.mrp && exceedsMrp(dearest.get(after.id) ?? 0))
      review.refuse(entry, 'mrp', rowProblems.listedAboveMrp);
    else {
      (before ? changed : created).push(after);
      review.settle(entry, before ? 'changed' : 'created');
    }
  }
  if (made?.repeats()) review.notes.add(importNotes.namesRepeat(made.repeats()));

  const changes = changed.map((product) => ({
    id: product.id,
    revision: '',
    ...Object.fromEntries(editable.map((field) => [field, product[field]])),
  }));
  return {
    async apply(tx) {
      const revision = await reviseRange(tx, { revision: planned });
      for (const product of [...created, ...changes]) product.revision = revision;
      await tx.db.insertRows('products', created);
      await tx.db.updateRows('products', ['id'], changes);
    },
  };
};
