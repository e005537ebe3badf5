import { share, sumBy, WHOLE_BPS } from '@dms/domain/core';
import { SERVICE_SAMPLE } from '@dms/domain/network';
import { sql, type SqlBool } from 'kysely';
import { anyOf, total, type Db } from '../../platform/database';

const HOUR_MS = 3_600_000;

/** The ids of each seller's latest orders, so that the cost does not grow with its history. */
const latestOrders = (db: Db, sellerIds: string[]) =>
  db
    .selectFrom('orgs as seller')
    .innerJoin('orders as latest', (join) =>
      join.on(sql<SqlBool>`latest.id in (
        select id from orders where "sellerOrgId" = seller.id order by id desc limit ${sql.lit(SERVICE_SAMPLE)})`),
    )
    .where(anyOf('seller.id', sellerIds));

// An order that its buyer took back says nothing about the seller.
const sellerIsDone = sql<SqlBool>`(latest.status in ('Dispatched', 'Delivered', 'Rejected') or (latest.status = 'Cancelled' and exists (
  select 1 from "orderMoves" m join users on users.id = m."byUserId"
  where m."orderId" = latest.id and m.status = 'Cancelled' and users."orgId" = seller.id)))`;

/** Gives each seller's fill rate and delivery time. */
export async function serviceOf(db: Db, sellerIds: string[]) {
  const fills = await latestOrders(db, sellerIds)
    .innerJoin('orderLines', 'orderLines.orderId', 'latest.id')
    .select([
      'seller.id',
      'latest.loweredPieces',
      total('sentPieces').as('sent'),
      total(sql`qty + "freeQty"`).as('kept'),
    ])
    .where(sellerIsDone)
    .groupBy(['seller.id', 'latest.id', 'latest.loweredPieces'])
    .execute();
  const arrivals = await latestOrders(db, sellerIds)
    .innerJoin('deliveryNotes', 'deliveryNotes.orderId', 'latest.id')
    .select(['seller.id', 'latest.createdAt', 'receivedAt'])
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
