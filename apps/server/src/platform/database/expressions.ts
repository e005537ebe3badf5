import { expressionBuilder, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

export type Operand = string | Expression<unknown>;
export const operand = (value: Operand) => (typeof value === 'string' ? sql.ref(value) : value);

/** A sum that is 0 over no rows. */
export const total = (value: Operand): RawBuilder<number> => sql<number>`coalesce(sum(${operand(value)}), 0)`;

/** A text column's value, in a form that keeps the database from choosing an index for it. */
export const unindexed = (column: string): RawBuilder<string> => sql<string>`(${sql.ref(column)} || '')`;

const MAX_SEARCH_WORDS = 8;

export const wordsOf = (search = ''): string[] => search.split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);

/** Each word of a search is somewhere in one of the columns, whatever its case. An empty search matches all. */
export function matches(search: string | undefined, columns: readonly Operand[]): Expression<SqlBool> {
  const eb = expressionBuilder();
  return eb.and(
    wordsOf(search).map((word) => {
      // Only ASCII letters have a case to either database, as our columns are declared.
      const pattern = `%${word.replace(/[\\%_]/g, '\\$&').replace(/[A-Z]/g, (letter) => letter.toLowerCase())}%`;
      return eb.or(columns.map((column) => eb(eb.fn('lower', [operand(column)]), 'like', sql`${pattern} escape '\\'`)));
    }),
  );
}
