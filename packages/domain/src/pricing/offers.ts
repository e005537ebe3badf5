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
      const worth = benefit.discount + benefit.freeQty * price;
      if (worth > bestWorth && isFunded(benefit)) [best, bestWorth] = [benefit, worth];
    }
  }
  return best;
}
