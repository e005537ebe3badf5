import { HEADER_SEARCH_ROWS, importLimits, type ImportKind } from '@dms/domain/imports';
import { read, type CellObject } from '@e965/xlsx';
import { ERROR_CELL, spellerFor } from './number-cell';
import { bestReading, rowCollector, type Sheet } from './sheet';

/** Excel's old format, which Marg and Busy still write. It holds 65,536 rows at most, so it is read whole. */
export function readXls(kind: ImportKind, bytes: Uint8Array): Sheet {
  const { Sheets, SheetNames, Workbook } = read(bytes, { dense: true, cellNF: true, cellText: false });
  const date1904 = Workbook?.WBProps?.date1904 ?? false;
  const textOf = ({ t: type, v: value = '', z: format = 'General' }: CellObject) =>
    type === 'e' ? ERROR_CELL : typeof value === 'number' ? spellerFor(String(format), date1904)(value) : String(value);
  const rowsOf = (name: string, count?: number) => {
    const { rows, add } = rowCollector(kind);
    const grid: CellObject[][] = Sheets[name]?.['!data'] ?? [];
    grid.slice(0, count).forEach((cells, index) => add(index + 1, cells.slice(0, importLimits.columns).map(textOf)));
    return rows;
  };
  const tops = SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden)
    .map((name) => ({ name, rows: rowsOf(name, 2 * HEADER_SEARCH_ROWS) }))
    .filter(({ rows }) => rows.length > 0);
  const name = bestReading(kind, tops)?.name ?? '';
  return { rows: rowsOf(name), delimiter: null, chosenSheet: tops.length > 1 ? name : undefined };
}
