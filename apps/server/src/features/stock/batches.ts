import type { Refusal } from '@dms/domain/core';
import { stockRefusals, UNNAMED_BATCH, type BatchLabel } from '@dms/domain/stock';
import { sql, type SqlBool } from 'kysely';
import type { Command } from '../../platform/commands';
import { anyOf, prepared, type Db } from '../../platform/database';

export interface BatchRef {
  productId: string;
  batchNo: string;
}

/** A batch as someone types it. What is left out is taken from the record. */
export interface EnteredBatch extends BatchRef {
  expiry?: string | null;
  mrp?: number | null;
}

export const batchKey = ({ productId, batchNo }: BatchRef): string => `${productId} ${batchNo}`;

/** Spelt as the partial indexes spell it, or SQLite will not use them. */
export const isNamedIn = (table: string) => sql<SqlBool>`${sql.ref(`${table}.batchNo`)} != ''`;

const batchesOfProducts = prepared((db, { productIds }: { productIds: string[] }) =>
  db.selectFrom('batches').selectAll().where(anyOf('productId', productIds)),
);

export async function findBatches(db: Db, refs: readonly BatchRef[]) {
  const records = await batchesOfProducts(db, { productIds: [...new Set(refs.map(({ productId }) => productId))] });
  const byKey = new Map(records.map((record) => [batchKey(record), record]));
  return (ref: BatchRef) => byKey.get(batchKey(ref));
}

/** A batch is the same at every tier, so what someone types must agree with its record. */
export function disagreement(
  entered: EnteredBatch,
  { batchNo, expiry, mrp }: BatchLabel,
): { field: 'expiry' | 'mrp'; refusal: Refusal } | undefined {
  if (entered.expiry && entered.expiry !== expiry)
    return {
      field: 'expiry',
      refusal: expiry ? stockRefusals.otherExpiry(batchNo, expiry) : stockRefusals.batchOnRecord(batchNo),
    };
  if (entered.mrp && entered.mrp !== mrp)
    return { field: 'mrp', refusal: mrp ? stockRefusals.otherMrp(batchNo, mrp) : stockRefusals.batchOnRecord(batchNo) };
  return undefined;
}

/** Puts new batches on record. Of two people who enter one batch together, the second is held to the first's facts. */
export async function recordBatches(tx: Command, lines: readonly EnteredBatch[]): Promise<void> {
  const firsts = new Map<string, Required<EnteredBatch>>();
  for (const { productId, batchNo, expiry = null, mrp = null } of lines) {
    const key = batchKey({ productId, batchNo });
    if (batchNo !== UNNAMED_BATCH && !firsts.has(key)) firsts.set(key, { productId, batchNo, expiry, mrp });
  }
  if (firsts.size === 0) return;
  await tx.db.upsertRows('batches', [...firsts.values()], { key: ['productId', 'batchNo'] });
  const recordOf = await findBatches(tx.db, lines);
  for (const [index, line] of lines.entries()) {
    const record = recordOf(line);
    const wrong = record && disagreement(line, record);
    if (wrong) throw wrong.refusal.at(`lines.${index}.${wrong.field}`);
  }
}
