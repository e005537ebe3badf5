import {
  findHeader,
  HEADER_SEARCH_ROWS,
  importLimits,
  importRefusals,
  importRules,
  tidy,
  type ImportKind,
  type SheetRow,
} from '@dms/domain/imports';

/** A file's rows as text, whatever it was saved as. Blank rows are left out. */
export interface Sheet {
  rows: SheetRow[];
  /** Null for a workbook. */
  delimiter: string | null;
  /** The sheet's name, where the workbook has others that are not read. */
  chosenSheet?: string;
}

/** Gathers a sheet's rows, and refuses the file as soon as there are too many. */
export function rowCollector(kind: ImportKind) {
  const { maxRows } = importRules[kind];
  const rows: SheetRow[] = [];
  function add(number: number, given: string[]): void {
    const cells = Array.from(given.slice(0, importLimits.columns), (cell = '') => tidy(cell));
    while (cells.at(-1) === '') cells.pop();
    if (cells.length > 0) rows.push({ number, line: cells.join('\t') });
    if (rows.length > maxRows + 2 * HEADER_SEARCH_ROWS) throw importRefusals.tooManyRows(maxRows);
  }
  return { rows, add };
}

/** Of several ways to read a file, the first with the best headers. */
export function bestReading<Way extends { rows: SheetRow[] }>(kind: ImportKind, ways: readonly Way[]): Way | undefined {
  const scored = ways.map((way) => ({ way, score: findHeader(kind, way.rows).score }));
  return scored.sort((a, b) => b.score - a.score)[0]?.way;
}
