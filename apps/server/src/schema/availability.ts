import { sql, type RawBuilder } from 'kysely';

/** The pieces of a `stockItems` row that have expired since its shelf was last opened. Reads must not count them. */
export const expiredOn = (today: string, items = 'stockItems'): RawBuilder<number> => {
  const item = sql.table(items);
  return sql`(case when ${item}."nextExpiry" < ${today} then (
    select cast(coalesce(sum(dated."onHand"), 0) as bigint)
    from "stockBatches" dated join batches using ("productId", "batchNo")
    where dated."orgId" = ${item}."orgId" and dated."productId" = ${item}."productId" and batches.expiry < ${today}
  ) else 0 end)`;
};

/** What a `stockItems` row has free to sell; 0 where a join found none. */
export const availableOn = (today: string, items = 'stockItems'): RawBuilder<number> => {
  const free = sql`${sql.table(items)}."onHand" - ${sql.table(items)}.reserved - ${expiredOn(today, items)}`;
  return sql`(case when ${free} > 0 then ${free} else 0 end)`;
};
