import { partnerTypes, refuse, type Page, type PageRequest } from '@dms/domain/core';
import type { SalesByTier, SalesFigures } from '@dms/domain/reports';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Reader } from '../../platform/commands';
import { pageFrom, readCursor, type Db } from '../../platform/database';

const figures = ['pieces', 'taxable', 'amount'] as const;

/** A row with a column for each tier's each figure, such as `retailer_pieces`. */
export type TierColumns = Record<`${keyof SalesByTier}_${keyof SalesFigures}`, number>;

/** Sums rows of `tier` and figures into `TierColumns`. */
export const tierColumns = sql.raw(
  partnerTypes
    .flatMap((tier) =>
      figures.map((name) => `coalesce(sum(${name}) filter (where tier = '${tier}'), 0) as "${tier}_${name}"`),
    )
    .join(', '),
);

export function byTier(row: TierColumns): SalesByTier {
  const of = (tier: keyof SalesByTier) => ({
    pieces: row[`${tier}_pieces`],
    taxable: row[`${tier}_taxable`],
    amount: row[`${tier}_amount`],
  });
  return { superStockist: of('superStockist'), distributor: of('distributor'), retailer: of('retailer') };
}

/** One page of rows with an `id`, by whole numbers among their columns, largest first. */
export async function pageByRank<Item extends { id: string }>(
  db: Db,
  rows: RawBuilder<Item>,
  ranks: (keyof Item & string)[],
  { limit, cursor }: PageRequest,
): Promise<Page<Item>> {
  const columns = [...ranks, 'id' as const];
  const refs = columns.map((column) => sql.ref(column));
  let beyond = sql<SqlBool>`true`;
  if (cursor) {
    const after = readCursor(cursor, columns.length);
    if (after.some((value, index) => (typeof value === 'number') !== index < ranks.length))
      throw refuse.malformed().at('cursor');
    const values = after.map((value) => (typeof value === 'number' ? sql`cast(${value} as bigint)` : value));
    beyond = sql`(${sql.join(refs)}) < (${sql.join(values)})`;
  }
  const order = sql.join(refs.map((ref) => sql`${ref} desc`));
  const page =
    await sql<Item>`select * from (${rows}) ranked where ${beyond} order by ${order} limit ${limit + 1}`.execute(db);
  return pageFrom(page.rows, limit, (item) => columns.map((column) => item[column]));
}

const SHEET_PAGE_SIZE = 10_000;

/** Each page of a ranking sums everything again, so a sheet takes few, large pages. */
export const inLargePages =
  <Wanted extends PageRequest, Item>(list: (reader: Reader, wanted: Wanted) => Promise<Page<Item>>) =>
  (reader: Reader, wanted: Wanted) =>
    list(reader, { ...wanted, limit: SHEET_PAGE_SIZE });
