import type { Order, OrderMove } from '@dms/domain/orders';
import type { Command } from '../../platform/commands';
import { actsAs, allowOnly, ordersFor } from '../access';
import { releaseStock } from '../stock';
import { freeBudgets } from './free-budgets';
import { finishIfComplete } from './fulfilment';
import { lockAsSeller, lockOrder, moveOrder, unsentPart, type LockedOrder } from './order';

interface Ending {
  id: string;
  reason: string;
}

/** Frees the stock, credit and scheme budget of all that has not been sent. */
async function endOrder(tx: Command, order: LockedOrder, move: OrderMove, reason: string): Promise<LockedOrder> {
  const ended = await moveOrder(tx, order, move, reason);
  await releaseStock(tx, order);
  return freeBudgets(tx, ended, (line) => unsentPart(order, line).schemeCost);
}

export async function rejectOrder(tx: Command, { id, reason }: Ending): Promise<Order> {
  return endOrder(tx, await lockAsSeller(tx, id), 'reject', reason);
}

export async function cancelOrder(tx: Command, { id, reason }: Ending): Promise<Order> {
  const order = await lockOrder(tx, id);
  allowOnly(ordersFor(tx.caller, order.parties));
  return endOrder(tx, order, actsAs(tx.caller, order.sellerOrgId) ? 'cancelAsSeller' : 'cancelAsBuyer', reason);
}

export async function closeOrder(tx: Command, { id, reason }: Ending): Promise<Order> {
  return finishIfComplete(tx, await endOrder(tx, await lockAsSeller(tx, id), 'close', reason));
}
