import type { Input } from '@dms/domain/core';
import { orderingRefusals, type Order, type OrderChannel, type orderingRoutes } from '@dms/domain/orders';
import { TradeEvent, type Caller, type Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, findBuyer, isInterState, ordersFor, type Parties } from '../access';
import { changeOpenOrders, checkCredit } from '../receivables';
import { budgetTakenBy, drawOnBudgets, lockBudgets } from '../schemes';
import { recordMove, type LockedOrder } from './order';
import { priceBasket } from './quote-order';

export const orderPlaced = new TradeEvent<{ order: LockedOrder; writtenOn?: string }>();

function channelOf(caller: Caller, { buyerOrgId }: Parties, takenAt: OrderChannel = 'phone'): OrderChannel {
  if (caller.role === 'salesRep') return 'rep';
  return actsAs(caller, buyerOrgId) ? 'app' : takenAt;
}

async function requireCredit(tx: Command, parties: Parties, total: number, overrideReason?: string): Promise<void> {
  if (overrideReason) return allowOnly(actsAs(tx.caller, parties.sellerOrgId) && !tx.caller.staff);
  const { exceededBy, heldForOverdue } = await checkCredit(tx, parties, total);
  if (exceededBy > 0) throw orderingRefusals.creditExceeded(exceededBy).with({ exceededBy });
  if (heldForOverdue) throw orderingRefusals.heldForOverdue();
}

export async function placeOrder(tx: Command, input: Input<typeof orderingRoutes.place>): Promise<Order> {
  const { buyerOrgId = tx.caller.orgId, expectedTotal, overrideReason } = input;
  // Placing moves no stock, so a seller's many buyers never wait for each other.
  await tx.db.lock('orgs', [buyerOrgId]);
  const parties = await findBuyer(tx, buyerOrgId);
  allowOnly(ordersFor(tx.caller, parties));
  if (parties.buyer.kycStatus !== 'Approved') throw orderingRefusals.buyerNotApproved(parties.buyer.name);

  const {
    lines: priced,
    subtotal,
    tax,
    total,
    budgets,
  } = await priceBasket(tx, parties, input.lines, (ids) => lockBudgets(tx, ids));
  const missing = priced.find(({ available }) => available === 0);
  if (missing) throw orderingRefusals.outOfStock(missing.name).with({ productId: missing.productId });
  if (expectedTotal !== undefined && expectedTotal !== total)
    throw orderingRefusals.totalChanged(total).with({ total });
  await requireCredit(tx, parties, total, overrideReason);

  const head: Row<'orders'> = {
    id: newId(),
    number: `ORD-${await tx.db.nextSerial()}`,
    kind: parties.buyer.type === 'retailer' ? 'secondary' : 'primary',
    status: 'Placed',
    buyerOrgId,
    sellerOrgId: parties.sellerOrgId,
    placedByUserId: tx.caller.userId,
    channel: channelOf(tx.caller, parties, input.takenAt),
    interState: isInterState(parties),
    subtotal,
    tax,
    total,
    openValue: total,
    notesInTransit: 0,
    loweredPieces: 0,
    shortOfStock: false,
    createdAt: tx.now,
  };
  const lines = priced.map((line, position) => ({
    orderId: head.id,
    productId: line.productId,
    position,
    qty: line.qty,
    freeQty: line.freeQty,
    price: line.price,
    discount: line.discount,
    taxRateBps: line.taxRateBps,
    tax: line.tax,
    schemeId: line.schemeId,
    offers: line.offers.length > 0 ? [...line.offers] : null,
    freePieceCost: line.freePieceCost,
    budgetHeld: budgetTakenBy(line, budgets),
    askedQty: null,
    sentPieces: 0,
  }));
  tx.append('orders', [head]);
  tx.append('orderLines', lines);
  await changeOpenOrders(tx, parties, total);
  await drawOnBudgets(tx, lines);

  const order = { ...head, lines, parties };
  await recordMove(tx, order, overrideReason);
  await orderPlaced.emit(tx, { order, writtenOn: input.writtenOn });
  return order;
}
