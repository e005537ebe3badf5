import { describe, expect, it } from 'vitest';
import { reasonInWords, suggestFromPurchases, suggestFromSales } from '.';

const bought = (productId: string, qty: number, ...days: string[]) =>
  days.map((day) => ({ productId, qty, date: `2027-${day}` }));
const weekly = bought('soap', 23, '03-01', '03-08', '03-15', '03-22', '03-29');
const advise = (purchases: typeof weekly, onTheWay = 0) =>
  suggestFromPurchases(purchases, '2027-04-05', { caseSizeOf: () => 12, onTheWayOf: () => onTheWay });

describe('from purchases', () => {
  it('suggests a habit that is due, in whole cases, and says why', () => {
    const line = advise(weekly).get('soap')!;
    expect(line.qty).toBe(24);
    expect(reasonInWords({ ...line, caseSize: 12 }).en).toBe('Buys 2 cs every 7 days, last 7 days ago');
  });

  it('leaves out what is not due, what was bought once and what was dropped', () => {
    const others = [
      ...bought('tea', 5, '03-01', '03-29'),
      ...bought('oil', 5, '03-29'),
      ...bought('salt', 5, '03-01', '03-08'),
    ];
    expect([...advise([...weekly, ...others]).keys()]).toEqual(['soap']);
  });

  it('leaves out what was bought today', () => {
    expect(advise(bought('oil', 5, '04-05')).size).toBe(0);
    expect(advise(bought('milk', 5, '04-03', '04-04', '04-05')).size).toBe(0);
  });

  it('takes off what is on its way', () => {
    expect(advise(weekly, 12).get('soap')?.qty).toBe(12);
    expect(advise(weekly, 24).size).toBe(0);
  });

  it("repeats a new shop's last order", () => {
    expect(advise(bought('oil', 5, '03-29')).get('oil')).toMatchObject({ qty: 5, reason: { kind: 'lastOrder' } });
  });
});

it('brings a seller up to two weeks of sales in whole cases', () => {
  const facts = { sold: 300, days: 30, available: 40, onTheWay: 24, caseSize: 12 };
  expect(suggestFromSales(facts)).toEqual({
    qty: 84,
    reason: { kind: 'cover', soldAWeek: 70, available: 40, onTheWay: 24 },
  });
  expect(suggestFromSales({ ...facts, available: 116 })).toBeUndefined();
});
