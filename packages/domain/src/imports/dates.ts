import { unreadable, type Unreadable } from './cells';

const MONTHS = 'january february march april may june july august september october november december'.split(' ');

const monthOf = (part: string) =>
  /^\d\d?$/.test(part) ? Number(part) : MONTHS.findIndex((name) => part.length >= 3 && name.startsWith(part)) + 1;

const yearOf = (part: string) =>
  /^\d\d$/.test(part) ? 2000 + Number(part) : /^\d{4}$/.test(part) ? Number(part) : NaN;

const partsOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/[t ]\d\d?:\d\d(:[\d.]+)?( ?[ap]m|z|[+-][\d:]+)?$/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s/.,-]+/);

const lastDayOf = (year: number, month: number) => new Date(Date.UTC(year, month, 0)).getUTCDate();

function dateOf(text: string, year: number, month: number, day: number): string | Unreadable {
  const isReal = month >= 1 && month <= 12 && Number.isInteger(day) && day >= 1 && day <= lastDayOf(year, month);
  return isReal
    ? new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10)
    : unreadable(
        `${text} is not a date. Write the day first, as in 03/04/2027 for 3 April`,
        `${text} तारीख़ नहीं है। पहले दिन लिखें, जैसे 3 अप्रैल के लिए 03/04/2027`,
      );
}

/** The day comes first, as in India, unless the year or a month's name does. */
export function readDate(text: string): string | Unreadable {
  const [first = '', second = '', third = '', ...rest] = partsOf(text);
  const [year, month, day] = /^\d{4}$/.test(first)
    ? [first, second, third]
    : /^[a-z]/.test(first)
      ? [third, first, second]
      : [third, second, first];
  return dateOf(text, rest.length > 0 ? NaN : yearOf(year), monthOf(month), Number(day));
}

/** A pack that names only a month, such as "04/27", lasts to that month's end. */
export function readExpiry(text: string): string | Unreadable {
  const parts = partsOf(text);
  if (parts.length !== 2) return readDate(text);
  const [month = '', year = ''] = /^\d{4}$/.test(parts[0] ?? '') ? parts.reverse() : parts;
  return dateOf(text, yearOf(year), monthOf(month), lastDayOf(yearOf(year), monthOf(month)));
}
