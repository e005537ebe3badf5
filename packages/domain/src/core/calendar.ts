import type { Language } from './phrase';

// Business days are India's. It keeps one offset all year, so no zone database is needed.
const INDIA_OFFSET_MS = 330 * 60_000;
export const DAY_MS = 86_400_000;

const indianClock = (instant: Date | string) => new Date(new Date(instant).getTime() + INDIA_OFFSET_MS).toISOString();

/** The `YYYY-MM-DD` in India at an instant. */
export const businessDate = (instant: Date | string): string => indianClock(instant).slice(0, 10);

/** The instant at which a date begins in India. */
export const startOfDate = (date: string): string => new Date(Date.parse(date) - INDIA_OFFSET_MS).toISOString();

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** `YYYY-MM` */
export const periodOf = (date: string): string => date.slice(0, 7);

/** The year in which a date's financial year (April to March) starts. */
export const financialYearOf = (date: string): number => Number(date.slice(0, 4)) - (date.slice(5, 7) < '04' ? 1 : 0);

const monthNames = {
  en: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  hi: 'जनवरी फ़रवरी मार्च अप्रैल मई जून जुलाई अगस्त सितंबर अक्टूबर नवंबर दिसंबर'.split(' '),
};

/** "Apr 2027" */
export const formatPeriod = (period: string, language: Language = 'en'): string =>
  `${monthNames[language][Number(period.slice(5, 7)) - 1]} ${period.slice(0, 4)}`;

/** "3 Apr 2027" */
export const formatDate = (date: string, language: Language = 'en'): string =>
  `${Number(date.slice(8, 10))} ${formatPeriod(date, language)}`;

/** "3 Apr 2027, 14:05", in India. */
export const formatInstant = (instant: Date | string, language: Language = 'en'): string =>
  `${formatDate(businessDate(instant), language)}, ${indianClock(instant).slice(11, 16)}`;
