import { formatCount, limits, phrase, refusals, sumBy } from '../core';
import { bestBenefit, type Offer } from './offers';
import { taxesOn, taxOf } from './tax';

export const pricingRefusals = refusals(400, {
  tooManyPieces: () =>
    phrase(
      `The limit is ${formatCount(limits.piecesPerLine)} pieces a line`,
      `एक पंक्ति की सीमा ${formatCount(limits.piecesPerLine)} नग है`,
    ),
  documentTooLarge: () => phrase('The limit is ₹100 crore a document', 'एक दस्तावेज़ की सीमा ₹100 करोड़ है'),
});

export interface LineToPrice {
  qty: number;
  price: number;
  taxRateBps: number;
  offers: readonly Offer[];
  /** What a free piece costs the seller. Only the server knows it. */
  freePieceCost?: number;
}

export interface LinePrice {
  schemeId: string | null;
  freeQty: number;
  discount: number;
  /** After the discount, before tax. */
  amount: number;
  tax: number;
}

export interface Totals {
  subtotal: number;
  tax: number;
  total: number;
}

/** What a scheme costs its seller: the discount, and free pieces at the seller's own buying price. */
export const schemeCostOf = (given: { discount: number; freeQty: number }, freePieceCost = 0): number =>
  given.discount + given.freeQty * freePieceCost;

function priceLine(line: LineToPrice, interState: boolean, budgets: Map<string, number>): LinePrice {
  const { qty, price, taxRateBps, offers, freePieceCost } = line;
  if (qty > limits.piecesPerLine) throw pricingRefusals.tooManyPieces();
  if (qty * price > limits.documentPaise) throw pricingRefusals.documentTooLarge();

  const left = (schemeId: string) => budgets.get(schemeId) ?? Infinity;
  const benefit = bestBenefit(
    offers,
    qty,
    price,
    (offered) => schemeCostOf(offered, freePieceCost) <= left(offered.schemeId),
  );
  if (benefit) budgets.set(benefit.schemeId, left(benefit.schemeId) - schemeCostOf(benefit, freePieceCost));

  const { schemeId = null, discount = 0, freeQty = 0 } = benefit ?? {};
  if (freeQty > limits.piecesPerLine) throw pricingRefusals.tooManyPieces();
  if (freeQty * Math.max(price, freePieceCost ?? 0) > limits.documentPaise) throw pricingRefusals.documentTooLarge();
  const amount = qty * price - discount;
  return { schemeId, freeQty, discount, amount, tax: taxOf(taxesOn(amount, taxRateBps, interState)) };
}

/**
 * Prices merged lines, for the cart and for the server alike. `budgetsLeft` holds the schemes that have a budget; one
 * that cannot fund a line yields to the next best.
 */
export function priceOrder<Line extends LineToPrice>(
  given: readonly Line[],
  interState: boolean,
  budgetsLeft?: ReadonlyMap<string, number>,
): Totals & { lines: (Line & LinePrice)[] } {
  const budgets = new Map(budgetsLeft);
  const lines = given.map((line) => Object.assign({}, line, priceLine(line, interState, budgets)));
  const subtotal = sumBy(lines, (line) => line.amount);
  const tax = sumBy(lines, (line) => line.tax);
  if (subtotal + tax > limits.documentPaise) throw pricingRefusals.documentTooLarge();
  return { lines, subtotal, tax, total: subtotal + tax };
}
