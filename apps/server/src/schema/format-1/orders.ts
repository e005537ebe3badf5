import type { OrderChannel, OrderKind, OrderStatus } from '@dms/domain/orders';
import type { Offer } from '@dms/domain/pricing';
import { bool, idOf, initially, instant, int, json, nullable, oneOf, table, text } from '../../platform/database/table';

export const orderTables = {
  orders: table(
    {
      id: text,
      number: text,
      kind: oneOf<OrderKind>(),
      status: oneOf<OrderStatus>(),
      buyerOrgId: idOf('orgs'),
      sellerOrgId: idOf('orgs'),
      placedByUserId: text,
      channel: initially<OrderChannel>('app', oneOf<OrderChannel>()),
      interState: bool,
      subtotal: int,
      tax: int,
      total: int,
      /** Its part of the buyer's exposure: what is yet to be invoiced. */
      openValue: int,
      notesInTransit: int,
      /** Pieces, free ones included, that the seller took off when approving. They count against its fill rate. */
      loweredPieces: initially<number>(0, int),
      /** Its reservation was trimmed by a loss of stock. */
      shortOfStock: bool,
      createdAt: instant,
    },
    {
      indexes: [
        { on: ['number'], unique: true },
        { on: ['buyerOrgId', 'id', 'kind', 'createdAt'] },
        { on: ['sellerOrgId', 'id', 'kind', 'buyerOrgId'] },
        { on: ['buyerOrgId', 'status', 'id', 'sellerOrgId'], where: "status != 'Delivered'" },
      ],
      checks: ['"openValue" >= 0', '"notesInTransit" >= 0'],
    },
  ),
  orderLines: table(
    {
      orderId: text,
      productId: text,
      position: int,
      qty: int,
      freeQty: int,
      price: int,
      discount: int,
      taxRateBps: int,
      tax: int,
      schemeId: nullable(text),
      /** The schemes on offer when it was placed, applied again if the seller lowers it. */
      offers: nullable(json<Offer[]>()),
      freePieceCost: int,
      /** What it has taken of its scheme's budget. */
      budgetHeld: initially<number>(0, int),
      /** What the buyer asked for, where the seller lowered it. */
      askedQty: nullable(int),
      sentPieces: int,
    },
    { key: ['orderId', 'productId'], checks: ['qty > 0', '"sentPieces" between 0 and qty + "freeQty"'] },
  ),
  orderMoves: table(
    { orderId: text, id: text, status: oneOf<OrderStatus>(), at: instant, byUserId: text, note: nullable(text) },
    { key: ['orderId', 'id'] },
  ),
};
