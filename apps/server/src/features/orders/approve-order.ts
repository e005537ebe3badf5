import type { Order } from '@dms/domain/orders';
import type { Command } from '../../platform/commands';
import { reserveStock } from '../stock';
import { lockAsSeller, moveOrder, piecesToSend } from './order';

export async function approveOrder(tx: Command, { id }: { id: string }): Promise<Order> {
  const order = await moveOrder(tx, await lockAsSeller(tx, id), 'approve');
  await reserveStock(
    tx,
    order,
    order.lines.map((line) => ({ productId: line.productId, qty: piecesToSend(line) })),
  );
  return order;
}
