import { field, refuse, type Page, type PageRequest } from '@dms/domain/core';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import * as z from 'zod';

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

/**
 * One page of a query, by key. `columns` are text, unique together, and selected under their own names:
 * `orders.id` as `id`.
 */
export async function pageBy<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  { limit, cursor }: PageRequest,
  columns: string[],
  direction: 'asc' | 'desc' = 'desc',
): Promise<Page<Item>> {
  const refs = columns.map((column) => sql.ref(column));
  let paged = query.limit(limit + 1);
  for (const ref of refs) paged = paged.orderBy(ref, direction);
  if (cursor) {
    const after = readCursor(cursor, columns.length).map(String);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    paged = paged.where(sql<SqlBool>`(${sql.join(refs)}) ${beyond} (${sql.join(after)})`);
  }
  const names = columns.map((column) => column.slice(column.indexOf('.') + 1) as keyof Item);
  return pageFrom((await paged.execute()) as Item[], limit, (item) => names.map((name) => item[name]));
}
