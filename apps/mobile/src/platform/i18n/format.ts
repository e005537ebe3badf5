import {
  formatAmount,
  formatCount,
  formatDate,
  formatInstant,
  formatPercent,
  formatPeriod,
  formatPieces,
  formatRupees,
  formatShortRupees,
  businessDate,
  type Language,
  type Phrase,
} from '@dms/domain/core';
import { useLanguage } from './language';

const formatsIn = (language: Language) => ({
  rupees: formatRupees,
  amount: formatAmount,
  count: formatCount,
  percent: formatPercent,
  shortRupees: (paise: number) => formatShortRupees(paise, language),
  pieces: (pieces: number, caseSize: number) => formatPieces(pieces, caseSize, language),
  /** Takes a date or an instant. */
  date: (date: string) => formatDate(date.includes('T') ? businessDate(date) : date, language),
  instant: (instant: Date | string) => formatInstant(instant, language),
  period: (period: string) => formatPeriod(period, language),
  /** For a chooser or a filter. */
  options: <Value extends string>(values: readonly Value[], names: Record<Value, Phrase>) =>
    values.map((value) => ({ value, label: names[value][language] })),
  phrase: (phrase: Phrase) => phrase[language],
});

const formats = { en: formatsIn('en'), hi: formatsIn('hi') };

export const useFormat = () => formats[useLanguage()];
