import { accept, found, listExportRoute, type SheetFormat } from '@dms/domain/core';
import { admit, download, type Feature, type ListExport } from '../../platform/commands';
import { sheetDownload } from './write-sheet';

export type { SheetColumn } from './cells';
export { BYTE_ORDER_MARK, csvOf, sheetDownload } from './write-sheet';

export const sheets = (lists: ListExport[]): Feature => ({
  endpoints: [
    download(listExportRoute, (reader, input) => {
      const { language } = reader;
      const { name, format, ...filters } = input as { name: string; format: SheetFormat };
      const { route, columns, pages } = found(lists.find((list) => list.name === name));
      admit(route, reader.caller);
      const rowOf = (item: unknown) =>
        columns.map((column) => {
          const value = column.value(item as never) ?? null;
          return value !== null && typeof value === 'object' ? value[language] : value;
        });
      async function* rows() {
        for await (const items of pages(reader, accept(route.input, filters) as never)) yield items.map(rowOf);
      }
      return sheetDownload(
        name,
        format,
        columns.map(({ header, kind }) => ({ header: header[language], kind })),
        rows(),
      );
    }),
  ],
});
