import { formatPercent, formatRupees, percentOf, phrase, type Phrase } from '../core';

export const rewardKinds = ['percent', 'fixed'] as const;

export interface IncentiveSlab {
  /** The month's purchases at which it is reached. */
  from: number;
  kind: (typeof rewardKinds)[number];
  /** Basis points for `percent`, paise for `fixed`. */
  value: number;
}

// Slabs are kept in rising order.

export const slabReached = (slabs: readonly IncentiveSlab[], purchases: number): IncentiveSlab | undefined =>
  purchases > 0 ? slabs.filter(({ from }) => from <= purchases).pop() : undefined;

export const nextSlab = (slabs: readonly IncentiveSlab[], purchases: number): IncentiveSlab | undefined =>
  slabs.find(({ from }) => from > purchases);

/** The highest slab reached applies to the whole month. */
export function rewardFor(slabs: readonly IncentiveSlab[], purchases: number): number {
  const slab = slabReached(slabs, purchases);
  if (!slab) return 0;
  return slab.kind === 'percent' ? percentOf(purchases, slab.value) : slab.value;
}

export const rewardOf = ({ kind, value }: IncentiveSlab) => (kind === 'percent' ? formatPercent : formatRupees)(value);

export function slabsInWords(slabs: readonly IncentiveSlab[]): Phrase {
  const each = (say: (reward: string, from: string) => string) =>
    slabs.map((slab) => say(rewardOf(slab), formatRupees(slab.from))).join(' · ');
  return phrase(
    each((reward, from) => `${reward} from ${from}`),
    each((reward, from) => `${from} से ${reward}`),
  );
}
