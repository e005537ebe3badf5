import { businessDate } from '@dms/domain/core';
import { nearExpiryUntil } from '@dms/domain/stock';
import { system, transact, type Command, type Services } from '../../platform/commands';
import type { Db } from '../../platform/database';
import type { Job } from '../../platform/jobs/scheduler';
import { alertOnNearExpiry } from './alerts';
import { isNamedIn } from './batches';
import { Shelf } from './shelf';

const itemsWithExpired = (db: Db, today: string) => db.selectFrom('stockItems').where('nextExpiry', '<', today);

/** Shops are left out: they rarely record their sales, so most of what their books show is long sold. */
const unwarned = (db: Db, today: string) =>
  db
    .selectFrom('batches')
    .innerJoin('stockBatches as held', (join) =>
      join.onRef('held.productId', '=', 'batches.productId').onRef('held.batchNo', '=', 'batches.batchNo'),
    )
    .innerJoin('orgs', 'orgs.id', 'held.orgId')
    .where('expiry', '>=', today)
    .where('expiry', '<=', nearExpiryUntil(today))
    .where(isNamedIn('held'))
    .where('onHand', '>', 0)
    .where('warned', '=', false)
    .where('orgs.type', '!=', 'retailer');

async function reviewShelf(tx: Command, orgId: string): Promise<void> {
  await tx.db.lock('orgs', [orgId]);
  const expired = await itemsWithExpired(tx.db, tx.today).select('productId').where('orgId', '=', orgId).execute();
  await Shelf.open(
    tx,
    orgId,
    expired.map(({ productId }) => productId),
  );

  const near = await unwarned(tx.db, tx.today)
    .select(['held.productId', 'held.batchNo', 'onHand', 'expiry'])
    .$narrowType<{ expiry: string }>()
    .where('held.orgId', '=', orgId)
    .execute();
  await alertOnNearExpiry(tx, orgId, near);
  await tx.db.updateRows(
    'stockBatches',
    ['orgId', 'productId', 'batchNo'],
    near.map(({ productId, batchNo }) => ({ orgId, productId, batchNo, warned: true })),
  );
}

export const reviewExpiry: Job = {
  name: 'review expiry',
  every: 'day',
  async run(services: Services) {
    const { reader } = services.database;
    const today = businessDate(services.clock());
    const due = await itemsWithExpired(reader, today)
      .select('orgId')
      .union(unwarned(reader, today).select('held.orgId'))
      .execute();
    for (const { orgId } of due) await transact(services, system, (tx) => reviewShelf(tx, orgId));
  },
};
