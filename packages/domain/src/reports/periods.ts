import { addDays, daysBetween, periodOf } from '../core';

/** Both days are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Periods are prefixes of a date, so a span is the length of its prefix. */
export const spans = { year: 4, month: 7, day: 10 } as const;
export type Span = keyof typeof spans;

export const lastDays = (today: string, days: number): DateRange => ({ from: addDays(today, 1 - days), to: today });

export const datesIn = ({ from, to }: DateRange): string[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const nextPeriod = (period: string): string => periodOf(addDays(`${period}-01`, 31));
export const previousPeriod = (period: string): string => periodOf(addDays(`${period}-01`, -1));
export const lastDateOf = (period: string): string => addDays(`${nextPeriod(period)}-01`, -1);

/** The totals of `added`, less those of `removed`, are the totals of a range. */
export interface Cover {
  added: string[];
  removed: string[];
}

function partsOf(period: string): string[] {
  if (period.length === spans.month) return datesIn({ from: `${period}-01`, to: lastDateOf(period) });
  return Array.from({ length: 12 }, (_, index) => `${period}-${String(index + 1).padStart(2, '0')}`);
}

const sizeOf = ({ added, removed }: Cover) => added.length + removed.length;

const joined = (covers: Cover[]): Cover => ({
  added: covers.flatMap(({ added }) => added),
  removed: covers.flatMap(({ removed }) => removed),
});

/** The shortest way to spell the days of a period that are wanted, and the shortest to spell the others. */
function split(period: string, isWanted: (date: string) => boolean, today: string): [Cover, Cover] {
  const none = { added: [], removed: [] };
  const whole = { added: [period], removed: [] };
  // Nothing is dated in the future, so those days can count on either side.
  if (period > today) return [none, none];
  if (period.length === spans.day) return isWanted(period) ? [whole, none] : [none, whole];

  const parts = partsOf(period).map((part) => split(part, isWanted, today));
  const wanted = joined(parts.map(([cover]) => cover));
  const others = joined(parts.map(([, cover]) => cover));
  const shorter = (direct: Cover, rest: Cover) =>
    sizeOf(direct) <= sizeOf(rest) + 1 ? direct : { added: [period, ...rest.removed], removed: rest.added };
  return [shorter(wanted, others), shorter(others, wanted)];
}

/** Spells a range in as few years, months and days as it can: 3 to 30 June is June less two days. */
export function coverOf({ from, to }: DateRange, today: string): Cover {
  const [first, last] = [Number(from.slice(0, spans.year)), Number(to.slice(0, spans.year))];
  const years = Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
  return joined(years.map((year) => split(year, (date) => date >= from && date <= to, today)[0]));
}
