import { addDays, startOfDate, type Input } from '@dms/domain/core';
import { networkWindow, type networkRoutes } from '@dms/domain/network';
import { datesIn } from '@dms/domain/reports';
import { sql, type Expression } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches } from '../../platform/database';
import { availableOn } from '../../schema/availability';
import { pageByRank, salesParts } from '../reports';
import { findHead } from './branch';

/** The days of the window for which the organisation `seller` has been trading here. */
export function daysTrading(today: string) {
  const dates = datesIn(networkWindow(today));
  const steps = dates.map(
    (date, index) =>
      sql`when seller."createdAt" < ${startOfDate(addDays(date, 1))} then ${sql.lit(dates.length - index)}`,
  );
  return sql<number>`case ${sql.join(steps, sql` `)} else 1 end`;
}

export const soldBy = (reader: Reader, sellers: string[] | Expression<unknown>) =>
  salesParts(reader, 'productsOfSeller', { ...networkWindow(reader.today), of: sellers });

/** A row for each product that each of these sellers has sold in the window. */
export const paceOf = (reader: Reader, sellers: string[] | Expression<unknown>) => sql`(
  select seller.id as "sellerId", member as "productId", sold, ${availableOn(reader.today)} as available, ${daysTrading(reader.today)} as days
  from (
    select scope, member, cast(sum(pieces) as bigint) as sold from ${soldBy(reader, sellers)} parts
    group by scope, member having sum(pieces) > 0
  ) sales
  join orgs seller on seller.id = scope
  left join "stockItems" on "orgId" = scope and "productId" = member)`;

interface Cover {
  id: string;
  name: string;
  sku: string;
  caseSize: number;
  available: number;
  sold: number;
  daysOfCover: number;
  urgency: number;
}

export async function listCover(reader: Reader, input: Input<typeof networkRoutes.cover>) {
  const seller = await findHead(reader, input.orgId);
  const rows = sql<Cover>`
    select id, name, sku, "caseSize", available, sold, available * days / sold as "daysOfCover", -(available * days / sold) as urgency
    from ${paceOf(reader, [seller.id])} pace join products on id = "productId" where ${matches(input.q, ['name', 'sku'])}`;
  return pageByRank(reader.db, rows, ['urgency', 'sold'], input);
}
