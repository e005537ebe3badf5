import { percentOf, share, WHOLE_BPS } from '../core';

const withTax = (price: number, taxRateBps: number) => price + percentOf(price, taxRateBps);

/** An MRP includes all taxes, so a price is held against it with its GST. */
export const isAboveMrp = (price: number, taxRateBps: number, mrp: number | null | undefined): boolean =>
  mrp != null && withTax(price, taxRateBps) > mrp;

/** What a shop keeps of the MRP, in basis points. */
export function marginOf({ price, taxRateBps, mrp }: { price: number; taxRateBps: number; mrp: number | null }) {
  if (!mrp || isAboveMrp(price, taxRateBps, mrp)) return undefined;
  return share(mrp - withTax(price, taxRateBps), WHOLE_BPS, mrp);
}
