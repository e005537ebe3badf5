import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumBy } from '../core';
import { creditsFor } from './settlement';

it('takes a return under the old seller off what goes through the new one', () => {
  const legs = [
    { viaOrgId: 'old', amount: -20 },
    { viaOrgId: 'new', amount: 100 },
  ];
  expect(creditsFor(legs)).toEqual([{ viaOrgId: 'new', amount: 80 }]);
});

it('credits the whole claim, and along no chain more than was invoiced under it', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -500, max: 1_000 })), fc.nat(500), (amounts, carried) => {
      const legs = amounts.map((amount, index) => ({ viaOrgId: String(index), amount }));
      const credits = creditsFor([...legs, { viaOrgId: null, amount: -carried }]);
      expect(sumBy(credits, ({ amount }) => amount)).toBe(Math.max(0, sumBy(amounts, Number) - carried));
      expect(credits.every(({ viaOrgId, amount }) => amount > 0 && amount <= amounts[Number(viaOrgId)]!)).toBe(true);
    }),
    { seed: 7 },
  );
});
