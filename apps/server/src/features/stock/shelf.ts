import {
  availableOf,
  isWorse,
  levelOf,
  UNNAMED_BATCH,
  type AdjustmentReason,
  type LedgerType,
} from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import { anyOf, prepared, type NewRow, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { alertOn } from './alerts';
import { trimReservations } from './trim-reservations';

export type StockItemRow = Row<'stockItems'>;

export interface Move {
  productId: string;
  batchNo?: string;
  /** The change of on hand. */
  qty: number;
  unsaleableQty?: number;
}

export interface Cause {
  type: LedgerType;
  refId: string;
  reason?: AdjustmentReason;
}

interface Place {
  orgId: string;
  productIds: string[];
}

const itemsAt = prepared((db, { orgId, productIds }: Place) =>
  db.selectFrom('stockItems').selectAll().where('orgId', '=', orgId).where(anyOf('productId', productIds)),
);

const batchesAt = prepared((db, { orgId, productIds }: Place) =>
  db
    .selectFrom('stockBatches as held')
    .leftJoin('batches', (join) =>
      join.onRef('batches.productId', '=', 'held.productId').onRef('batches.batchNo', '=', 'held.batchNo'),
    )
    .select(['held.productId', 'held.batchNo', 'onHand', 'unsaleable', 'expiry', 'mrp'])
    .where('orgId', '=', orgId)
    .where(anyOf('held.productId', productIds))
    .where((eb) => eb.or([eb('onHand', '>', 0), eb('unsaleable', '>', 0)])),
);

export type HeldBatch = Awaited<ReturnType<typeof batchesAt>>[number];

/**
 * The only writer of stock. It loads some products of an organisation that is already locked, takes changes in memory,
 * and saves them with their ledger entries in a fixed number of statements.
 */
export class Shelf {
  private readonly entries: NewRow<'stockEntries'>[] = [];
  private readonly movedBatches = new Map<HeldBatch, string>();

  private constructor(
    private readonly tx: Command,
    private readonly orgId: string,
    private readonly items: Map<string, StockItemRow>,
    private readonly batches: Map<string, HeldBatch[]>,
  ) {}

  /** Reserving moves no batch, so it need not load them. */
  static async open(tx: Command, orgId: string, productIds: string[], { withBatches = true } = {}): Promise<Shelf> {
    const items = new Map((await itemsAt(tx.db, { orgId, productIds })).map((item) => [item.productId, item]));
    const batches = new Map<string, HeldBatch[]>();
    if (withBatches) {
      for (const productId of productIds) batches.set(productId, []);
      for (const batch of await batchesAt(tx.db, { orgId, productIds })) batches.get(batch.productId)?.push(batch);
    }
    return new Shelf(tx, orgId, items, batches);
  }

  item(productId: string): StockItemRow {
    let item = this.items.get(productId);
    if (!item) {
      item = { orgId: this.orgId, productId, onHand: 0, reserved: 0, unsaleable: 0, reorderLevel: 0, level: 'out' };
      this.items.set(productId, item);
    }
    return item;
  }

  available(productId: string): number {
    return availableOf(this.item(productId));
  }

  batchesOf(productId: string): HeldBatch[] {
    const batches = this.batches.get(productId);
    if (!batches) throw new Error('The shelf was opened without the batches of this product');
    return batches;
  }

  batch(productId: string, batchNo = UNNAMED_BATCH): HeldBatch {
    const batches = this.batchesOf(productId);
    let batch = batches.find((held) => held.batchNo === batchNo);
    if (!batch) batches.push((batch = { productId, batchNo, onHand: 0, unsaleable: 0, expiry: null, mrp: null }));
    return batch;
  }

  move({ productId, batchNo = UNNAMED_BATCH, qty, unsaleableQty = 0 }: Move, { type, refId, reason }: Cause): void {
    if (qty === 0 && unsaleableQty === 0) return;
    const batch = this.batch(productId, batchNo);
    for (const holding of [this.item(productId), batch]) {
      holding.onHand += qty;
      holding.unsaleable += unsaleableQty;
    }
    this.movedBatches.set(batch, productId);
    const { orgId, tx } = this;
    this.entries.push({
      id: newId(),
      orgId,
      productId,
      batchNo,
      qty,
      unsaleableQty,
      type,
      refId,
      reason,
      at: tx.now,
      byUserId: tx.caller.userId,
    });
  }

  async save(): Promise<void> {
    const { tx, orgId } = this;
    const items = [...this.items.values()];
    await trimReservations(
      tx,
      orgId,
      items.filter((item) => availableOf(item) < 0),
    );

    const worsened = items.filter((item) => isWorse(levelOf(item), item.level));
    for (const item of items) item.level = levelOf(item);
    await alertOn(tx, orgId, worsened);

    await tx.db.upsertRows('stockItems', items, {
      key: ['orgId', 'productId'],
      set: ['onHand', 'reserved', 'unsaleable', 'reorderLevel', 'level'],
    });
    await tx.db.upsertRows(
      'stockBatches',
      Array.from(this.movedBatches, ([{ batchNo, onHand, unsaleable }, productId]) => ({
        orgId,
        productId,
        batchNo,
        onHand,
        unsaleable,
      })),
      { key: ['orgId', 'productId', 'batchNo'], set: ['onHand', 'unsaleable'] },
    );
    tx.append('stockEntries', this.entries);
    tx.changed('stock', ['admins', `org:${orgId}`]);
    tx.changed('availability', [`org:${orgId}`, `buyersOf:${orgId}`]);
  }
}

export async function moveStock(tx: Command, orgId: string, moves: Move[], cause: Cause): Promise<void> {
  const shelf = await Shelf.open(
    tx,
    orgId,
    moves.map(({ productId }) => productId),
  );
  for (const move of moves) shelf.move(move, cause);
  await shelf.save();
}
