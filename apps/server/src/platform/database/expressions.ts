import { expressionBuilder, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

type Operand = string | Expression<unknown>;
const operand = (value: Operand) => (typeof value === 'string' ? sql.ref(value) : value);

/** A sum that is 0 over no rows. */
export const total = (value: Operand): RawBuilder<number> => sql<number>`coalesce(sum(${operand(value)}), 0)`;

const MAX_SEARCH_WORDS = 8;

/** Each word of a search is somewhere in one of the columns, whatever its case. An empty search matches all. */
export function matches(search: string | undefined, columns: string[]): Expression<SqlBool> {
  const eb = expressionBuilder();
  const words = search?.split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS) ?? [];
  return eb.and(
    words.map((word) => {
      const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
      return eb.or(
        columns.map(
          (column) => sql<SqlBool>`lower(${sql.ref(column)}) like lower(cast(${pattern} as text)) escape '\\'`,
        ),
      );
    }),
  );
}
