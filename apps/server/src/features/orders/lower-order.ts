import { formatRupees, mergeLines, phrase, sumBy, type ProductQty } from '@dms/domain/core';
import { orderingRefusals, orderRefusals } from '@dms/domain/orders';
import { piecesOf, priceOrder } from '@dms/domain/pricing';
import type { Command } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { findProducts } from '../catalog';
import { notify } from '../notifications';
import { checkCredit } from '../receivables';
import { budgetTakenBy, drawOnBudgets, lockBudgets } from '../schemes';
import type { LockedOrder, OrderLine } from './order';

const MAX_CHANGES_NAMED = 10;

interface Lowering {
  line: OrderLine;
  qty: number;
}

function loweringsOf(order: LockedOrder, wanted: ProductQty[]): Lowering[] {
  const lines = new Map(order.lines.map((line) => [line.productId, line]));
  return mergeLines(wanted).flatMap(({ productId, qty }, index) => {
    const line = lines.get(productId);
    if (!line) throw orderRefusals.notOnOrder().at(`lines.${index}.productId`);
    if (qty > line.qty) throw orderRefusals.moreThanAsked(line.qty).at(`lines.${index}.qty`);
    return qty < line.qty ? [{ line, qty }] : [];
  });
}

/** Applies the order's own prices and schemes again. Each line first gives back what it held of a budget. */
async function reprice(tx: Command, order: LockedOrder, lowerings: Lowering[]): Promise<OrderLine[]> {
  const offered = lowerings.flatMap(({ line }) => line.offers?.map(({ id }) => id) ?? []);
  const budgets = await lockBudgets(tx, [...new Set(offered)]);
  const returned = lowerings.map(({ line }) => ({ schemeId: line.schemeId, budgetHeld: -line.budgetHeld }));
  for (const { schemeId, budgetHeld } of returned)
    if (schemeId && budgets.has(schemeId)) budgets.set(schemeId, (budgets.get(schemeId) ?? 0) - budgetHeld);

  const kept = lowerings.filter(({ qty }) => qty > 0);
  const toPrice = kept.map(({ line, qty }) => ({ ...line, qty, offers: line.offers ?? [], before: line }));
  const lines = priceOrder(toPrice, order.interState, budgets).lines.map((priced) => {
    const { before, qty, freeQty, discount, tax, schemeId } = priced;
    return {
      ...before,
      qty,
      freeQty,
      discount,
      tax,
      schemeId,
      askedQty: before.qty,
      budgetHeld: budgetTakenBy(priced, budgets),
    };
  });
  await drawOnBudgets(tx, [...returned, ...lines]);
  return lines;
}

async function describe(tx: Command, lowerings: Lowering[]): Promise<string> {
  const named = lowerings.slice(0, MAX_CHANGES_NAMED);
  const productOf = await findProducts(
    tx.db,
    named.map(({ line }) => line.productId),
  );
  const changes = named.map(({ line, qty }) => `${productOf(line.productId).name} ${line.qty} → ${qty}`);
  return changes.join(', ') + (lowerings.length > named.length ? `, +${lowerings.length - named.length}` : '');
}

/** Lowers a placed order's quantities and tells its buyer. The move that follows brings the exposure into step. */
export async function lowerOrder(
  tx: Command,
  order: LockedOrder,
  wanted: ProductQty[],
): Promise<{ order: LockedOrder; note?: string }> {
  const lowerings = loweringsOf(order, wanted);
  if (lowerings.length === 0) return { order };
  const dropped = new Set(lowerings.filter(({ qty }) => qty === 0).map(({ line }) => line.productId));
  if (dropped.size === order.lines.length) throw orderRefusals.nothingLeft();

  const repriced = new Map((await reprice(tx, order, lowerings)).map((line) => [line.productId, line]));
  const lines = order.lines
    .filter(({ productId }) => !dropped.has(productId))
    .map((line) => repriced.get(line.productId) ?? line);
  const subtotal = sumBy(lines, (line) => line.qty * line.price - line.discount);
  const tax = sumBy(lines, (line) => line.tax);
  const total = subtotal + tax;
  // Fewer pieces cost more when they miss a scheme's minimum.
  const { exceededBy } = await checkCredit(tx, order.parties, total - order.total);
  if (total > order.total && exceededBy > 0) throw orderingRefusals.creditExceeded(exceededBy);

  const { id, number } = order;
  await tx.db
    .deleteFrom('orderLines')
    .where('orderId', '=', id)
    .where(anyOf('productId', [...dropped]))
    .execute();
  await tx.db.updateRows('orderLines', ['orderId', 'productId'], [...repriced.values()]);
  const loweredPieces = Math.max(0, sumBy(order.lines, piecesOf) - sumBy(lines, piecesOf));
  await tx.db.updateRows('orders', ['id'], [{ id, subtotal, tax, total, loweredPieces }]);
  const note = await describe(tx, lowerings);
  await notify(tx, order.buyerOrgId, {
    kind: 'order',
    refId: id,
    title: phrase('Quantities lowered', 'मात्रा घटाई गई'),
    body: phrase(
      `Order ${number} is now ${formatRupees(total)}: ${note}`,
      `ऑर्डर ${number} अब ${formatRupees(total)} का है: ${note}`,
    ),
  });
  return { order: { ...order, lines, subtotal, tax, total, loweredPieces }, note };
}
