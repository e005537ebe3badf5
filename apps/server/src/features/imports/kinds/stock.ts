import { sumBy } from '@dms/domain/core';
import { importNotes, importRefusals, rowProblems, Unreadable } from '@dms/domain/imports';
import { stockRefusals, UNNAMED_BATCH, type BatchLabel } from '@dms/domain/stock';
import { sql } from 'kysely';
import type { Command } from '../../../platform/commands';
import { anyOf, type Db } from '../../../platform/database';
import { newId } from '../../../platform/ids';
import { findOrg } from '../../access';
import { currentRange, type ProductRow } from '../../catalog';
import { batchKey, disagreement, findBatches, recordBatches, Shelf, type BatchRef } from '../../stock';
import type { Entry, Planner, Review } from '../review';
import { Directory } from './directory';
import { groupBy } from '../../receivables';
import { piecesIn } from './pieces';
import { productFinder } from './range';

interface Line extends BatchRef, BatchLabel {
  entry: Entry<'stock'>;
  product: ProductRow;
  orgId: string;
  qty: number;
}

interface Change extends Line {
  /** What was on hand when the plan was made. */
  onHand: number;
  difference: number;
}

/** Each batch's ledger in brief: what is on hand, what was entered as opening stock, and whether it has moved since. */
async function ledgersAt(db: Db, orgId: string, productIds: string[]) {
  const ledgers = await db
    .selectFrom('stockEntries')
    .select(['productId', 'batchNo', db.fn.sum<number>('qty').as('onHand')])
    .select(sql<number>`sum(case when reason = 'opening' then qty else 0 end)`.as('opening'))
    .select(sql<number>`sum(case when reason = 'opening' then 0 else 1 end)`.as('moves'))
    .where('orgId', '=', orgId)
    .where(anyOf('productId', productIds))
    .groupBy(['productId', 'batchNo'])
    .execute();
  return groupBy(ledgers, ({ productId }) => productId);
}

async function compareWithShelf(db: Db, review: Review<'stock'>, orgId: string, lines: Line[]): Promise<Change[]> {
  const productIds = lines.map(({ productId }) => productId);
  const ledgersOf = await ledgersAt(db, orgId, productIds);
  const items = await db
    .selectFrom('stockItems')
    .select(['productId', 'reorderLevel'])
    .where('orgId', '=', orgId)
    .execute();
  const reorderLevels = new Map(items.map(({ productId, reorderLevel }) => [productId, reorderLevel]));

  return lines.flatMap((line) => {
    const { entry, product, productId, batchNo, qty } = line;
    const ledgers = ledgersOf.get(productId) ?? [];
    const ledger = ledgers.find((held) => held.batchNo === batchNo);
    const { onHand = 0, opening = 0, moves = 0 } = ledger ?? {};
    const isWholeProduct = batchNo === UNNAMED_BATCH && qty === sumBy(ledgers, (held) => held.onHand);
    // The same file must change nothing, also after some of its stock has been sold.
    const isAsItStands = qty === onHand || (qty > 0 && qty === opening) || isWholeProduct;
    const { reorderLevel = reorderLevels.get(productId) ?? 0 } = entry.values;

    if (isAsItStands && reorderLevel === (reorderLevels.get(productId) ?? 0)) review.settle(entry, 'unchanged');
    else if (!isAsItStands && batchNo === UNNAMED_BATCH && product.tracksBatches)
      review.refuse(entry, 'batchNo', stockRefusals.batchNeeded(product.name).sentence);
    else if (!isAsItStands && moves > 0) review.refuse(entry, 'qty', rowProblems.stockHasMoved(onHand));
    else {
      review.settle(entry, ledger || isAsItStands ? 'changed' : 'created');
      return [{ ...line, onHand, difference: isAsItStands ? 0 : qty - onHand }];
    }
    return [];
  });
}

async function stockShelves(tx: Command, changes: Change[]): Promise<void> {
  const byHolder = groupBy(changes, ({ orgId }) => orgId);
  await tx.db.lock('orgs', [...byHolder.keys()]);
  await recordBatches(tx, changes);
  for (const [orgId, lines] of byHolder) {
    const shelf = await Shelf.open(
      tx,
      orgId,
      lines.map(({ productId }) => productId),
    );
    const cause = { type: 'Adjust', refId: newId(), reason: 'opening' } as const;
    for (const { productId, batchNo, onHand, difference, entry } of lines) {
      if (difference !== 0 && shelf.batch(productId, batchNo).onHand !== onHand)
        throw importRefusals.changedMeanwhile();
      shelf.move({ productId, batchNo, qty: difference }, cause);
      const item = shelf.item(productId);
      item.reorderLevel = entry.values.reorderLevel ?? item.reorderLevel;
    }
    await shelf.save();
  }
}

export const planStock: Planner<'stock'> = async (reader, review) => {
  const { db, caller } = reader;
  const own = await findOrg(db, caller.orgId);
  const findProduct = productFinder(await currentRange(db), review);
  const directory = review.has('holder') ? await Directory.load(reader) : undefined;
  if (caller.role === 'admin') review.notes.add(importNotes.stockOf(own.name));

  const read: Line[] = [];
  for await (const entry of review.entries()) {
    const { holder: holderName, batchNo = UNNAMED_BATCH, expiry = null, mrp } = entry.values;
    if (!review.has('qty') && !review.need(entry, 'qty')) continue;
    // Stock reports leave the quantity blank for what is not in stock.
    if (entry.values.qty === undefined) {
      review.settle(entry, 'unchanged');
      continue;
    }
    const holder =
      holderName && directory ? directory.find(holderName, ({ id }) => caller.role === 'admin' || id === own.id) : own;
    const found = findProduct(entry);
    const qty = found && piecesIn(review, entry, found.product);
    if (holder instanceof Unreadable) review.refuse(entry, 'holder', holder.sentence);
    if (holder instanceof Unreadable || !found || qty === undefined) continue;
    const { product } = found;
    const line = { entry, product, orgId: holder.id, productId: product.id, batchNo, expiry, mrp: mrp || null, qty };
    if (expiry && !batchNo) review.refuse(entry, 'batchNo', stockRefusals.batchNeeded(product.name).sentence);
    else if (review.isFirstWith(entry, found.field, `${holder.id} ${batchKey(line)}`)) read.push(line);
  }

  const recordOf = await findBatches(db, read);
  const firsts = new Map<string, Line>();
  const agreed = read.filter((line) => {
    if (!firsts.has(batchKey(line))) firsts.set(batchKey(line), line);
    const wrong = line.batchNo && disagreement(line, recordOf(line) ?? firsts.get(batchKey(line)) ?? line);
    if (wrong) review.refuse(line.entry, wrong.field, wrong.refusal.sentence);
    return !wrong;
  });

  const changes: Change[] = [];
  for (const [orgId, lines] of groupBy(agreed, (line) => line.orgId))
    for (const change of await compareWithShelf(db, review, orgId, lines)) changes.push(change);
  return { apply: (tx) => stockShelves(tx, changes) };
};
