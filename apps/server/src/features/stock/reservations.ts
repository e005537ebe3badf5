import { refuse, type ProductQty } from '@dms/domain/core';
import { stockRefusals } from '@dms/domain/stock';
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

export async function releaseStock(tx: Command, order: OrderRef): Promise<void> {
  const held = await tx.db.deleteFrom('reservations').where('orderId', '=', order.id).returningAll().execute();
  if (held.length === 0) return;
  const shelf = await Shelf.open(tx, order.sellerOrgId, idsOf(held), { withBatches: false });
  for (const { productId, pieces } of held) shelf.item(productId).reserved -= pieces;
  await shelf.save();
}

export interface Picked extends ProductQty {
  batches: BatchOnRecord[];
}

/** Earliest expiry first, never an expired batch. */
function pick(shelf: Shelf, { productId, qty }: ProductQty, today: string): BatchOnRecord[] {
  const lasts = (expiry: string | null) => expiry ?? '9999';
  const saleable = shelf.batchesOf(productId).filter(({ onHand, expiry }) => onHand > 0 && lasts(expiry) >= today);
  const picked: BatchOnRecord[] = [];
  let wanted = qty;
  for (const { batchNo, expiry, mrp, onHand } of saleable.sort((a, b) =>
    lasts(a.expiry).localeCompare(lasts(b.expiry)),
  )) {
    const pieces = Math.min(wanted, onHand);
    if (pieces > 0) picked.push({ batchNo, expiry, mrp, pieces });
    wanted -= pieces;
  }
  if (wanted > 0) throw refuse.stockChanged().with({ productId });
  return picked;
}

/** Takes goods off the shelf for a delivery note: from the order's own reservation first, then from what is free. */
export async function shipStock(tx: Command, order: OrderRef, lines: ProductQty[], noteId: string): Promise<Picked[]> {
  const productIds = idsOf(lines);
  const shelf = await Shelf.open(tx, order.sellerOrgId, productIds);
  const reservations = new Map(
    (await takeReservations(tx.db, { orderId: order.id, productIds })).map((held) => [held.productId, held]),
  );

  const picked = lines.map(({ productId, qty }) => {
    const reservation = reservations.get(productId);
    const reserved = Math.min(qty, reservation?.pieces ?? 0);
    if (qty - reserved > shelf.available(productId)) throw refuse.stockChanged().with({ productId });
    if (reservation) reservation.pieces -= reserved;
    shelf.item(productId).reserved -= reserved;
    const batches = pick(shelf, { productId, qty }, tx.today);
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
