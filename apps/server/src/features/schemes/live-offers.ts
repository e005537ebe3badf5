import type { RangeScheme } from '@dms/domain/catalog';
import type { OrgType } from '@dms/domain/core';
import type { Offer } from '@dms/domain/pricing';
import { reaches } from '@dms/domain/schemes';
import { LRUCache } from 'lru-cache';
import type { Reader } from '../../platform/commands';
import { prepared, type Db } from '../../platform/database';
import { findOrg, type OrgRow } from '../access';

interface Terms extends Omit<RangeScheme, 'productIds'> {
  orgTypes: string[];
  productIds: Set<string>;
}

const runningAt = prepared((db, { now }: { now: string }) =>
  db
    .selectFrom('schemes')
    .select(['id', 'revision', 'budget', 'budgetUsed'])
    .where('startAt', '<=', now)
    .where('endAt', '>', now),
);

// A revision's terms never change, so this cache is never stale and needs no invalidation.
const termsByRevision = new LRUCache<string, Terms>({
  maxSize: 500_000,
  sizeCalculation: ({ productIds }) => productIds.size + 50,
});

async function loadTerms(db: Db, schemeId: string): Promise<Terms> {
  const { id, revision, name, type, slabs, endAt, orgTypes, territories, productIds } = await db
    .selectFrom('schemes')
    .selectAll()
    .where('id', '=', schemeId)
    .executeTakeFirstOrThrow();
  const offer = { id, name, type, slabs };
  const terms = { revision, offer, endAt, orgTypes, territories, productIds: new Set(productIds) };
  termsByRevision.set(revision, terms);
  return terms;
}

/** Oldest first, without those whose budget is spent. */
async function runningFor({ db, now }: Reader, tier: OrgType) {
  const running = (await runningAt(db, { now })).sort((a, b) => (a.id < b.id ? -1 : 1));
  const open: Terms[] = [];
  const budgeted = new Set<string>();
  for (const { id, revision, budget, budgetUsed } of running) {
    if (budget !== null && budgetUsed >= budget) continue;
    const terms = termsByRevision.get(revision) ?? (await loadTerms(db, id));
    if (terms.orgTypes.includes(tier)) open.push(terms);
    if (budget !== null) budgeted.add(id);
  }
  return { open, budgeted };
}

/** The running schemes of a tier that a caller may know: those of its own territory, or all for the tier's sellers. */
export async function runningTermsFor(reader: Reader, tier: OrgType): Promise<Terms[]> {
  const { db, caller } = reader;
  const { open } = await runningFor(reader, tier);
  if (caller.role !== 'salesRep' && caller.orgType !== tier) return open;
  const { territory } = caller.role === 'salesRep' ? caller : await findOrg(db, caller.orgId);
  return open.filter((terms) => reaches(terms, territory));
}

export interface LiveOffers {
  /** Oldest first. */
  on(productId: string): Offer[];
  hasBudget(schemeId: string): boolean;
}

/** The schemes that a buyer can have right now. */
export async function liveOffers(reader: Reader, buyer: Pick<OrgRow, 'type' | 'territory'>): Promise<LiveOffers> {
  const { open, budgeted } = await runningFor(reader, buyer.type);
  const reaching = open.filter((terms) => reaches(terms, buyer.territory));
  return {
    on: (productId) => reaching.filter(({ productIds }) => productIds.has(productId)).map(({ offer }) => offer),
    hasBudget: (schemeId) => budgeted.has(schemeId),
  };
}
