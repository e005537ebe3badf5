import { Readable } from 'node:stream';
import { accept, formatDecimal, formatInstant, found, listExportRoute, type Language } from '@dms/domain/core';
import { admit, download, Download, type ExportColumn, type Feature, type ListExport } from '../../platform/commands';

type Cell = string | number | null;

function cellOf({ kind, value: read }: ExportColumn<never>, item: unknown, language: Language): Cell {
  const value = read(item as never);
  if (value == null) return null;
  if (typeof value === 'object') return value[language];
  if (kind === 'money' || kind === 'percent') return Number(formatDecimal(Number(value)));
  return kind === 'instant' ? formatInstant(String(value), language) : value;
}

async function* asCsv(pages: AsyncIterable<Cell[][]>) {
  const { default: Papa } = await import('papaparse');
  // Without the mark, Excel misreads Hindi.
  yield '\ufeff';
  for await (const rows of pages) if (rows.length > 0) yield `${Papa.unparse(rows, { escapeFormulae: true })}\r\n`;
}

async function asXlsx(pages: AsyncIterable<Cell[][]>) {
  const { default: writeXlsx } = await import('write-excel-file/node');
  const rows = (await Readable.from(pages).toArray()) as Cell[][][];
  return writeXlsx(rows.flat()).toBuffer();
}

export const sheets = (lists: ListExport[]): Feature => ({
  endpoints: [
    download(listExportRoute, async (reader, input) => {
      const { name, format, ...filters } = input as { name: string; format?: string };
      const { route, columns, pages } = found(lists.find((list) => list.name === name));
      admit(route, reader.caller);
      async function* rows() {
        yield [columns.map(({ header }) => header[reader.language])];
        for await (const items of pages(reader, accept(route.input, filters) as never)) {
          yield items.map((item) => columns.map((column) => cellOf(column, item, reader.language)));
        }
      }
      return format === 'csv'
        ? new Download(`${name}.csv`, 'text/csv; charset=utf-8', asCsv(rows()))
        : new Download(
            `${name}.xlsx`,
            'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
            await asXlsx(rows()),
          );
    }),
  ],
});
