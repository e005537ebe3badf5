import { refuse, sumBy, type Input } from '@dms/domain/core';
import { pickBatches, stockRefusals, UNNAMED_BATCH, type stockRoutes } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { findOrg, ownOrgOr } from '../access';
import { findProducts } from '../catalog';
import { batchKey, findBatches, recordBatches } from './batches';
import { Shelf } from './shelf';

/** The shelf of the caller, or of any partner that the admin names, for one adjustment. */
async function openOwnShelf(tx: Command, named: string | undefined, lines: { productId: string }[]) {
  const orgId = ownOrgOr(tx.caller, named);
  await tx.db.lock('orgs', [orgId]);
  const id = newId();
  tx.concerns({ id, label: (await findOrg(tx.db, orgId)).name, sellerOrgId: orgId });
  const productIds = lines.map(({ productId }) => productId);
  const productOf = await findProducts(tx.db, productIds);
  return { id, productOf, shelf: await Shelf.open(tx, orgId, productIds) };
}

export async function adjustStock(tx: Command, { orgId, reason, lines }: Input<typeof stockRoutes.adjust>) {
  const { id, shelf, productOf } = await openOwnShelf(tx, orgId, lines);
  const cause = { type: 'Adjust', refId: id, reason } as const;

  for (const [index, { productId, qty, batchNo, expiry, mrp }] of lines.entries()) {
    const { name, tracksBatches } = productOf(productId);
    if (qty < 0) continue;
    if (!batchNo && (tracksBatches || expiry || mrp))
      throw stockRefusals.batchNeeded(name).at(`lines.${index}.batchNo`);
    shelf.move({ productId, batchNo, qty }, cause);
  }

  const isSpoilt = reason === 'damage' || reason === 'expiry';
  for (const [index, { productId, qty, batchNo }] of lines.entries()) {
    if (qty > 0) continue;
    const held = batchNo === undefined ? shelf.batchesOf(productId) : [shelf.batch(productId, batchNo)];
    const onHand = sumBy(held, (batch) => batch.onHand);
    if (onHand < -qty) throw stockRefusals.belowZero(productOf(productId).name, onHand).at(`lines.${index}.qty`);
    for (const { batchNo: from, pieces } of pickBatches(held, -qty))
      shelf.move({ productId, batchNo: from, qty: -pieces, unsaleableQty: isSpoilt ? pieces : 0 }, cause);
  }

  await recordBatches(
    tx,
    lines.map((line) => ({ ...line, batchNo: line.batchNo ?? UNNAMED_BATCH })),
  );
  await shelf.save();
  return { id };
}

export async function postCount(tx: Command, { orgId, lines }: Input<typeof stockRoutes.count>) {
  const { id, shelf, productOf } = await openOwnShelf(tx, orgId, lines);
  const recordOf = await findBatches(tx.db, lines);
  const seen = new Set<string>();
  for (const [index, line] of lines.entries()) {
    const { productId, batchNo, expected, counted } = line;
    const { name } = productOf(productId);
    if (seen.has(batchKey(line))) throw stockRefusals.countedTwice().at(`lines.${index}.batchNo`);
    seen.add(batchKey(line));
    if (batchNo !== UNNAMED_BATCH && !recordOf(line))
      throw stockRefusals.batchNeeded(name).at(`lines.${index}.batchNo`);
    // Goods that moved during the count would otherwise be booked as a difference.
    if (shelf.batch(productId, batchNo).onHand !== expected) throw refuse.stockChanged().with({ productId });
    shelf.move({ productId, batchNo, qty: counted - expected }, { type: 'Adjust', refId: id, reason: 'count' });
  }
  await shelf.save();
  return { id, differences: lines.filter(({ expected, counted }) => expected !== counted).length };
}

export async function writeOffStock(tx: Command, { orgId, lines }: Input<typeof stockRoutes.writeOff>) {
  const { id, shelf, productOf } = await openOwnShelf(tx, orgId, lines);
  for (const [index, { productId, batchNo, qty }] of lines.entries()) {
    const { name } = productOf(productId);
    const { unsaleable } = shelf.batch(productId, batchNo);
    if (qty > unsaleable) throw stockRefusals.notThatManyUnsaleable(name, unsaleable).at(`lines.${index}.qty`);
    shelf.move({ productId, batchNo, qty: 0, unsaleableQty: -qty }, { type: 'Adjust', refId: id, reason: 'writeOff' });
  }
  await shelf.save();
  return { id };
}
