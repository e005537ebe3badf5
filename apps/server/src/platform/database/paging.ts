import { field, refuse, type Page, type PageRequest } from '@dms/domain/core';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';
import { anyOf } from './list-condition';

const position = z.array(field.anyText(300).or(z.int()));

export function readCursor(cursor: string, length: number): (string | number)[] {
  try {
    const values = position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    if (values.length !== length) throw new RangeError('The cursor belongs to another list');
    return values;
  } catch {
    throw refuse.malformed().at('cursor');
  }
}

/** Makes a page from up to `limit + 1` rows: the extra one shows that there is more. */
export function pageFrom<Item>(rows: Item[], limit: number, positionOf: (item: Item) => unknown[]): Page<Item> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  const hasMore = last !== undefined && rows.length > limit;
  return { items, nextCursor: hasMore ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null };
}

type Direction = 'asc' | 'desc';

function rowsOfPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  { limit, cursor }: PageRequest,
  columns: string[],
  direction: Direction,
): Promise<Item[]> {
  const refs = columns.map((column) => sql.ref(column));
  let paged = query.limit(limit + 1);
  for (const ref of refs) paged = paged.orderBy(ref, direction);
  if (cursor) {
    const after = readCursor(cursor, columns.length).map(String);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    paged = paged.where(sql<SqlBool>`(${sql.join(refs)}) ${beyond} (${sql.join(after)})`);
  }
  return paged.execute() as Promise<Item[]>;
}

const positionIn =
  <Item>(columns: string[]) =>
  (item: Item) =>
    columns.map((column) => item[column.slice(column.indexOf('.') + 1) as keyof Item]);

/**
 * One page of a query, by key. `columns` are text, unique together, and selected under their own names:
 * `orders.id` as `id`.
 */
export const pageBy = async <Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  request: PageRequest,
  columns: string[],
  direction: Direction = 'desc',
): Promise<Page<Item>> =>
  pageFrom(await rowsOfPage(query, request, columns, direction), request.limit, positionIn(columns));

/**
 * One page of several queries together, newest first, by columns that hold dates and ids. Each can follow an index of
 * its own, where one query with `or` would sort all its rows.
 */
export async function pageOfAll<Schema, From extends keyof Schema, Item>(
  queries: SelectQueryBuilder<Schema, From, Item>[],
  request: PageRequest,
  columns: string[],
): Promise<Page<Item>> {
  const positionOf = positionIn<Item>(columns);
  const pages = await Promise.all(queries.map((query) => rowsOfPage(query, request, columns, 'desc')));
  const byPosition = new Map(pages.flat().map((row) => [positionOf(row).join(' '), row]));
  const rows = [...byPosition].sort(([a], [b]) => (a < b ? 1 : -1)).map(([, row]) => row);
  return pageFrom(rows, request.limit, positionOf);
}

/** The rows of a page that was found by its ids, which an index gives without a visit to the table. */
export async function withRows<Schema, From extends keyof Schema, Item extends { id: string }>(
  page: Page<{ id: string }>,
  rows: SelectQueryBuilder<Schema, From, Item>,
  idColumn: string,
): Promise<Page<Item>> {
  const ids = page.items.map(({ id }) => id);
  const byId = new Map((await rows.where(anyOf(idColumn, ids)).execute()).map((row) => [row.id, row]));
  return { ...page, items: ids.flatMap((id) => byId.get(id) ?? []) };
}
