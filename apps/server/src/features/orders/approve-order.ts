import type { Input } from '@dms/domain/core';
import { nextStatus, type orderRoutes } from '@dms/domain/orders';
import type { Command } from '../../platform/commands';
import { reserveStock } from '../stock';
import { lowerOrder } from './lower-order';
import { lockAsSeller, moveOrder, piecesToSend, type LockedOrder } from './order';

export async function approveOrder(
  tx: Command,
  { id, lines }: Input<typeof orderRoutes.approve>,
): Promise<LockedOrder> {
  const placed = await lockAsSeller(tx, id, 'sharingSeller');
  nextStatus(placed.status, 'approve');
  const { order: agreed, note } = lines ? await lowerOrder(tx, placed, lines) : { order: placed };
  const order = await moveOrder(tx, agreed, 'approve', note);
  await reserveStock(
    tx,
    order,
    order.lines.map((line) => ({ productId: line.productId, qty: piecesToSend(line) })),
  );
  return order;
}
