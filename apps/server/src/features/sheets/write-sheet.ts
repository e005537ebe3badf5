import type { SheetFormat } from '@dms/domain/core';
import { Download } from '../../platform/commands';
import { cellOf, type Cell, type SheetColumn } from './cells';

/** Text that a spreadsheet would run as a formula is marked as text. */
export async function csvOf(rows: Cell[][]): Promise<string> {
  const { default: Papa } = await import('papaparse');
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n` : '';
}

/** Without it, Excel misreads Hindi. */
export const BYTE_ORDER_MARK = '\ufeff';

async function* writeCsv(columns: SheetColumn[], pages: AsyncIterable<Cell[][]>) {
  yield BYTE_ORDER_MARK + (await csvOf([columns.map(({ header }) => header)]));
  for await (const rows of pages) yield await csvOf(rows);
}

/** Rows come a page at a time, with money in paise and rates in basis points. */
export async function sheetDownload(
  name: string,
  format: SheetFormat,
  columns: SheetColumn[],
  pages: AsyncIterable<Cell[][]> | Cell[][][],
): Promise<Download> {
  async function* cells() {
    for await (const rows of pages)
      yield rows.map((row) => columns.map((column, index) => cellOf(row[index] ?? null, column, format)));
  }
  if (format === 'csv') return new Download(`${name}.csv`, 'text/csv; charset=utf-8', writeCsv(columns, cells()));
  const { writeXlsx, XLSX_TYPE } = await import('./write-xlsx');
  return new Download(`${name}.xlsx`, XLSX_TYPE, writeXlsx(columns, cells()));
}
