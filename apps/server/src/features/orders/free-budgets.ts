import type { Command } from '../../platform/commands';
import { drawOnBudgets } from '../schemes';
import type { LockedOrder, OrderLine } from './order';

/** Gives back to their schemes so much of what each line holds. */
export async function freeBudgets(tx: Command, order: LockedOrder, amountOf: (line: OrderLine) => number) {
  const freed = (line: OrderLine) => (line.budgetHeld > 0 ? amountOf(line) : 0);
  const holders = order.lines.filter(freed);
  await drawOnBudgets(
    tx,
    holders.map((line) => ({ schemeId: line.schemeId, budgetHeld: -freed(line) })),
  );
  await tx.db.updateRows(
    'orderLines',
    ['orderId', 'productId'],
    holders.map((line) => ({
      orderId: order.id,
      productId: line.productId,
      budgetHeld: line.budgetHeld - freed(line),
    })),
  );
  return { ...order, lines: order.lines.map((line) => ({ ...line, budgetHeld: line.budgetHeld - freed(line) })) };
}
