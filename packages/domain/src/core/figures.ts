import { share } from './money';
import type { Language } from './phrase';

// Hermes ships without Indian grouping on some phones, so figures are spelled here.

/** 1234567 → "12,34,567" */
export const formatCount = (count: number): string => String(count).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');

function spellHundredths(hundredths: number, spellWhole: (whole: number) => string): string {
  const size = Math.abs(hundredths);
  const fraction = size % 100;
  return `${hundredths < 0 ? '-' : ''}${spellWhole((size - fraction) / 100)}.${String(fraction).padStart(2, '0')}`;
}

/** Paise as rupees, or basis points as a percent, for machines and input fields: 12345650 → "123456.50" */
export const formatDecimal = (hundredths: number): string => spellHundredths(hundredths, String);

/** 12345650 → "1,23,456.50" */
export const formatAmount = (paise: number): string => spellHundredths(paise, formatCount);

/** 12345650 → "₹1,23,456.50" */
export const formatRupees = (paise: number): string => `${paise < 0 ? '-' : ''}₹${formatAmount(Math.abs(paise))}`;

const trimmed = (hundredths: number) => formatDecimal(hundredths).replace(/\.?0+$/, '');

/** 250 → "2.5%" */
export const formatPercent = (rateBps: number): string => `${trimmed(rateBps)}%`;

const LAKH = 100_000;
const CRORE = 10_000_000;
const scaleNames = { en: { lakh: 'L', crore: 'Cr' }, hi: { lakh: 'लाख', crore: 'करोड़' } };

/** For headlines and axes: "₹45,200", "₹1.23 L", "₹4.5 Cr" */
export function formatShortRupees(paise: number, language: Language = 'en'): string {
  const rupees = share(Math.abs(paise), 1, 100);
  const sign = paise < 0 && rupees > 0 ? '-' : '';
  if (rupees < LAKH) return `${sign}₹${formatCount(rupees)}`;
  const lakhHundredths = share(rupees, 100, LAKH);
  if (lakhHundredths < 100 * 100) return `${sign}₹${trimmed(lakhHundredths)} ${scaleNames[language].lakh}`;
  return `${sign}₹${trimmed(share(rupees, 100, CRORE))} ${scaleNames[language].crore}`;
}

const DECIMAL = /^(-?)(\d{1,3}(?:,\d{2,3})*,\d{3}|\d*)(?:\.(\d{0,2})0*)?$/;

/** Typed rupees as paise, or a typed percent as basis points. Anything finer or ambiguous gives `undefined`. */
export function parseDecimal(text: string): number | undefined {
  const [, sign = '', whole = '', fraction = ''] = DECIMAL.exec(text.trim()) ?? [];
  if (whole === '' && fraction === '') return undefined;
  const hundredths = Number(sign + whole.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(hundredths) ? hundredths + 0 : undefined;
}
