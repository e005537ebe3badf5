import * as z from 'zod';
import { addDays, field } from '../core';

/** The batch of stock that has no batch number. */
export const UNNAMED_BATCH = '';

/** Stock counts as near its expiry from this many days before it. */
export const NEAR_EXPIRY_DAYS = 60;

export const nearExpiryUntil = (today: string): string => addDays(today, NEAR_EXPIRY_DAYS);

/** Packs print batch numbers in capitals, so "b12" and "B12" are one batch. */
export const batchNumber = field.anyText(30).toUpperCase();

/** What is printed on a batch's packs. */
export const batchLabel = z.object({ batchNo: z.string(), expiry: z.string().nullable(), mrp: z.int().nullable() });
export type BatchLabel = z.infer<typeof batchLabel>;

export const saleableBatch = batchLabel.extend({ onHand: z.int() });
export type SaleableBatch = z.infer<typeof saleableBatch>;

/** Goods may be sold on their expiry date, and not after it. */
export const hasExpired = (expiry: string | null, today: string): boolean => expiry !== null && expiry < today;

const lastDayOf = ({ expiry }: BatchLabel) => expiry ?? '9999';

export const byEarliestExpiry = (a: BatchLabel, b: BatchLabel): number =>
  lastDayOf(a).localeCompare(lastDayOf(b)) || a.batchNo.localeCompare(b.batchNo);

/** Takes pieces from the batches that expire first. It gives fewer than are wanted only when there are no more. */
export function pickBatches(batches: readonly SaleableBatch[], wanted: number): (BatchLabel & { pieces: number })[] {
  let left = wanted;
  return [...batches].sort(byEarliestExpiry).flatMap(({ batchNo, expiry, mrp, onHand }) => {
    const pieces = Math.min(left, onHand);
    left -= pieces;
    return pieces > 0 ? [{ batchNo, expiry, mrp, pieces }] : [];
  });
}
