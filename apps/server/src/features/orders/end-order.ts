import type { Order, OrderMove } from '@dms/domain/orders';
import type { Command } from '../../platform/commands';
import { actsAs, allowOnly, ordersFor } from '../access';
import { drawOnBudgets } from '../schemes';
import { releaseStock } from '../stock';
import { deliverIfComplete } from './fulfilment';
import { lockAsSeller, lockOrder, moveOrder, unsentPart, type LockedOrder } from './order';

interface Ending {
  id: string;
  reason: string;
}

async function freeBudgets(tx: Command, order: LockedOrder): Promise<void> {
  const holders = order.lines
    .filter(({ budgetHeld }) => budgetHeld > 0)
    .map((line) => ({ line, freed: unsentPart(order, line).schemeCost }));
  await drawOnBudgets(
    tx,
    holders.map(({ line, freed }) => ({ schemeId: line.schemeId, budgetHeld: -freed })),
  );
  await tx.db.updateRows(
    'orderLines',
    ['orderId', 'productId'],
    holders.map(({ line, freed }) => ({
      orderId: order.id,
      productId: line.productId,
      budgetHeld: line.budgetHeld - freed,
    })),
  );
}

/** Frees the stock, credit and scheme budget of all that has not been sent. */
async function endOrder(tx: Command, order: LockedOrder, move: OrderMove, reason: string): Promise<LockedOrder> {
  const ended = await moveOrder(tx, order, move, reason);
  await releaseStock(tx, order);
  await freeBudgets(tx, order);
  return ended;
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
  return deliverIfComplete(tx, await endOrder(tx, await lockAsSeller(tx, id), 'close', reason));
}
