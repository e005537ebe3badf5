import { found, type Input } from '@dms/domain/core';
import type { BatchLabel, stockRoutes } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import type { Db, Row } from '../../platform/database';
import { batchKey, findBatches, isNamedIn, type BatchRef } from './batches';
import { Shelf } from './shelf';

/** The batch's lines on delivery notes that have not been received. */
export const inTransitOf = (db: Db, { productId, batchNo }: BatchRef) =>
  db
    .selectFrom('stockEntries as sent')
    .innerJoin('deliveryNotes as note', 'note.id', 'sent.refId')
    .where('sent.productId', '=', productId)
    .where('sent.batchNo', '=', batchNo)
    .where(isNamedIn('sent'))
    .where('sent.type', '=', 'Dispatch')
    .where('note.status', '=', 'Dispatched');

export const holdingsOf = (db: Db, { productId, batchNo }: BatchRef) =>
  db
    .selectFrom('stockBatches')
    .where('productId', '=', productId)
    .where('batchNo', '=', batchNo)
    .where(isNamedIn('stockBatches'));

/** Locks everyone who has held the batch or is about to. It may travel on meanwhile, so this goes on until none is new. */
async function lockHolders({ db }: Command, batch: BatchRef): Promise<string[]> {
  const locked = new Set<string>();
  for (;;) {
    const reached = await holdingsOf(db, batch)
      .select('orgId')
      .union(inTransitOf(db, batch).select('note.buyerOrgId as orgId'))
      .execute();
    const fresh = reached.map(({ orgId }) => orgId).filter((orgId) => !locked.has(orgId));
    if (fresh.length === 0) return [...locked];
    await db.lock('orgs', fresh);
    for (const orgId of fresh) locked.add(orgId);
  }
}

/** Changes a batch's record, and has every shelf that holds it take notice. */
export async function changeBatch(
  tx: Command,
  { productId, batchNo }: BatchRef,
  changes: Partial<Omit<Row<'batches'>, keyof BatchRef>>,
): Promise<{ before: Row<'batches'>; reachedOrgIds: string[] }> {
  const batch = { productId, batchNo };
  const reachedOrgIds = await lockHolders(tx, batch);
  await tx.db.lockName(`batch ${batchKey(batch)}`);
  const before = found((await findBatches(tx.db, [batch]))(batch));
  await tx.db.updateRows('batches', ['productId', 'batchNo'], [{ ...before, ...changes }]);
  for (const { orgId } of await holdingsOf(tx.db, batch).select('orgId').where('onHand', '>', 0).execute())
    await (await Shelf.open(tx, orgId, [productId])).save();
  return { before, reachedOrgIds };
}

export async function correctBatch(tx: Command, input: Input<typeof stockRoutes.correctBatch>): Promise<BatchLabel> {
  const { productId, batchNo, ...changes } = input;
  tx.concerns({ id: productId, label: batchNo });
  tx.changed('stock', ['admins']);
  return { ...(await changeBatch(tx, { productId, batchNo }, changes)).before, ...changes };
}
