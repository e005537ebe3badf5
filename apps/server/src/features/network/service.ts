import { share, sumBy, WHOLE_BPS } from '@dms/domain/core';
import { SERVICE_SAMPLE } from '@dms/domain/network';
import { sql, type SqlBool } from 'kysely';
import { anyOf, total, type Db } from '../../platform/database';

const HOUR_MS = 3_600_000;

/** The ids of each seller's latest orders, so that the cost does not grow with its history. */
async function latestOrdersOf(db: Db, sellerIds: string[]): Promise<string[]> {
  if (sellerIds.length === 0) return [];
  const ofEach = sellerIds.map(
    (id) =>
      sql`select * from (select id from orders where "sellerOrgId" = ${id} order by id desc limit ${sql.lit(SERVICE_SAMPLE)}) own`,
  );
  const { rows } = await sql<{ id: string }>`${sql.join(ofEach, sql` union all `)}`.execute(db);
  return rows.map(({ id }) => id);
}

// An order that its buyer took back says nothing about the seller.
const sellerIsDone = sql<SqlBool>`(latest.status in ('Dispatched', 'Delivered', 'Rejected') or (latest.status = 'Cancelled' and latest."sellerOrgId" = (
  select users."orgId" from "orderMoves" m join users on users.id = m."byUserId"
  where m."orderId" = latest.id and m.status = 'Cancelled' limit 1)))`;

/** Gives each seller's fill rate and delivery time. */
export async function serviceOf(db: Db, sellerIds: string[]) {
  const latest = db.selectFrom('orders as latest').where(anyOf('latest.id', await latestOrdersOf(db, sellerIds)));
  const fills = await latest
    .innerJoin('orderLines', 'orderLines.orderId', 'latest.id')
    .select([
      'latest.sellerOrgId as id',
      'latest.loweredPieces',
      total('sentPieces').as('sent'),
      total(sql`qty + "freeQty"`).as('kept'),
    ])
    .where(sellerIsDone)
    .groupBy('latest.id')
    .execute();
  const arrivals = await latest
    .innerJoin('deliveryNotes', 'deliveryNotes.orderId', 'latest.id')
    .select(['latest.sellerOrgId as id', 'latest.createdAt', 'receivedAt'])
    .execute();

  return (sellerId: string) => {
    const done = fills.filter(({ id }) => id === sellerId);
    const ordered = sumBy(done, ({ kept, loweredPieces }) => kept + loweredPieces);
    const waits = arrivals.flatMap(({ id, createdAt, receivedAt }) =>
      id === sellerId && receivedAt ? [Date.parse(receivedAt) - Date.parse(createdAt)] : [],
    );
    return {
      fillRateBps:
        ordered > 0
          ? share(
              sumBy(done, ({ sent }) => sent),
              WHOLE_BPS,
              ordered,
            )
          : null,
      deliveryHours: waits.length > 0 ? Math.round(sumBy(waits, Number) / waits.length / HOUR_MS) : null,
    };
  };
}
