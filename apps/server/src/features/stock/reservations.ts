import { refuse, sumBy, type ProductQty } from '@dms/domain/core';
import { pickBatches, stockRefusals, type BatchLabel } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import { anyOf, prepared } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { BatchOnRecord } from '../../schema';
import { findProducts } from '../catalog';
import { Shelf } from './shelf';

interface OrderRef {
  id: string;
  sellerOrgId: string;
}

const idsOf = (lines: { productId: string }[]) => lines.map(({ productId }) => productId);

const takeReservations = prepared((db, { orderId, productIds }: { orderId: string; productIds: string[] }) =>
  db.deleteFrom('reservations').where('orderId', '=', orderId).where(anyOf('productId', productIds)).returningAll(),
);

export async function reserveStock(
  tx: Command,
  { id: orderId, sellerOrgId: orgId }: OrderRef,
  lines: ProductQty[],
): Promise<void> {
  const shelf = await Shelf.open(tx, orgId, idsOf(lines), { withBatches: false });
  for (const { productId, qty } of lines) {
    const available = shelf.available(productId);
    if (qty > available) {
      const { name } = (await findProducts(tx.db, [productId]))(productId);
      throw stockRefusals.notEnoughStock(name, available).with({ productId, available });
    }
    shelf.item(productId).reserved += qty;
  }
  const madeId = newId();
  await tx.db.insertRows(
    'reservations',
    lines.map(({ productId, qty }) => ({ orderId, productId, orgId, pieces: qty, madeId })),
  );
  await shelf.save();
}

export async function releaseStock(tx: Command, { id: orderId, sellerOrgId }: OrderRef): Promise<void> {
  const productIds = idsOf(
    await tx.db.selectFrom('reservations').select('productId').where('orderId', '=', orderId).execute(),
  );
  if (productIds.length === 0) return;
  // Opening may find expired stock and trim these reservations, so they are taken only afterwards.
  const shelf = await Shelf.open(tx, sellerOrgId, productIds, { withBatches: false });
  for (const { productId, pieces } of await takeReservations(tx.db, { orderId, productIds }))
    shelf.item(productId).reserved -= pieces;
  await shelf.save();
}

export interface LineToShip extends ProductQty {
  /** The batches that the seller chose. Without them, the earliest expiry goes first. */
  batches?: { batchNo: string; pieces: number }[];
  /** What one piece is billed at, tax included. No batch with a lower MRP goes. */
  piecePrice?: number;
}

export interface Picked extends ProductQty {
  batches: BatchOnRecord[];
}

function pick(shelf: Shelf, { productId, qty, batches: chosen, piecePrice = 0 }: LineToShip): BatchOnRecord[] {
  const isTooCheap = ({ mrp }: BatchLabel) => mrp !== null && mrp < piecePrice;
  let offered = shelf.batchesOf(productId);
  if (chosen) {
    if (sumBy(chosen, ({ pieces }) => pieces) !== qty) throw stockRefusals.batchesDoNotAddUp(qty).with({ productId });
    const chosenOf = (batchNo: string) => sumBy(chosen, (batch) => (batch.batchNo === batchNo ? batch.pieces : 0));
    offered = offered.map((batch) => ({ ...batch, onHand: Math.min(batch.onHand, chosenOf(batch.batchNo)) }));
  }
  const picked = pickBatches(
    offered.filter((batch) => !isTooCheap(batch)),
    qty,
  );
  if (sumBy(picked, ({ pieces }) => pieces) === qty) return picked;
  const cheap = offered.find((batch) => batch.onHand > 0 && isTooCheap(batch));
  throw (cheap?.mrp ? stockRefusals.aboveBatchMrp(cheap.batchNo, cheap.mrp) : refuse.stockChanged()).with({
    productId,
  });
}

/** Takes goods off the shelf for a delivery note: from the order's own reservation first, then from what is free. */
export async function shipStock(tx: Command, order: OrderRef, lines: LineToShip[], noteId: string): Promise<Picked[]> {
  const productIds = idsOf(lines);
  const shelf = await Shelf.open(tx, order.sellerOrgId, productIds);
  const reservations = new Map(
    (await takeReservations(tx.db, { orderId: order.id, productIds })).map((held) => [held.productId, held]),
  );

  const picked = lines.map((line) => {
    const { productId, qty } = line;
    const reservation = reservations.get(productId);
    const reserved = Math.min(qty, reservation?.pieces ?? 0);
    if (qty - reserved > shelf.available(productId)) throw refuse.stockChanged().with({ productId });
    if (reservation) reservation.pieces -= reserved;
    shelf.item(productId).reserved -= reserved;
    const batches = pick(shelf, line);
    for (const { batchNo, pieces } of batches)
      shelf.move({ productId, batchNo, qty: -pieces }, { type: 'Dispatch', refId: noteId });
    return { productId, qty, batches };
  });

  await tx.db.insertRows(
    'reservations',
    [...reservations.values()].filter(({ pieces }) => pieces > 0),
  );
  await shelf.save();
  return picked;
}
