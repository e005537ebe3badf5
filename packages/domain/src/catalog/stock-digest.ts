// Stock moves too often to keep a log of its changes. A device sends a digest of each bucket of what it holds instead,
// and gets back the buckets that differ.

export const STOCK_BUCKETS = 256;

/** Available pieces by product id, without the products that have none. */
export type Availability = Record<string, number>;

/** FNV-1a */
function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  return value >>> 0;
}

const bucketOf = (productId: string) => hash(productId) % STOCK_BUCKETS;

export function digestsOf(available: Availability): number[] {
  const digests = new Uint32Array(STOCK_BUCKETS);
  for (const productId in available) {
    const bucket = bucketOf(productId);
    digests[bucket] = (digests[bucket] ?? 0) + hash(`${available[productId]} ${productId}`);
  }
  return Array.from(digests);
}

function within(available: Availability, isWanted: (bucket: number) => boolean): Availability {
  const kept: Availability = {};
  for (const [productId, pieces] of Object.entries(available))
    if (isWanted(bucketOf(productId))) kept[productId] = pieces;
  return kept;
}

export interface StockChanges {
  buckets: number[];
  available: Availability;
}

export function stockChangesSince(held: readonly number[], available: Availability): StockChanges {
  const buckets = digestsOf(available).flatMap((digest, bucket) => (digest === held[bucket] ? [] : [bucket]));
  const changed = new Set(buckets);
  return { buckets, available: changed.size > 0 ? within(available, (bucket) => changed.has(bucket)) : {} };
}

export function withStockChanges(held: Availability, { buckets, available }: StockChanges): Availability {
  if (buckets.length === 0) return held;
  const changed = new Set(buckets);
  return Object.assign(
    within(held, (bucket) => !changed.has(bucket)),
    available,
  );
}
