import {
  availableOf,
  hasExpired,
  isWorse,
  levelOf,
  UNNAMED_BATCH,
  type LedgerReason,
  type LedgerType,
} from '@dms/domain/stock';
import { system, type Command } from '../../platform/commands';
import { anyOf, prepared, type NewRow, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';
import { alertOn, alertOnExpired } from './alerts';
import { findBatches } from './batches';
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
  reason?: LedgerReason;
  /** The caller, unless given. */
  byUserId?: string;
}

interface Place {
  orgId: string;
  productIds: string[];
}

const itemsAt = prepared((db, { orgId, productIds }: Place) =>
  db
    .selectFrom('stockItems')
    .selectAll()
    .where(anyOf('productId', productIds, ['orgId', orgId]))
    .orderBy('productId')
    .forNoKeyUpdate(),
);

const batchesAt = prepared((db, { orgId, productIds }: Place) =>
  db
    .selectFrom('stockBatches as held')
    .leftJoin('batches', (join) =>
      join.onRef('batches.productId', '=', 'held.productId').onRef('batches.batchNo', '=', 'held.batchNo'),
    )
    .select(['held.productId', 'held.batchNo', 'onHand', 'unsaleable', 'expiry', 'mrp', 'recalledAt'])
    .where(anyOf('held.productId', productIds, ['orgId', orgId]))
    .where((eb) => eb.or([eb('onHand', '>', 0), eb('unsaleable', '>', 0)])),
);

export type HeldBatch = Awaited<ReturnType<typeof batchesAt>>[number];

const earliestExpiryIn = (batches: HeldBatch[]): string | null =>
  batches.flatMap(({ onHand, expiry }) => (onHand > 0 && expiry ? expiry : [])).sort()[0] ?? null;

/**
 * The only writer of stock. It locks some products of an organisation whose lock is held, takes changes in memory,
 * and saves them with their ledger entries in a fixed number of statements. What has expired or is recalled is never
 * on hand: the shelf sets it apart on opening, and again on saving for goods that have just come in.
 */
export class Shelf {
  private readonly entries: NewRow<'stockEntries'>[] = [];
  private readonly movedBatches = new Set<HeldBatch>();
  /** Named batches that were not on the shelf, so that their expiry and recall are yet to be read. */
  private readonly arrivals: HeldBatch[] = [];
  private readonly batches = new Map<string, HeldBatch[]>();

  private constructor(
    private readonly tx: Command,
    private readonly orgId: string,
    private readonly items: Map<string, StockItemRow>,
  ) {}

  /** Reserving moves no batch, so it need not load them. */
  static async open(tx: Command, orgId: string, productIds: string[], { withBatches = true } = {}): Promise<Shelf> {
    const place = { orgId, productIds };
    const [items, batches] = await Promise.all([
      itemsAt(tx.db, place),
      withBatches ? batchesAt(tx.db, place) : undefined,
    ]);
    const shelf = new Shelf(tx, orgId, new Map(items.map((item) => [item.productId, item])));
    if (withBatches || items.some(({ nextExpiry }) => hasExpired(nextExpiry, tx.today))) {
      for (const productId of productIds) shelf.batches.set(productId, []);
      for (const batch of batches ?? (await batchesAt(tx.db, place))) shelf.batchesOf(batch.productId).push(batch);
      if (shelf.unfitBatches().length > 0) await shelf.save();
    }
    return shelf;
  }

  item(productId: string): StockItemRow {
    let item = this.items.get(productId);
    if (!item) {
      item = {
        orgId: this.orgId,
        productId,
        onHand: 0,
        reserved: 0,
        unsaleable: 0,
        reorderLevel: 0,
        level: 'out',
        nextExpiry: null,
      };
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
    if (!batch) {
      batch = { productId, batchNo, onHand: 0, unsaleable: 0, expiry: null, mrp: null, recalledAt: null };
      batches.push(batch);
      if (batchNo !== UNNAMED_BATCH) this.arrivals.push(batch);
    }
    return batch;
  }

  move({ productId, batchNo = UNNAMED_BATCH, qty, unsaleableQty = 0 }: Move, cause: Cause): void {
    if (qty === 0 && unsaleableQty === 0) return;
    const batch = this.batch(productId, batchNo);
    for (const holding of [this.item(productId), batch]) {
      holding.onHand += qty;
      holding.unsaleable += unsaleableQty;
    }
    this.movedBatches.add(batch);
    const { orgId, tx } = this;
    this.entries.push({
      id: newId(),
      orgId,
      productId,
      batchNo,
      qty,
      unsaleableQty,
      type: cause.type,
      refId: cause.refId,
      reason: cause.reason,
      at: tx.now,
      byUserId: cause.byUserId ?? tx.caller.userId,
    });
  }

  async save(): Promise<void> {
    const { tx, orgId } = this;
    if (this.arrivals.length > 0) {
      const recordOf = await findBatches(tx.db, this.arrivals);
      for (const batch of this.arrivals.splice(0)) Object.assign(batch, recordOf(batch));
    }
    await this.setUnfitApart();
    const items = [...this.items.values()];
    await trimReservations(
      tx,
      orgId,
      items.filter((item) => availableOf(item) < 0),
    );

    const worsened = items.filter((item) => isWorse(levelOf(item), item.level));
    for (const item of items) {
      item.level = levelOf(item);
      const batches = this.batches.get(item.productId);
      if (batches) item.nextExpiry = earliestExpiryIn(batches);
    }
    await alertOn(tx, orgId, worsened);

    await tx.db.upsertRows('stockItems', items, {
      key: ['orgId', 'productId'],
      set: ['onHand', 'reserved', 'unsaleable', 'reorderLevel', 'level', 'nextExpiry'],
    });
    await tx.db.upsertRows(
      'stockBatches',
      Array.from(this.movedBatches, ({ productId, batchNo, onHand, unsaleable }) => ({
        orgId,
        productId,
        batchNo,
        onHand,
        unsaleable,
      })),
      { key: ['orgId', 'productId', 'batchNo'], set: ['onHand', 'unsaleable'] },
    );
    this.movedBatches.clear();
    tx.append('stockEntries', this.entries.splice(0));
    tx.changed('stock', ['admins', `org:${orgId}`]);
    tx.changed('availability', [`org:${orgId}`, `buyersOf:${orgId}`]);
  }

  private unfitBatches(): HeldBatch[] {
    return [...this.batches.values()]
      .flat()
      .filter(({ onHand, expiry, recalledAt }) => onHand > 0 && (recalledAt || hasExpired(expiry, this.tx.today)));
  }

  private async setUnfitApart(): Promise<void> {
    const unfit = this.unfitBatches();
    if (unfit.length === 0) return;
    await alertOnExpired(
      this.tx,
      this.orgId,
      unfit.filter(({ recalledAt }) => !recalledAt),
    );
    for (const { productId, batchNo, onHand, recalledAt } of unfit) {
      this.move(
        { productId, batchNo, qty: -onHand, unsaleableQty: onHand },
        { type: 'Adjust', refId: newId(), reason: recalledAt ? 'recall' : 'expiry', byUserId: system.userId },
      );
    }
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
