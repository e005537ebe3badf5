import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../core';
import { coverOf, datesIn } from './periods';

it('spells most of a month as the month less the rest', () => {
  expect(coverOf({ from: '2027-06-03', to: '2027-06-30' }, '2027-09-01')).toEqual({
    added: ['2027-06'],
    removed: ['2027-06-01', '2027-06-02'],
  });
});

it('counts each day of a range once, and no other day so far', () => {
  const days = fc.nat(700);
  fc.assert(
    fc.property(days, days, days, (start, length, age) => {
      const from = addDays('2026-01-01', start);
      const [to, today] = [addDays(from, length), addDays('2026-06-01', age)];
      const { added, removed } = coverOf({ from, to }, today);
      const holding = (periods: string[], date: string) => periods.filter((period) => date.startsWith(period)).length;
      return datesIn({ from: '2025-12-01', to: today }).every(
        (date) => holding(added, date) - holding(removed, date) === Number(date >= from && date <= to),
      );
    }),
    { seed: 18, numRuns: 60 },
  );
});
