import type { NoteStatus } from '@dms/domain/deliveries';
import { bool, idOf, initially, instant, int, nullable, oneOf, table, text } from '../../platform/database/table';

export const deliveryTables = {
  /** A note has one GRN, which is kept on it. */
  deliveryNotes: table(
    {
      id: text,
      number: text,
      orderId: idOf('orders'),
      invoiceId: text,
      buyerOrgId: text,
      sellerOrgId: text,
      status: oneOf<NoteStatus>(),
      dispatchedAt: instant,
      receivedAt: nullable(instant),
      receivedByUserId: nullable(text),
      receivedOnBehalf: initially<boolean>(false, bool),
    },
    {
      indexes: [
        { on: ['orderId'] },
        // A changed incentive rule counts the month's receipts again, while all trade waits.
        { on: ['receivedAt'], where: '"receivedAt" is not null' },
        { on: ['buyerOrgId', 'id', 'number'] },
        { on: ['sellerOrgId', 'id', 'buyerOrgId', 'number'] },
        { on: ['buyerOrgId', 'status', 'id', 'sellerOrgId'], where: "status != 'Received'" },
      ],
    },
  ),
  deliveryLines: table(
    {
      noteId: text,
      productId: text,
      batchNo: text,
      position: int,
      sentQty: int,
      receivedQty: initially<number>(0, int),
      shortQty: initially<number>(0, int),
      refusedQty: initially<number>(0, int),
      shortageReason: nullable(text),
      photoId: nullable(text),
    },
    { key: ['noteId', 'productId', 'batchNo'], checks: ['"receivedQty" + "shortQty" + "refusedQty" <= "sentQty"'] },
  ),
};
