import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { digestsOf, isAboveMrp, marginOf, ProductSearch, stockChangesSince, withStockChanges } from '.';

const product = (name: string, more = {}) => ({ name, sku: 'X', brand: null, category: null, barcode: null, ...more });
const search = new ProductSearch([
  product('Assam Tea 250 g', { sku: 'TEA-102', brand: 'Sahyadri' }),
  product('Glucose Biscuits 100g', { barcode: '8901234567890' }),
  product('Neem Soap 125 g'),
  product('Steam Rice 1 kg'),
  product('Teak Oil 100 ml'),
  product('हल्दी पाउडर 100 g'),
]);
const namesFor = (typed: string) => search.find(typed).map(({ name }) => name);

describe('product search', () => {
  it.each([
    ['SOAP neem', 'Neem Soap 125 g'],
    ['biscits', 'Glucose Biscuits 100g'],
    ['bsicuits', 'Glucose Biscuits 100g'],
    ['glukose 100 g', 'Glucose Biscuits 100g'],
    ['neeem', 'Neem Soap 125 g'],
    ['soap 125g', 'Neem Soap 125 g'],
    ['8901234567890', 'Glucose Biscuits 100g'],
    ['tea-102', 'Assam Tea 250 g'],
    ['sahyadri', 'Assam Tea 250 g'],
    ['पाउडर हलदी', 'हल्दी पाउडर 100 g'],
  ])('finds "%s"', (typed, name) => expect(namesFor(typed)).toEqual([name]));

  it('puts a whole word before a beginning, and that before an inside', () => {
    expect(namesFor('tea')).toEqual(['Assam Tea 250 g', 'Teak Oil 100 ml', 'Steam Rice 1 kg']);
  });

  it.each(['soap 126', '8901234567891', 'bizkuits', '%'])('guesses nothing for "%s"', (typed) => {
    expect(namesFor(typed)).toEqual([]);
  });
});

it('holds a price against the MRP with its tax, and gives the shop the rest', () => {
  expect(isAboveMrp(10_000, 1_800, 11_800)).toBe(false);
  expect(isAboveMrp(10_001, 1_800, 11_800)).toBe(true);
  expect(marginOf({ price: 8_000, taxRateBps: 500, mrp: 10_000 })).toBe(1_600);
});

it('brings any copy of stock up to date, and then sends nothing', () => {
  const stock = fc.dictionary(
    fc.integer({ min: 0, max: 600 }).map((id) => `p${id}`),
    fc.integer({ min: 1, max: 50 }),
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(stock, stock, (held, now) => {
      const synced = withStockChanges(held, stockChangesSince(digestsOf(held), now));
      expect(synced).toEqual(now);
      expect(stockChangesSince(digestsOf(synced), now)).toEqual({ buckets: [], available: {} });
    }),
    { seed: 9 },
  );
});
