import { availableOf } from '@dms/domain/stock';
import { TradeEvent, type Command } from '../../platform/commands';
import { anyOf, type Row } from '../../platform/database';

export const reservationsTrimmed = new TradeEvent<{ sellerOrgId: string; orderIds: string[] }>();

/** A real loss always posts. Where it leaves less than is reserved, the newest reservations give way. */
export async function trimReservations(tx: Command, orgId: string, overReserved: Row<'stockItems'>[]): Promise<void> {
  if (overReserved.length === 0) return;
  const items = new Map(overReserved.map((item) => [item.productId, item]));
  const newestFirst = await tx.db
    .selectFrom('reservations')
    .selectAll()
    .where('orgId', '=', orgId)
    .where(anyOf('productId', [...items.keys()]))
    .orderBy('madeId', 'desc')
    .execute();

  const orderIds = new Set<string>();
  for (const { orderId, productId, pieces } of newestFirst) {
    const item = items.get(productId);
    if (!item || availableOf(item) >= 0) continue;
    const cut = Math.min(pieces, -availableOf(item));
    item.reserved -= cut;
    orderIds.add(orderId);
    if (cut < pieces)
      await tx.db.updateRows('reservations', ['orderId', 'productId'], [{ orderId, productId, pieces: pieces - cut }]);
    else
      await tx.db
        .deleteFrom('reservations')
        .where('orderId', '=', orderId)
        .where('productId', '=', productId)
        .execute();
  }
  await reservationsTrimmed.emit(tx, { sellerOrgId: orgId, orderIds: [...orderIds] });
}
