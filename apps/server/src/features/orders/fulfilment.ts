import type { ProductQty } from '@dms/domain/core';
import { canMove, nextStatus, orderRefusals } from '@dms/domain/orders';
import type { Command } from '../../platform/commands';
import { prepared } from '../../platform/database';
import { announce } from '../access';
import { freeBudgets } from './free-budgets';
import { moveOrder, piecesToSend, saveOrder, type LockedOrder, type OrderLine } from './order';

// Deliveries send their own notices, which open the note instead of the order.
const quietly = { quietly: true };

/** Counts merged lines as sent. Gives each one's order line as it stood before. */
export async function recordDispatch(
  tx: Command,
  order: LockedOrder,
  sent: ProductQty[],
): Promise<{ line: OrderLine; pieces: number }[]> {
  nextStatus(order.status, 'dispatchPart');
  const lines = new Map(order.lines.map((line) => [line.productId, line]));
  const before = sent.map(({ productId, qty: pieces }, index) => {
    const line = lines.get(productId);
    if (!line) throw orderRefusals.notOnOrder().at(`lines.${index}.productId`);
    if (pieces > piecesToSend(line)) throw orderRefusals.moreThanOrdered(piecesToSend(line)).at(`lines.${index}.qty`);
    lines.set(productId, { ...line, sentPieces: line.sentPieces + pieces });
    return { line, pieces };
  });
  await tx.db.updateRows(
    'orderLines',
    ['orderId', 'productId'],
    before.map(({ line, pieces }) => ({
      orderId: order.id,
      productId: line.productId,
      sentPieces: line.sentPieces + pieces,
    })),
  );
  const after = { ...order, lines: [...lines.values()], notesInTransit: order.notesInTransit + 1 };
  await moveOrder(tx, after, after.lines.some(piecesToSend) ? 'dispatchPart' : 'dispatchRest', undefined, quietly);
  return before;
}

const isComplete = (order: LockedOrder) => order.notesInTransit === 0 && canMove(order.status, 'deliver');

const aNoteThatArrived = prepared((db, { id }: { id: string }) =>
  db.selectFrom('deliveryNotes').select('id').where('orderId', '=', id).where('status', '!=', 'TakenBack').limit(1),
);

/** An order of which every note was taken back delivered nothing, and ends as cancelled. */
export async function finishIfComplete(tx: Command, order: LockedOrder): Promise<LockedOrder> {
  if (!isComplete(order)) return order;
  const [arrived] = await aNoteThatArrived(tx.db, order);
  const finished = await moveOrder(tx, order, arrived ? 'deliver' : 'takeAllBack', undefined, quietly);
  return arrived ? finished : freeBudgets(tx, finished, (line) => line.budgetHeld);
}

/** One of the order's notes has arrived. */
export async function recordArrival(tx: Command, order: LockedOrder): Promise<void> {
  const after = { ...order, notesInTransit: order.notesInTransit - 1 };
  await (isComplete(after) ? finishIfComplete(tx, after) : saveOrder(tx, after));
  announce(tx, 'orders', order.parties);
}
