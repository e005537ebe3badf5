import { found } from '@dms/domain/core';
import {
  cellsOf,
  fieldsOf,
  findHeader,
  guessColumns,
  importRefusals,
  importRules,
  isTotalLabel,
  type ImportChoices,
  type ImportKind,
  type SheetRow,
} from '@dms/domain/imports';

export interface Layout {
  headerRow: number;
  headers: string[];
  /** The column of each field that has one. */
  columns: Record<string, number>;
  records: SheetRow[];
  /** Rows under the header that are not records. */
  passedOver: number[];
}

const isRule = ({ line }: SheetRow) => /^[-=_*\t]{2,}$/.test(line);
const figureIn = (cell = '') => Number(cell.replace(/^\D+|[^\d.]/g, ''));

/** Whether some figure of a row is the sum of the column above it. */
function addsUp(total: string[], above: SheetRow[]): boolean {
  const sums = total.map(() => 0);
  for (const row of above)
    cellsOf(row).forEach((cell, column) => (sums[column] = (sums[column] ?? 0) + figureIn(cell)));
  return total.some((cell, column) => /\d/.test(cell) && Math.abs((sums[column] ?? 0) - figureIn(cell)) < 0.005);
}

/** Finds the header, the columns and the records among a sheet's titles, totals and notes. */
export function layOut(kind: ImportKind, rows: SheetRow[], choices: ImportChoices): Layout {
  const { index: headerIndex } = findHeader(kind, rows);
  const header = found(rows[headerIndex]);
  const below = rows.slice(headerIndex + 1);
  const headers = cellsOf(header);
  const chosen = { ...guessColumns(kind, headers), ...choices.columns };
  const columns: Record<string, number> = {};
  for (const name of Object.keys(fieldsOf(kind))) if (chosen[name] != null) columns[name] = chosen[name];
  const taken = Object.values(columns);
  const naming = Object.entries(fieldsOf(kind)).flatMap(([name, { type }]) =>
    name === 'sku' || (type === 'text' && name !== 'qty') ? (columns[name] ?? []) : [],
  );

  // A product may be named "Total", but then its row names something else too.
  const isTotal = (cells: string[]) =>
    naming.every((column) => !cells[column] || isTotalLabel(cells[column])) && cells.some(isTotalLabel);
  const isNameless = (cells: string[]) => naming.length > 0 && naming.every((column) => !cells[column]);
  const isBesideTheTable = (cells: string[]) =>
    taken.length > 0 && cells.length <= headers.length && taken.every((column) => !cells[column]);

  // Lines of one cell are notes only where a gap or the totals part them from the table.
  const lastWide = below.findLastIndex((row) => cellsOf(row).filter(Boolean).length > 1);
  const [lastRow, firstAfter] = [below[lastWide], below[lastWide + 1]];
  const endsInNotes = lastRow && firstAfter && (isTotal(cellsOf(lastRow)) || firstAfter.number > lastRow.number + 1);

  const records: SheetRow[] = [];
  const passedOver: number[] = [];
  for (const [index, row] of below.entries()) {
    const cells = cellsOf(row);
    const isPassedOver =
      row.line === header.line ||
      isRule(row) ||
      isTotal(cells) ||
      isBesideTheTable(cells) ||
      (index > lastWide && endsInNotes) ||
      (index === below.length - 1 && isNameless(cells) && addsUp(cells, records));
    if (isPassedOver) passedOver.push(row.number);
    else records.push(row);
  }
  if (records.length > importRules[kind].maxRows) throw importRefusals.tooManyRows(importRules[kind].maxRows);
  return { headerRow: header.number, headers, columns, records, passedOver };
}
