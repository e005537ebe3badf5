import { found, orgTypes, sumBy, type Input } from '@dms/domain/core';
import type { BatchTrace, recallRoutes } from '@dms/domain/recalls';
import { sql } from 'kysely';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, total, type Db } from '../../platform/database';
import { holdingsOf, inTransitOf, isNamedIn, type BatchRef } from '../stock';

const held = sql<number>`"onHand" + unsaleable`;

export const batchesOnRecord = (db: Db) =>
  db
    .selectFrom('batches')
    .innerJoin('products', 'products.id', 'batches.productId')
    .leftJoin('recalls', (join) =>
      join.onRef('recalls.productId', '=', 'batches.productId').onRef('recalls.batchNo', '=', 'batches.batchNo'),
    )
    .select(['batches.productId', 'batches.batchNo', 'expiry', 'batches.mrp', 'sku', 'name', 'unit', 'caseSize']);

export const findBatchesByWords = ({ db }: Reader, input: Input<typeof recallRoutes.batches>) =>
  pageBy(
    batchesOnRecord(db)
      .select('recalls.id as recallId')
      .where(matches(input.q, ['batches.batchNo', 'name', 'sku'])),
    input,
    ['batches.batchNo', 'batches.productId'],
    'asc',
  );

export async function whereaboutsOf(db: Db, batch: BatchRef) {
  const rows = await holdingsOf(db, batch)
    .innerJoin('orgs', 'orgs.id', 'orgId')
    .select(['type', db.fn.countAll<number>().as('holders'), total(held).as('held')])
    .where(held, '>', 0)
    .groupBy('type')
    .execute();
  const { inTransit } = await inTransitOf(db, batch)
    .select(total(sql`-sent.qty`).as('inTransit'))
    .executeTakeFirstOrThrow();
  const tiers = orgTypes.map((type) => rows.find((row) => row.type === type) ?? { type, holders: 0, held: 0 });
  return { tiers, inTransit, out: inTransit + sumBy(tiers, (tier) => (tier.type === 'company' ? 0 : tier.held)) };
}

export async function traceBatch({ db }: Reader, { productId, batchNo }: BatchRef): Promise<BatchTrace> {
  const record = await batchesOnRecord(db)
    .select('recalls.id as recallId')
    .where('batches.productId', '=', productId)
    .where('batches.batchNo', '=', batchNo)
    .executeTakeFirst();
  return { ...found(record), ...(await whereaboutsOf(db, { productId, batchNo })) };
}

/** The batch's ledger as a caller may read it: all of it, or a seller's own entries and its buyers' side of its trade. */
function entriesSeenBy({ db, caller }: Reader, { productId, batchNo }: BatchRef) {
  const entries = db
    .selectFrom('stockEntries as entry')
    .where('entry.productId', '=', productId)
    .where('entry.batchNo', '=', batchNo)
    .where(isNamedIn('entry'));
  if (caller.role === 'admin') return entries;
  const isOwnTrade = (table: 'deliveryNotes' | 'invoices' | 'returns') =>
    sql<boolean>`exists (select 1 from ${sql.table(table)} where id = entry."refId" and "sellerOrgId" = ${caller.orgId})`;
  return entries.where((eb) =>
    eb.or([
      eb('entry.orgId', '=', caller.orgId),
      isOwnTrade('deliveryNotes'),
      isOwnTrade('invoices'),
      isOwnTrade('returns'),
    ]),
  );
}

export async function listHolders(reader: Reader, input: Input<typeof recallRoutes.holders>) {
  const { db, caller } = reader;
  const { productId, batchNo, type, holding } = input;
  const batch = { productId, batchNo };
  const moved = sql<number>`entry.qty + entry."unsaleableQty"`;
  const none = sql<number>`0`;
  let onTheRoad = inTransitOf(db, batch);
  if (caller.role !== 'admin')
    onTheRoad = onTheRoad.where((eb) =>
      eb.or([eb('note.sellerOrgId', '=', caller.orgId), eb('note.buyerOrgId', '=', caller.orgId)]),
    );
  const moves = entriesSeenBy(reader, batch)
    .select([
      'entry.orgId',
      moved.as('held'),
      none.as('inTransit'),
      sql<number>`case when entry.type = 'GRN' then ${moved} else 0 end`.as('received'),
      sql<number>`case when entry.type = 'Return' and ${moved} < 0 then -(${moved}) else 0 end`.as('returned'),
    ])
    .unionAll(
      onTheRoad.select([
        'note.buyerOrgId as orgId',
        none.as('held'),
        sql<number>`-sent.qty`.as('inTransit'),
        none.as('received'),
        none.as('returned'),
      ]),
    );
  const sums = db
    .selectFrom(moves.as('moves'))
    .select('orgId')
    .select((['held', 'inTransit', 'received', 'returned'] as const).map((figure) => total(figure).as(figure)))
    .groupBy('orgId');

  let holders = db
    .selectFrom(sums.as('sums'))
    .innerJoin('orgs', 'orgs.id', 'orgId')
    .leftJoin('orgs as seller', 'seller.id', 'orgs.parentOrgId')
    .select([
      'orgs.id',
      'orgs.name',
      'orgs.type',
      'orgs.phone',
      'seller.name as sellerName',
      'held',
      'inTransit',
      'received',
      'returned',
    ])
    .where(matches(input.q, ['orgs.name']));
  if (type) holders = holders.where('orgs.type', '=', type);
  if (holding) holders = holders.where(sql`held + "inTransit"`, '>', 0);
  return pageBy(holders, input, ['orgs.name', 'orgs.id'], 'asc');
}
