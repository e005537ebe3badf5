import * as z from 'zod';
import { percentOf } from '../core';

export const schemeTypes = ['percent', 'flat', 'buyXgetY'] as const;
export type SchemeType = (typeof schemeTypes)[number];

const slab = z.object({ minQty: z.int(), value: z.int(), freeQty: z.int() });
export type Slab = z.infer<typeof slab>;

/** A scheme as pricing sees it. A plain scheme has one slab. */
export const offer = z.object({ id: z.string(), name: z.string(), type: z.enum(schemeTypes), slabs: z.array(slab) });
export type Offer = z.infer<typeof offer>;

export interface Benefit {
  schemeId: string;
  discount: number;
  freeQty: number;
}

function benefitOf({ id, type }: Offer, { minQty, value, freeQty }: Slab, qty: number, price: number): Benefit {
  switch (type) {
    case 'percent':
      return { schemeId: id, discount: percentOf(qty * price, value), freeQty: 0 };
    case 'flat':
      return { schemeId: id, discount: Math.min(value, qty * price), freeQty: 0 };
    case 'buyXgetY':
      return { schemeId: id, discount: 0, freeQty: Math.floor(qty / minQty) * freeQty };
  }
}

const worthOf = (benefit: Benefit | undefined, price: number) =>
  benefit ? benefit.discount + benefit.freeQty * price : 0;

/** What a line earns under the best of its offers, which come oldest first so that the older wins a tie. */
export function bestBenefit(
  offers: readonly Offer[],
  qty: number,
  price: number,
  isFunded: (benefit: Benefit) => boolean = () => true,
): Benefit | undefined {
  let best: Benefit | undefined;
  let bestWorth = 0;
  for (const candidate of offers) {
    for (const reached of candidate.slabs.filter(({ minQty }) => qty >= minQty)) {
      const benefit = benefitOf(candidate, reached, qty, price);
      const worth = worthOf(benefit, price);
      if (worth > bestWorth && isFunded(benefit)) [best, bestWorth] = [benefit, worth];
    }
  }
  return best;
}

export interface NextStep {
  /** Pieces to add. */
  more: number;
  /** What they would earn beyond what the line has now. */
  freeQty: number;
  discount: number;
}

/** The nearest larger quantity that a scheme rewards, once the line is at least half way to it. */
export function nextStepOf(offers: readonly Offer[], qty: number, price: number): NextStep | undefined {
  const now = bestBenefit(offers, qty, price);
  const steps = offers.flatMap((candidate) =>
    candidate.slabs.flatMap((slab) => {
      const repeats = candidate.type === 'buyXgetY' ? Math.floor(qty / slab.minQty) : 0;
      const target = (repeats + 1) * slab.minQty;
      if (target <= qty || target > 2 * qty) return [];
      const then = benefitOf(candidate, slab, target, price);
      const without = offers.map((other) => ({ ...other, slabs: other.slabs.filter((rival) => rival !== slab) }));
      const rival = Math.max(worthOf(now, price), worthOf(bestBenefit(without, target, price), price));
      if (worthOf(then, price) <= rival) return [];
      const gain = (part: 'freeQty' | 'discount') => Math.max(0, then[part] - (now?.[part] ?? 0));
      return [{ more: target - qty, freeQty: gain('freeQty'), discount: gain('discount') }];
    }),
  );
  return steps.sort((a, b) => a.more - b.more)[0];
}
