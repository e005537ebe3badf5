import { percentOf, share, WHOLE_BPS } from '../core';

export interface Taxes {
  cgst: number;
  sgst: number;
  igst: number;
}

/** Each component is rounded by itself, as on an e-invoice. */
export function taxesOn(amount: number, rateBps: number, interState: boolean): Taxes {
  if (interState) return { cgst: 0, sgst: 0, igst: percentOf(amount, rateBps) };
  const half = share(amount, rateBps, 2 * WHOLE_BPS);
  return { cgst: half, sgst: half, igst: 0 };
}

export const taxOf = ({ cgst, sgst, igst }: Taxes): number => cgst + sgst + igst;

export interface TaxChange {
  from: string;
  rateBps: number;
}

/** The rate in force on a date. `taxChanges` are oldest first, and `taxRateBps` holds before them all. */
export function taxRateOn(
  date: string,
  product: { taxRateBps: number; taxChanges: readonly TaxChange[] | null },
): number {
  let rateBps = product.taxRateBps;
  for (const change of product.taxChanges ?? []) if (change.from <= date) rateBps = change.rateBps;
  return rateBps;
}
