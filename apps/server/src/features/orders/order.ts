import { found, sumBy } from '@dms/domain/core';
import { nextStatus, openStatuses, type OrderMove } from '@dms/domain/orders';
import { amountOf, billFor, piecesOf } from '@dms/domain/pricing';
import type { Command } from '../../platform/commands';
import { prepared, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, announce, findParties, lockTrade, type Locking, type Parties } from '../access';
import { changeOpenOrders } from '../receivables';
import { notifyOfStatus } from './notices';

export type OrderLine = Row<'orderLines'>;

/** An order whose parties are locked, as it stood after locking. */
export interface LockedOrder extends Row<'orders'> {
  lines: OrderLine[];
  parties: Parties;
}

const headOf = prepared((db, { id }: { id: string }) => db.selectFrom('orders').selectAll().where('id', '=', id));

const linesOf = prepared((db, { id }: { id: string }) =>
  db.selectFrom('orderLines').selectAll().where('orderId', '=', id).orderBy('position'),
);

/** The caller must then check its own part in the order. */
export async function lockOrder(tx: Command, id: string, which?: Locking): Promise<LockedOrder> {
  const trade = found((await headOf(tx.db, { id }))[0]);
  await lockTrade(tx, trade, which);
  const [parties, [head], lines] = await Promise.all([
    findParties(tx.db, trade),
    headOf(tx.db, { id }),
    linesOf(tx.db, { id }),
  ]);
  return { ...found(head), lines, parties };
}

export async function lockAsSeller(tx: Command, id: string, which?: Locking): Promise<LockedOrder> {
  const order = await lockOrder(tx, id, which);
  allowOnly(actsAs(tx.caller, order.sellerOrgId));
  return order;
}

export const piecesToSend = (line: OrderLine): number => piecesOf(line) - line.sentPieces;

/** What the unsent rest of a line would be billed, at the order's own tax rate. */
export const unsentPart = (order: LockedOrder, line: OrderLine) =>
  billFor(line, line.sentPieces, piecesToSend(line), line.taxRateBps, order.interState);

/** Adds the order's present status to its timeline, and tells those who watch it. */
export async function recordMove(
  tx: Command,
  order: LockedOrder,
  note?: string,
  { quietly = false } = {},
): Promise<void> {
  const { id, number, status, sellerOrgId, buyerOrgId } = order;
  tx.append('orderMoves', [
    { orderId: id, id: newId(), status, at: tx.now, byUserId: tx.caller.userId, note: note ?? null },
  ]);
  tx.concerns({ id, label: number, sellerOrgId, buyerOrgId });
  announce(tx, 'orders', order.parties);
  if (!quietly) await notifyOfStatus(tx, order);
}

/** Saves an order's state, and keeps the buyer's exposure in step with what is left to invoice. */
export async function saveOrder(tx: Command, order: LockedOrder): Promise<LockedOrder> {
  const { id, status, notesInTransit } = order;
  const isOpen = openStatuses.includes(status);
  const openValue = isOpen ? sumBy(order.lines, (line) => amountOf(unsentPart(order, line))) : 0;
  // The flag is raised under the seller's lock, which a GRN does not hold, so an open order's is left as it is stored.
  const cleared = isOpen ? {} : { shortOfStock: false };
  await tx.db.updateRows('orders', ['id'], [{ id, status, openValue, notesInTransit, ...cleared }]);
  await changeOpenOrders(tx, order, openValue - order.openValue);
  return { ...order, openValue, ...cleared };
}

export async function moveOrder(
  tx: Command,
  order: LockedOrder,
  move: OrderMove,
  note?: string,
  options?: { quietly: boolean },
): Promise<LockedOrder> {
  const moved = await saveOrder(tx, { ...order, status: nextStatus(order.status, move) });
  await recordMove(tx, moved, note, options);
  return moved;
}
