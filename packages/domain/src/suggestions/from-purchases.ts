import { daysBetween, limits, sumBy } from '../core';
import type { Advice } from './suggestions';

export const PURCHASE_DAYS = 90;
/** With fewer order days than this, a product bought once may yet be a habit. */
const DAYS_TO_SHOW_HABITS = 3;
/** A product is taken as dropped once it has been missed this many times. */
const MISSES_TO_DROP = 3;

export interface Purchase {
  productId: string;
  date: string;
  qty: number;
}

interface Facts {
  caseSizeOf(productId: string): number;
  onTheWayOf(productId: string): number;
}

/** A shop that buys by the case gets whole cases, and one that buys loose gets pieces. */
const toNearestPack = (qty: number, caseSize: number) => (qty < caseSize ? qty : Math.round(qty / caseSize) * caseSize);

const meanGap = (dates: string[]) => daysBetween(dates[0] ?? '', dates.at(-1) ?? '') / (dates.length - 1);

/** For a buyer whose stock figure says nothing: what it has bought again and again, and is due before its next order. */
export function suggestFromPurchases(purchases: readonly Purchase[], today: string, facts: Facts): Map<string, Advice> {
  const byProduct = new Map<string, Map<string, number>>();
  for (const { productId, date, qty } of purchases) {
    const byDate = byProduct.get(productId) ?? new Map<string, number>();
    byProduct.set(productId, byDate.set(date, (byDate.get(date) ?? 0) + qty));
  }
  const orderDays = [...new Set(purchases.map(({ date }) => date))].sort();

  const advice = new Map<string, Advice>();
  for (const [productId, byDate] of byProduct) {
    const dates = [...byDate.keys()].sort();
    const last = dates.at(-1) ?? today;
    const usualQty = toNearestPack(
      Math.round(sumBy(byDate.values(), Number) / dates.length),
      facts.caseSizeOf(productId),
    );
    const onTheWay = facts.onTheWayOf(productId);
    const seen = { usualQty, onTheWay, daysAgo: daysBetween(last, today) };
    const qty = Math.min(usualQty - onTheWay, limits.piecesPerLine);
    if (qty <= 0 || last === today) continue;

    if (dates.length === 1) {
      if (orderDays.length < DAYS_TO_SHOW_HABITS && last === orderDays.at(-1))
        advice.set(productId, { qty, reason: { kind: 'lastOrder', ...seen } });
      continue;
    }
    const everyDays = meanGap(dates);
    // It is nearer its time today than it will be at the next order.
    const isDue = seen.daysAgo + meanGap(orderDays) / 2 >= everyDays;
    const isDropped = daysBetween(last, orderDays.at(-1) ?? last) >= MISSES_TO_DROP * everyDays;
    if (isDue && !isDropped)
      advice.set(productId, { qty, reason: { kind: 'habit', everyDays: Math.round(everyDays), ...seen } });
  }
  return advice;
}
