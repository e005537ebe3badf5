import { limits, type Input, type Page, type Phrase, type Route } from '@dms/domain/core';
import type { Reader } from './context';

export interface ExportColumn<Item> {
  header: Phrase;
  /** `money` is paise and `percent` is basis points; the sheet shows rupees and percents. */
  kind: 'text' | 'count' | 'money' | 'percent' | 'date' | 'instant';
  value: (item: Item) => string | number | Phrase | null | undefined;
}

/** A list or report as a sheet. It takes its roles and filters from the route that shows it. */
export interface ListExport {
  name: string;
  route: Route;
  columns: ExportColumn<never>[];
  pages(reader: Reader, input: never): AsyncIterable<unknown[]>;
}

export const listExport = <R extends Route, Item>(
  name: string,
  route: R,
  list: (reader: Reader, input: Input<R>) => Promise<Page<Item>>,
  columns: ExportColumn<Item>[],
): ListExport => ({
  name,
  route,
  columns,
  async *pages(reader, input: Input<R>) {
    let cursor: string | undefined;
    do {
      const page = await list(reader, { ...input, limit: limits.pageSize, cursor });
      yield page.items;
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  },
});
