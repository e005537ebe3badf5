import type { Offer } from '@dms/domain/pricing';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../../platform/commands';
import { prepared, type Db } from '../../platform/database';
import type { OrgRow } from '../access';

interface Terms {
  offer: Offer;
  orgTypes: string[];
  territories: string[] | null;
  productIds: Set<string>;
}

const runningAt = prepared((db, { now }: { now: string }) =>
  db.selectFrom('schemes').select(['id', 'revision', 'budget']).where('startAt', '<=', now).where('endAt', '>', now),
);

// A revision's terms never change, so this cache is never stale and needs no invalidation.
const termsByRevision = new LRUCache<string, Terms>({
  maxSize: 500_000,
  sizeCalculation: ({ productIds }) => productIds.size + 50,
});

async function loadTerms(db: Db, schemeId: string): Promise<Terms> {
  const { id, revision, name, type, slabs, orgTypes, territories, productIds } = await db
    .selectFrom('schemes')
    .selectAll()
    .where('id', '=', schemeId)
    .executeTakeFirstOrThrow();
  const terms = { offer: { id, name, type, slabs }, orgTypes, territories, productIds: new Set(productIds) };
  termsByRevision.set(revision, terms);
  return terms;
}

export interface LiveOffers {
  /** Oldest first. */
  on(productId: string): Offer[];
  hasBudget(schemeId: string): boolean;
}

/** The schemes that a buyer can have right now. */
export async function liveOffers({ db, now }: Reader, buyer: Pick<OrgRow, 'type' | 'territory'>): Promise<LiveOffers> {
  const running = (await runningAt(db, { now })).sort((a, b) => (a.id < b.id ? -1 : 1));
  const open: Terms[] = [];
  for (const { id, revision } of running) {
    const terms = termsByRevision.get(revision) ?? (await loadTerms(db, id));
    if (terms.orgTypes.includes(buyer.type) && (terms.territories?.includes(buyer.territory ?? '') ?? true))
      open.push(terms);
  }
  return {
    on: (productId) => open.filter(({ productIds }) => productIds.has(productId)).map(({ offer }) => offer),
    hasBudget: (schemeId) => running.some(({ id, budget }) => id === schemeId && budget !== null),
  };
}
