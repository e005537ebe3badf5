import type { Input } from '@dms/domain/core';
import { RUNNING_OUT_DAYS, SELLERS_COUNTED_LIVE, type networkRoutes, type SellerCount } from '@dms/domain/network';
import { sql } from 'kysely';
import { readerFor, system, type Reader, type Task } from '../../platform/commands';
import { anyOf, matches, type Row } from '../../platform/database';
import type { Job } from '../../platform/jobs/scheduler';
import { pageByRank } from '../reports';
import { findHead, sellersIn } from './branch';
import { paceOf } from './cover';

const liveCounts = (reader: Reader, sellerIds: string[]) => sql<Row<'runningOut'>>`
  select "sellerId", count(*) as count from ${paceOf(reader, sellerIds)} pace
  where available * days < sold * ${sql.lit(RUNNING_OUT_DAYS)} group by "sellerId"`;

const idsOf = async (sellers: ReturnType<typeof sellersIn>) =>
  (await sellers.select('seller.id').execute()).map(({ id }) => id);

export async function listRunningOut(reader: Reader, input: Input<typeof networkRoutes.runningOut>) {
  const head = await findHead(reader, input.orgId);
  const sellerIds = await idsOf(sellersIn(reader, head).where(matches(input.q, ['seller.name'])));
  const countedHourly = sellerIds.length > SELLERS_COUNTED_LIVE;
  const counts = countedHourly
    ? sql`select * from "runningOut" where ${anyOf('sellerId', sellerIds)}`
    : liveCounts(reader, sellerIds);
  const rows = sql<SellerCount>`select id, name, type, count from (${counts}) short join orgs on id = "sellerId"`;
  return { ...(await pageByRank(reader.db, rows, ['count'], input)), countedHourly };
}

export const countRunningOut: Task<string[], Row<'runningOut'>[]> = {
  name: 'count what is running out',
  run: (services, sellerIds) =>
    services.database.snapshot(
      async (db) => (await liveCounts(readerFor(services, system, 'en', db), sellerIds).execute(db)).rows,
    ),
};

export const recountRunningOut: Job = {
  name: countRunningOut.name,
  every: 'hour',
  async run(services) {
    const sellerIds = await idsOf(sellersIn(readerFor(services, system), { id: '', type: 'company' }));
    if (sellerIds.length <= SELLERS_COUNTED_LIVE) return;
    const counts = await services.inBackground(countRunningOut, sellerIds);
    await services.database.write(async (db) => {
      await db.deleteFrom('runningOut').execute();
      await db.insertRows('runningOut', counts);
    });
  },
};
