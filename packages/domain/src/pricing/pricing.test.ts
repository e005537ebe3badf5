import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { share, sumBy } from '../core';
import { amountOf, billFor, creditFor, piecesOf, priceOrder, taxesOn, type Offer, type SchemeType } from '.';

const offer = (type: SchemeType, slab: object, id: string = type): Offer => ({
  id,
  name: id,
  type,
  slabs: [{ minQty: 1, value: 0, freeQty: 0, ...slab }],
});
const line = (qty: number, price: number, taxRateBps = 0, ...offers: Offer[]) => ({ qty, price, taxRateBps, offers });

describe('pricing', () => {
  it('gives one free for each whole ten', () => {
    const lines = [9, 15, 19, 20].map((qty) => line(qty, 100, 0, offer('buyXgetY', { minQty: 10, freeQty: 1 })));
    expect(priceOrder(lines, false).lines.map(({ freeQty }) => freeQty)).toEqual([0, 1, 1, 2]);
  });

  it('never takes more off than the line is worth', () => {
    expect(priceOrder([line(1, 6_000, 1_800, offer('flat', { value: 10_000 }))], false)).toMatchObject({
      total: 0,
      lines: [{ discount: 6_000 }],
    });
  });

  it('rounds tax for each line and each component', () => {
    expect(
      priceOrder(
        [1, 2, 3].map(() => line(1, 1_010, 500)),
        true,
      ).tax,
    ).toBe(153);
    expect(taxesOn(10_010, 500, false)).toEqual({ cgst: 250, sgst: 250, igst: 0 });
  });

  it('takes the largest benefit, the older on a tie, and passes over a spent budget', () => {
    const offers = [
      offer('percent', { value: 1_000 }),
      offer('buyXgetY', { minQty: 10, freeQty: 1 }),
      offer('flat', { value: 50 }),
    ];
    const winner = (budgets?: Map<string, number>) =>
      priceOrder([line(10, 100, 0, ...offers)], false, budgets).lines[0]!.schemeId;
    expect(winner()).toBe('percent');
    expect(winner(new Map([['percent', 99]]))).toBe('buyXgetY');
  });

  it('refuses what is past a limit, by name', () => {
    expect(() => priceOrder([line(1_000_001, 1)], false)).toThrow('10,00,000 pieces');
    expect(() => priceOrder([line(1_000_000, 100_001)], false)).toThrow('₹100 crore');
  });

  it('bills 10 at 100 with 300 off at 18%, sent as 4 then 6', () => {
    const ordered = { qty: 10, freeQty: 0, price: 10_000, discount: 30_000, freePieceCost: 0 };
    expect([billFor(ordered, 0, 4, 1_800, false), billFor(ordered, 4, 6, 1_800, false)].map(amountOf)).toEqual([
      33_040, 49_560,
    ]);
  });

  it('shares exactly past 2^53', () => {
    const big = fc.integer({ min: 1, max: 1e11 });
    fc.assert(
      fc.property(big, big, big, (a, b, more) => {
        const divisor = BigInt(b + more);
        expect(BigInt(share(a, b, b + more))).toBe((2n * BigInt(a) * BigInt(b) + divisor) / (2n * divisor));
      }),
      { seed: 1 },
    );
  });

  it('makes invoices add up to the order, and credits to the invoice, however they are split', () => {
    const between = (min: number, max: number) => fc.integer({ min, max });
    const ordered = fc.record({
      qty: between(1, 500),
      freeQty: between(0, 50),
      price: between(1, 99_999),
      offBps: between(0, 10_000),
    });
    fc.assert(
      fc.property(
        ordered,
        between(0, 4_000),
        fc.boolean(),
        fc.array(fc.nat()),
        ({ offBps, ...given }, rate, interState, cuts) => {
          const sold = { ...given, discount: share(given.qty * given.price, offBps, 10_000), freePieceCost: 0 };
          const marks = [0, ...cuts.map((cut) => cut % piecesOf(sold)).sort((a, b) => a - b), piecesOf(sold)];
          const parts = marks.slice(1).map((mark, index) => [marks[index]!, mark - marks[index]!] as const);
          const taxable = sold.qty * sold.price - sold.discount;
          const total = amountOf({ taxable, ...taxesOn(taxable, rate, interState) });
          const whole = billFor(sold, 0, piecesOf(sold), rate, interState);
          expect(sumBy(parts, ([before, pieces]) => amountOf(billFor(sold, before, pieces, rate, interState)))).toBe(
            total,
          );
          expect(sumBy(parts, ([before, pieces]) => amountOf(creditFor(whole, before, pieces)))).toBe(total);
        },
      ),
      { seed: 1 },
    );
  });
});
