import { tidy } from './cells';
import { fieldsOf, type ImportKind } from './kinds';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Its cells with tabs between them, which a tidy cell never holds. A list for each row would take four times the memory. */
  line: string;
}

export const cellsOf = ({ line }: SheetRow): string[] => line.split('\t');

/** Title rows may push the header this far down. */
export const HEADER_SEARCH_ROWS = 30;

/** "M.R.P. (₹)" and "mrp" are one header. */
const headerKeyOf = (header: string) =>
  tidy(header)
    .normalize()
    .toLowerCase()
    .replace(/\((in )?(₹|\?|rs\.?|inr|rupees|%|pcs|nos|optional|required|[dmy/.-]+)\)|\b(in )?(rs|inr)\b/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** The column that each field's header is in. A surer name wins, and no column is taken twice. */
export function guessColumns(kind: ImportKind, headers: string[]): Record<string, number> {
  const keys = headers.map(headerKeyOf);
  const found = Object.entries(fieldsOf(kind)).flatMap(([name, { label, aliases }]) =>
    [label.en, label.hi, ...aliases, name]
      .map((header, rank) => ({ name, rank, column: keys.indexOf(headerKeyOf(header)) }))
      .filter(({ column }) => column >= 0),
  );
  const columns: Record<string, number> = {};
  for (const { name, column } of found.sort((a, b) => a.rank - b.rank))
    if (!(name in columns) && !Object.values(columns).includes(column)) columns[name] = column;
  return columns;
}

/** The row that names the most fields or, if none names two, the widest. */
export function findHeader(kind: ImportKind, rows: readonly SheetRow[]): { index: number; score: number } {
  let best = { index: 0, score: 0 };
  for (const [index, cells] of rows.slice(0, HEADER_SEARCH_ROWS).map(cellsOf).entries()) {
    const named = Object.keys(guessColumns(kind, cells)).length;
    const score = named > 1 ? named * 1_000 : cells.filter(Boolean).length;
    if (score > best.score) best = { index, score };
  }
  return best;
}

const TOTAL = /^((grand|sub|net|page)[ -]?)?totals?( \(.*\)| of .*| items| ?:.*)?$|^(कुल( योग)?|योग|जोड़)$/i;

export const isTotalLabel = (cell: string): boolean => TOTAL.test(cell);

/** 0 → "A", 26 → "AA" */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
