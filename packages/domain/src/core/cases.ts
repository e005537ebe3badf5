import { formatCount } from './figures';
import type { Language } from './phrase';

const caseMark = { en: 'cs', hi: 'पेटी' };

/** 40 pieces in cases of 12 → "3 cs + 4" */
export function formatPieces(pieces: number, caseSize: number, language: Language = 'en'): string {
  if (pieces < 0) return `-${formatPieces(-pieces, caseSize, language).replace(' + ', ' - ')}`;
  if (caseSize <= 1 || pieces < caseSize) return formatCount(pieces);
  const loose = pieces % caseSize;
  const cases = `${formatCount((pieces - loose) / caseSize)} ${caseMark[language]}`;
  return loose === 0 ? cases : `${cases} + ${formatCount(loose)}`;
}

const CASES_AND_PIECES = /^(\d+)(?:(?:cases?|cs?|पेटी)\+?|\+)(\d*)$/i;

/** Reads "40", "3 cs + 4", "3c4" or "3+4" as pieces. */
export function parsePieces(text: string, caseSize: number): number | undefined {
  const typed = text
    .trim()
    .replace(/\s*([^\d\s]+)\s*/g, '$1')
    .replace(/,(?=(\d\d,)*\d{3}(\D|$))/g, '');
  if (/^\d+$/.test(typed)) return Number(typed);
  const [, cases, loose] = CASES_AND_PIECES.exec(typed) ?? [];
  return cases === undefined || caseSize <= 1 ? undefined : Number(cases) * caseSize + Number(loose);
}
