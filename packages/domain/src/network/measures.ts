import { periodOf, shareFloor } from '../core';
import { previousPeriod, type DateRange } from '../reports';

/** A product with fewer days of cover than this is about to run out. */
export const RUNNING_OUT_DAYS = 7;

/** A branch with more sellers than this has what is running out counted each hour, instead of at each reading. */
export const SELLERS_COUNTED_LIVE = 40;

/** A shop that has ordered before, but not for this long, has stopped. */
export const LAPSED_DAYS = 30;

/** Fill rate and delivery time are taken over this many of a seller's latest orders. */
export const SERVICE_SAMPLE = 100;

/** The network is judged on last month and this one so far. */
export const networkWindow = (today: string): DateRange => ({
  from: `${previousPeriod(periodOf(today))}-01`,
  to: today,
});

/** How long stock lasts at the pace of `sold` in `days`. What does not sell has no cover to speak of. */
export const daysOfCover = (stock: number, sold: number, days: number): number | null =>
  sold > 0 ? shareFloor(stock, days, sold) : null;
