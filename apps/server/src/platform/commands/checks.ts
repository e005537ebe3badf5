import { sql } from 'kysely';
import type { Check } from './feature';

const MAX_BREACHES = 100;

/** A check whose query, in SQL that both databases read, finds the rows in breach. */
export const never = (holds: string, breaches: string): Check => ({
  holds,
  breaches: async (db) => (await sql<object>`${sql.raw(breaches)} limit ${sql.lit(MAX_BREACHES)}`.execute(db)).rows,
});

/** Both queries give the `key` columns and an `amount`. Their sums must agree for each key, a missing row counting as 0. */
export const sumsAgree = (holds: string, key: string, stored: string, derived: string): Check =>
  never(
    holds,
    `select ${key}, sum(amount) as difference
     from (select ${key}, amount from (${stored}) stored union all select ${key}, -amount from (${derived}) derived) sides
     group by ${key} having sum(amount) != 0`,
  );
