import { SSF } from '@e965/xlsx';

/** Excel keeps 15 digits. What lies beyond them is the noise of binary fractions, or digits already lost. */
const figureOf = (value: number) =>
  Math.abs(value) >= 1e15 ? value.toExponential(2) : String(Number(value.toPrecision(15)));

/** How numbers in one cell format become text that says what they mean, which is not always what they show. */
export function spellerFor(format: string, date1904: boolean): (value: number) => string {
  const codes = format.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '');
  const shown = (value: number) => SSF.format(format, value);
  if (SSF.is_date(format))
    return (value) => SSF.format(/d/i.test(codes) ? 'yyyy-mm-dd' : 'mm/yyyy', value, { date1904 });
  if (codes.includes('%')) return (value) => `${figureOf(value * 100)}%`;
  if (/^00+$/.test(codes)) return (value) => (Number.isInteger(value) && value < 1e15 ? shown(value) : figureOf(value));
  // A code that came in as 8.9E+12 keeps that format, and has lost its last digits.
  if (codes.includes('E+')) return (value) => (value % 10_000 === 0 ? shown(value) : figureOf(value));
  // Tally shows which side a balance is on in the cell's format alone.
  if (/"\s*Cr\s*"/.test(format)) return (value) => figureOf(value) + (shown(value).includes('Cr') ? ' Cr' : '');
  return figureOf;
}

/** What an error, or a formula that was never worked out, reads as. */
export const ERROR_CELL = '#VALUE!';
