import type { LedgerReason, LedgerType, StockLevel } from '@dms/domain/stock';
import { bool, date, initially, instant, int, nullable, oneOf, table, text } from '../../platform/database/table';

const named = `"batchNo" != ''`;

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
      /** The earliest expiry on hand, so that nothing looks at batches before that day has passed. */
      nextExpiry: nullable(date),
    },
    {
      key: ['orgId', 'productId'],
      indexes: [{ on: ['nextExpiry'], where: '"nextExpiry" is not null' }],
      checks: ['reserved between 0 and "onHand"', 'unsaleable >= 0'],
    },
  ),
  /** A named batch, which is the same at every tier. */
  batches: table(
    { productId: text, batchNo: text, expiry: nullable(date), mrp: nullable(int), recalledAt: nullable(instant) },
    { key: ['productId', 'batchNo'], indexes: [{ on: ['batchNo', 'productId'] }, { on: ['expiry'] }] },
  ),
  stockBatches: table(
    {
      orgId: text,
      productId: text,
      batchNo: text,
      onHand: int,
      unsaleable: int,
      /** Its holder has been told that it is near its expiry. */
      warned: initially<boolean>(false, bool),
    },
    {
      key: ['orgId', 'productId', 'batchNo'],
      indexes: [{ on: ['productId', 'batchNo'], where: named }],
      checks: ['"onHand" >= 0', 'unsaleable >= 0'],
    },
  ),
  /** How many of a seller's products were about to run out, when a large network was last counted. */
  runningOut: table({ sellerId: text, count: int }, { key: ['sellerId'] }),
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
      reason: nullable(oneOf<LedgerReason>()),
      refId: text,
      at: instant,
      byUserId: text,
    },
    { indexes: [{ on: ['orgId', 'productId', 'id'] }, { on: ['productId', 'batchNo'], where: named }] },
  ),
};
