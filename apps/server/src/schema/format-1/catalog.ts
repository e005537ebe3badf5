import type { TaxChange } from '@dms/domain/pricing';
import { bool, idOf, initially, int, json, nullable, table, text } from '../../platform/database/table';

export const catalogTables = {
  products: table(
    {
      id: text,
      /** From `nextRevision`, at each change of the product or its tier prices. Caches and devices follow it. */
      revision: text,
      sku: text,
      skuKey: text,
      name: text,
      unit: text,
      basePrice: int,
      /** The rate before all `taxChanges`. */
      taxRateBps: int,
      taxChanges: nullable(json<TaxChange[]>()),
      hsn: nullable(text),
      caseSize: initially<number>(1, int),
      mrp: nullable(int),
      brand: nullable(text),
      category: nullable(text),
      barcode: nullable(text),
      pictureId: nullable(text),
      tracksBatches: initially<boolean>(false, bool),
      active: initially<boolean>(true, bool),
    },
    {
      indexes: [
        { on: ['skuKey'], unique: true },
        { on: ['name', 'id'] },
        { on: ['revision', 'id'] },
        { on: ['barcode'] },
      ],
    },
  ),
  prices: table(
    {
      /** A tier's name, or one buyer's id. */
      audience: text,
      productId: idOf('products'),
      price: int,
    },
    { key: ['audience', 'productId'], indexes: [{ on: ['productId'] }], checks: ['price >= 0'] },
  ),
};
