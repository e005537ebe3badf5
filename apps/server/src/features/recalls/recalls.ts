import { found, phrase, type Input } from '@dms/domain/core';
import { recallRefusals, type Recall, type recallRoutes } from '@dms/domain/recalls';
import { sql, type InferResult } from 'kysely';
import type { Command, Reader } from '../../platform/commands';
import { anyOf, matches, pageBy } from '../../platform/database';
import { newId } from '../../platform/ids';
import { findProducts } from '../catalog';
import { notifyUsers } from '../notifications';
import { changeBatch } from '../stock';
import { batchesOnRecord, whereaboutsOf } from './trace';

function visibleRecalls({ db, caller }: Reader) {
  const ofBatch = sql`"productId" = batches."productId" and "batchNo" = batches."batchNo" and "orgId" = ${caller.orgId}`;
  const recalls = batchesOnRecord(db)
    .select(['recalls.id', 'reason', 'at', 'outAtStart'])
    .select(sql<number>`coalesce((select "onHand" + unsaleable from "stockBatches" where ${ofBatch}), 0)`.as('held'))
    .where('recalls.id', 'is not', null)
    .$narrowType<{ id: string; reason: string; at: string; outAtStart: number }>();
  if (caller.role === 'admin') return recalls;
  const told = db.selectFrom('recallParties').select('recallId').where('orgId', '=', caller.orgId);
  return recalls.where((eb) =>
    eb.or([eb('recalls.id', 'in', told), sql<boolean>`exists (select 1 from "stockBatches" where ${ofBatch})`]),
  );
}

async function withProgress(
  { db, caller }: Reader,
  recall: InferResult<ReturnType<typeof visibleRecalls>>[number],
): Promise<Recall> {
  if (caller.role !== 'admin') return { ...recall, progress: null };
  const { out } = await whereaboutsOf(db, recall);
  return { ...recall, progress: { outAtStart: Math.max(recall.outAtStart, out), outNow: out } };
}

export async function getRecall(reader: Reader, { id }: { id: string }): Promise<Recall> {
  return withProgress(reader, found(await visibleRecalls(reader).where('recalls.id', '=', id).executeTakeFirst()));
}

export async function listRecalls(reader: Reader, input: Input<typeof recallRoutes.list>) {
  const recalls = visibleRecalls(reader).where(matches(input.q, ['batches.batchNo', 'name', 'sku']));
  const page = await pageBy(recalls, input, ['recalls.id']);
  return { ...page, items: await Promise.all(page.items.map((recall) => withProgress(reader, recall))) };
}

export async function startRecall(
  tx: Command,
  { productId, batchNo, reason }: Input<typeof recallRoutes.start>,
): Promise<Recall> {
  const { db, now: at } = tx;
  const batch = { productId, batchNo };
  const { before, reachedOrgIds } = await changeBatch(tx, batch, { recalledAt: at });
  if (before.recalledAt) throw recallRefusals.alreadyRecalled(batchNo);

  const id = newId();
  const { out: outAtStart } = await whereaboutsOf(db, batch);
  await db.insertRows('recalls', [{ id, ...batch, reason, outAtStart, at, byUserId: tx.caller.userId }]);
  await db.insertRows(
    'recallParties',
    reachedOrgIds.map((orgId) => ({ orgId, recallId: id })),
  );

  // Sellers whose shelves are empty are told too: the goods come back through them.
  const readers = await db
    .selectFrom('users')
    .select('id')
    .where(anyOf('orgId', reachedOrgIds))
    .where('active', '=', true)
    .where('role', '!=', 'salesRep')
    .execute();
  const { name } = (await findProducts(db, [productId]))(productId);
  notifyUsers(
    tx,
    readers.map((user) => user.id),
    {
      kind: 'recall',
      refId: id,
      title: phrase('Batch recalled', 'बैच वापस मँगाया गया'),
      body: phrase(
        `Stop selling ${name}, batch ${batchNo}, and send it back`,
        `${name}, बैच ${batchNo} बेचना बंद करें और वापस भेजें`,
      ),
    },
  );
  tx.changed('recalls', ['admins', ...reachedOrgIds.map((orgId) => `org:${orgId}` as const)]);
  tx.concerns({ id, label: `${name} ${batchNo}` });
  return getRecall(tx, { id });
}
