import {
  compareProducts,
  copyRoutes,
  digestsOf,
  withStockChanges,
  type Availability,
  type RangeProduct,
  type RangeScheme,
} from '@dms/domain/catalog';
import type { PartnerType } from '@dms/domain/core';
import { call } from '../../platform';
import { syncedCopy } from './synced';

export interface RangeCopy {
  position?: string;
  /** Those on sale, by name. */
  products: RangeProduct[];
  schemes: RangeScheme[];
}

/** The first load is large, and the link may be slow. */
const RANGE_TIMEOUT_MS = 60_000;

function merged(held: RangeProduct[], changed: RangeProduct[]): RangeProduct[] {
  if (changed.length === 0) return held;
  const byId = new Map([...held, ...changed].map((product) => [product.id, product]));
  return [...byId.values()].filter(({ active }) => active).sort(compareProducts);
}

async function syncRange(tier: PartnerType, held: RangeCopy, signal: AbortSignal): Promise<RangeCopy> {
  const heldSchemes = held.schemes.map(({ revision }) => revision);
  const request = { tier, after: held.position, heldSchemes };
  const changes = await call(copyRoutes.range, request, { signal, refetch: false, timeoutMs: RANGE_TIMEOUT_MS });
  const { position, running, startsOver } = changes;
  if (position === held.position && running.join() === heldSchemes.join()) return held;

  const known = new Map([...held.schemes, ...changes.schemes].map((scheme) => [scheme.revision, scheme]));
  const next = {
    position,
    products: merged(startsOver ? [] : held.products, changes.products),
    schemes: running.flatMap((revision) => known.get(revision) ?? []),
  };
  return changes.hasMore ? syncRange(tier, next, signal) : next;
}

export const rangeCopy = (userId: string, tier: PartnerType) =>
  syncedCopy<RangeCopy>({
    name: `range/${userId}/${tier}`,
    topics: copyRoutes.range.topics,
    sync: (held = { products: [], schemes: [] }, signal) => syncRange(tier, held, signal),
  });

export const stockCopy = (userId: string, sellerOrgId: string) =>
  syncedCopy<Availability>({
    name: `availability/${userId}/${sellerOrgId}`,
    topics: copyRoutes.stock.topics,
    sync: async (held = {}, signal) =>
      withStockChanges(
        held,
        await call(copyRoutes.stock, { sellerOrgId, digests: digestsOf(held) }, { signal, refetch: false }),
      ),
  });
