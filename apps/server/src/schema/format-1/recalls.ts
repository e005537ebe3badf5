import { idOf, instant, int, table, text } from '../../platform/database/table';

export const recallTables = {
  recalls: table(
    {
      id: text,
      productId: idOf('products'),
      batchNo: text,
      reason: text,
      /** The pieces that were with partners or on the road. */
      outAtStart: int,
      at: instant,
      byUserId: text,
    },
    { indexes: [{ on: ['productId', 'batchNo'], unique: true }] },
  ),
  /** Those who were told, and so may open the recall. */
  recallParties: table({ orgId: text, recallId: text }, { key: ['orgId', 'recallId'] }),
};
