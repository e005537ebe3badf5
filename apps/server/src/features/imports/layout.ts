import {
  fieldsOf,
  findHeader,
  guessColumns,
  importRefusals,
  importRules,
  isTotalLabel,
  sameHeaders,
  type ImportChoices,
  type ImportKind,
  type SheetRow,
} from '@dms/domain/imports';

export interface Layout {
  header: SheetRow;
  /** The column of each field that has one. */
  columns: Record<string, number>;
  records: SheetRow[];
  /** Rows under the header that are not records. */
  passedOver: number[];
}

const filledIn = ({ cells }: SheetRow) => cells.filter(Boolean);
const isFigure = (cell: string) => /\d/.test(cell) && !/\p{L}{4}/u.test(cell);

/** Finds the header, the columns and the records among a sheet's titles, totals and notes. */
export function layOut(kind: ImportKind, rows: SheetRow[], choices: ImportChoices): Layout {
  const [header = { number: 1, cells: [] }, ...below] = rows.slice(findHeader(kind, rows).index);
  const chosen = { ...guessColumns(kind, header.cells), ...choices.columns };
  const columns: Record<string, number> = {};
  for (const name of Object.keys(fieldsOf(kind))) if (chosen[name] != null) columns[name] = chosen[name];
  const taken = Object.values(columns);
  const naming = Object.entries(fieldsOf(kind)).flatMap(([name, { type }]) =>
    name !== 'qty' && (type === 'text' || type === 'code') ? (columns[name] ?? []) : [],
  );

  // A product may be named "Total", but then its row names something else too.
  const isTotal = (row: SheetRow) =>
    row.cells.some(isTotalLabel) && naming.every((column) => !row.cells[column] || isTotalLabel(row.cells[column]));
  const isRule = (row: SheetRow) => filledIn(row).every((cell) => /^[-=_*]{2,}$/.test(cell));
  const isBesideTheTable = ({ cells }: SheetRow) =>
    taken.length > 0 && cells.length <= header.cells.length && taken.every((column) => !cells[column]);

  const lastWide = below.findLastIndex((row) => filledIn(row).length > 1);
  const [lastRow, firstAfter] = [below[lastWide], below[lastWide + 1]];
  const endsInNotes = lastRow && firstAfter && (isTotal(lastRow) || firstAfter.number > lastRow.number + 1);
  const isBareTotal = (row: SheetRow) =>
    naming.length > 0 &&
    naming.every((column) => !row.cells[column]) &&
    filledIn(row).every(isFigure) &&
    addsUp(row, below);

  const records: SheetRow[] = [];
  const passedOver: number[] = [];
  for (const [index, row] of below.entries()) {
    const isRecord = !(
      isTotal(row) ||
      isRule(row) ||
      isBesideTheTable(row) ||
      sameHeaders(row.cells, header.cells) ||
      (index > lastWide && endsInNotes) ||
      (index > 0 && index === below.length - 1 && isBareTotal(row))
    );
    if (isRecord) records.push(row);
    else passedOver.push(row.number);
  }
  if (records.length > importRules[kind].maxRows) throw importRefusals.tooManyRows(importRules[kind].maxRows);
  return { header, columns, records, passedOver };
}

const digitsOf = (cell = '') => Number(cell.replace(/^\D+|[^\d.]/g, ''));

/** Whether some figure of a last row is the sum of its column. Otherwise the row is a record that lacks its name. */
function addsUp(total: SheetRow, rows: SheetRow[]): boolean {
  const sumOf = (column: number) =>
    rows.reduce((sum, row) => (row === total ? sum : sum + digitsOf(row.cells[column])), 0);
  return total.cells.some((cell, column) => cell !== '' && Math.abs(sumOf(column) - digitsOf(cell)) < 0.005);
}
