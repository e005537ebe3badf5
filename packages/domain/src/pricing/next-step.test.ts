import { expect, it } from 'vitest';
import { mostWithin, nextStepOf, type Offer } from '.';

const free: Offer = { id: 'a', name: 'a', type: 'buyXgetY', slabs: [{ minQty: 10, value: 0, freeQty: 1 }] };
const percent = (...slabs: [minQty: number, value: number][]): Offer => ({
  id: 'b',
  name: 'b',
  type: 'percent',
  slabs: slabs.map(([minQty, value]) => ({ minQty, value, freeQty: 0 })),
});

it('says how many more earn the next free piece, once the line is half way there', () => {
  expect(nextStepOf([free], 8, 100)).toEqual({ more: 2, freeQty: 1, discount: 0 });
  expect(nextStepOf([free], 18, 100)).toEqual({ more: 2, freeQty: 1, discount: 0 });
  expect(nextStepOf([free], 4, 100)).toBeUndefined();
});

it('points to the next slab, and to nothing beyond the last', () => {
  const slabs = percent([10, 500], [20, 1_000]);
  expect(nextStepOf([slabs], 18, 100)).toEqual({ more: 2, freeQty: 0, discount: 110 });
  expect(nextStepOf([slabs], 20, 100)).toBeUndefined();
});

it('does not point to a scheme that would lose to another', () => {
  expect(nextStepOf([free, percent([1, 2_000])], 8, 100)).toBeUndefined();
});

it('lowers a line until its free pieces fit the stock too', () => {
  const line = { qty: 30, price: 100, taxRateBps: 0, offers: [free] };
  expect([99, 22, 21, 10, 0].map((available) => mostWithin(line, available))).toEqual([30, 20, 19, 9, 0]);
});
