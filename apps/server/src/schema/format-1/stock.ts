import type { AdjustmentReason, LedgerType, StockLevel } from '@dms/domain/stock';
import { date, instant, int, nullable, oneOf, table, text } from '../../platform/database/table';

export const stockTables = {
  stockItems: table(
    {
      orgId: text,
      productId: text,
      onHand: int,
      reserved: int,
      unsaleable: int,
      reorderLevel: int,
      level: oneOf<StockLevel>(),
    },
    { key: ['orgId', 'productId'], checks: ['reserved between 0 and "onHand"', 'unsaleable >= 0'] },
  ),
  /** A named batch, which is the same at every tier. */
  batches: table(
    { productId: text, batchNo: text, expiry: nullable(date), mrp: nullable(int), recalledAt: nullable(instant) },
    { key: ['productId', 'batchNo'] },
  ),
  stockBatches: table(
    { orgId: text, productId: text, batchNo: text, onHand: int, unsaleable: int },
    { key: ['orgId', 'productId', 'batchNo'], checks: ['"onHand" >= 0', 'unsaleable >= 0'] },
  ),
  reservations: table(
    { orderId: text, productId: text, orgId: text, pieces: int, /** Sorts by when it was made. */ madeId: text },
    { key: ['orderId', 'productId'], indexes: [{ on: ['orgId'] }], checks: ['pieces > 0'] },
  ),
  stockEntries: table(
    {
      id: text,
      orgId: text,
      productId: text,
      batchNo: text,
      /** The change of on hand. */
      qty: int,
      unsaleableQty: int,
      type: oneOf<LedgerType>(),
      reason: nullable(oneOf<AdjustmentReason>()),
      refId: text,
      at: instant,
      byUserId: text,
    },
    { indexes: [{ on: ['orgId', 'productId', 'id'] }] },
  ),
};
