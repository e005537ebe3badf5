import { limits } from '../core';
import type { Advice } from './suggestions';

export const DAYS_OF_COVER = 14;
const WEEK = 7;

interface Facts {
  /** Pieces, over `days`. */
  sold: number;
  days: number;
  available: number;
  onTheWay: number;
  caseSize: number;
}

/** For a seller: the whole cases that bring its stock up to two weeks of its sales. */
export function suggestFromSales({ sold, days, available, onTheWay, caseSize }: Facts): Advice | undefined {
  // A newcomer's first day or two would overstate its rate.
  const soldADay = sold / Math.max(days, WEEK);
  const short = Math.round(soldADay * DAYS_OF_COVER) - available - onTheWay;
  if (short <= 0) return undefined;
  const cases = Math.min(Math.ceil(short / caseSize), Math.floor(limits.piecesPerLine / caseSize));
  return {
    qty: cases * caseSize,
    reason: { kind: 'cover', soldAWeek: Math.ceil(soldADay * WEEK), available, onTheWay },
  };
}
