import type { DisputeStatus } from '@dms/domain/disputes';
import type { ReturnCondition, ReturnStatus } from '@dms/domain/returns';
import { date, idOf, instant, int, json, nullable, oneOf, table, text } from '../../platform/database/table';

const trade = { sellerOrgId: text, buyerOrgId: text };

export const returnTables = {
  returns: table(
    {
      id: text,
      number: text,
      status: oneOf<ReturnStatus>(),
      ...trade,
      /** Null for goods billed before the move to this product. */
      invoiceId: nullable(idOf('invoices')),
      billNumber: text,
      billDate: date,
      reason: text,
      amount: int,
      answer: nullable(text),
      creditNoteId: nullable(idOf('creditNotes')),
      at: instant,
    },
    { indexes: [{ on: ['sellerOrgId', 'status', 'id'] }, { on: ['buyerOrgId', 'id'] }, { on: ['invoiceId'] }] },
  ),
  returnLines: table(
    {
      returnId: text,
      position: int,
      productId: text,
      batchNo: text,
      qty: int,
      condition: oneOf<ReturnCondition>(),
      price: nullable(int),
    },
    { key: ['returnId', 'position'], checks: ['qty > 0'] },
  ),
  disputes: table(
    {
      id: text,
      status: oneOf<DisputeStatus>(),
      noteId: idOf('deliveryNotes'),
      ...trade,
      contested: json<{ productId: string; batchNo: string; qty: number }[]>(),
      amount: int,
      grounds: text,
      openedAt: instant,
      decision: nullable(text),
      decidedAt: nullable(instant),
      debitNoteId: nullable(idOf('invoices')),
    },
    {
      indexes: [
        { on: ['noteId'], unique: true },
        { on: ['status', 'id'] },
        { on: ['sellerOrgId', 'id'] },
        { on: ['buyerOrgId', 'id'] },
      ],
    },
  ),
};
