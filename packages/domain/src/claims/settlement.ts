import { sumBy } from '../core';

/** The part of a claim that was invoiced while the claimant bought from one seller. */
export interface ClaimLeg {
  viaOrgId: string | null;
  amount: number;
}

/**
 * What to credit along each chain. A credit note cannot be negative, so a part below zero (a return of goods sold before
 * the claimant moved, or an earlier month's carry) comes off the others, largest first. The middle tier only passes
 * money on, so it ends even whichever chain bears it.
 */
export function creditsFor(legs: readonly ClaimLeg[]): { viaOrgId: string; amount: number }[] {
  let toRecover = sumBy(legs, ({ amount }) => Math.max(0, -amount));
  return [...legs]
    .sort((a, b) => b.amount - a.amount)
    .flatMap(({ viaOrgId, amount }) => {
      if (viaOrgId === null || amount <= 0) return [];
      const recovered = Math.min(amount, toRecover);
      toRecover -= recovered;
      return amount > recovered ? [{ viaOrgId, amount: amount - recovered }] : [];
    });
}
