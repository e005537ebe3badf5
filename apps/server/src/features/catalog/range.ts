import { setImmediate } from 'node:timers/promises';
import { compareProducts, ProductSearch } from '@dms/domain/catalog';
import { found, partnerTypes, type Page, type PageRequest } from '@dms/domain/core';
import { anyOf, pageBy, pageFrom, prepared, readCursor, type Db, type Row } from '../../platform/database';
import { newId } from '../../platform/ids';

export interface Listing extends Row<'products'> {
  tierPrices: Partial<Record<string, number>>;
}

export const tierPriceOf = (product: Listing, tier: string): number => product.tierPrices[tier] ?? product.basePrice;

const newest = prepared((db) => db.selectFrom('products').select('revision').orderBy('revision', 'desc').limit(1));

const latestRevision = async (db: Db): Promise<string> => (await newest(db, {}))[0]?.revision ?? '';

/** Every write to a product or its tier prices sets this on the product. It holds the products' lock until the commit. */
export async function nextRevision(db: Db): Promise<string> {
  await db.lockName('products');
  const [latest, fresh] = [await latestRevision(db), newId()];
  // Another server's clock may be ahead of this one's.
  return fresh > latest ? fresh : latest.slice(0, fresh.length) + nextSuffix(latest.slice(fresh.length));
}

const SUFFIX_DIGITS = 6;
const nextSuffix = (suffix: string) => String(Number(suffix) + 1).padStart(SUFFIX_DIGITS, '0');

/** All products with their tier prices, at one revision. */
export class Range {
  private index: ProductSearch<Listing> | undefined;

  private readonly byId: Map<string, Listing>;

  constructor(
    readonly revision: string,
    /** By name. */
    readonly all: readonly Listing[],
  ) {
    this.byId = new Map(all.map((product) => [product.id, product]));
  }

  find(id: string): Listing | undefined {
    return this.byId.get(id);
  }

  /** By name, or the closest first for a search. */
  page({ q, limit, cursor }: PageRequest & { q?: string }, isWanted: (product: Listing) => boolean): Page<Listing> {
    const candidates = q ? (this.index ??= new ProductSearch(this.all)).find(q) : this.all;
    let from = 0;
    if (cursor) {
      const [name = '', id = ''] = readCursor(cursor, 2).map(String);
      from = q ? candidates.findIndex((product) => product.id === id) + 1 || Infinity : this.firstAfter({ name, id });
    }
    const rows: Listing[] = [];
    for (let at = from; at < candidates.length && rows.length <= limit; at++) {
      const product = candidates[at] as Listing;
      if (isWanted(product)) rows.push(product);
    }
    return pageFrom(rows, limit, ({ name, id }) => [name, id]);
  }

  private firstAfter(position: { name: string; id: string }): number {
    let [low, high] = [0, this.all.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareProducts(this.all[middle] as Listing, position) <= 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** Few enough that other requests are served in between. */
const PRODUCTS_AT_A_TIME = 500;

async function changedSince(db: Db, revision: string): Promise<Listing[]> {
  const changed = new Map<string, Listing>();
  const products = db.selectFrom('products').selectAll();
  for (let cursor: string | null | undefined; cursor !== null; await setImmediate()) {
    // Only the first page names the revision, or SQLite would start each one there.
    const rest: typeof products = cursor ? products : products.where('revision', '>', revision);
    const page = await pageBy(rest, { limit: PRODUCTS_AT_A_TIME, cursor }, ['revision', 'id'], 'asc');
    for (const product of page.items) changed.set(product.id, Object.assign(product, { tierPrices: {} }));
    const ids = page.items.map(({ id }) => id);
    const prices = db.selectFrom('prices').selectAll().where('audience', 'in', partnerTypes);
    for (const { audience, productId, price } of await prices.where(anyOf('productId', ids)).execute())
      found(changed.get(productId)).tierPrices[audience] = price;
    cursor = page.nextCursor;
  }
  return [...changed.values()];
}

/** Products are never deleted, so an earlier range of the same database lacks only what has changed since. */
async function loadRange(db: Db, revision: string, earlier?: Range): Promise<Range> {
  const first = await db.selectFrom('products').select('id').orderBy('id').limit(1).executeTakeFirst();
  const base = earlier && first && earlier.revision <= revision && earlier.find(first.id) ? earlier : undefined;
  const changed = await changedSince(db, base?.revision ?? '');
  const ids = new Set(changed.map(({ id }) => id));
  const kept = base?.all.filter(({ id }) => !ids.has(id)) ?? [];
  const reached = changed.reduce(
    (latest, product) => (product.revision > latest ? product.revision : latest),
    revision,
  );
  return new Range(reached, kept.concat(changed).sort(compareProducts));
}

let held: { revision: string; range: Promise<Range> } | undefined;

/** Each call asks the database for the revision, so what it gives is never stale, whichever process made the change. */
export async function currentRange(db: Db): Promise<Range> {
  const revision = await latestRevision(db);
  if (held?.revision !== revision) {
    const earlier = Promise.resolve(held?.range).catch(() => undefined);
    const range = earlier.then((base) => loadRange(db, revision, base));
    held = { revision, range };
    range.catch(() => (held = undefined));
  }
  return held.range;
}

export const inGroups = (product: Listing, { brand, category }: { brand?: string; category?: string }): boolean =>
  (!brand || product.brand === brand) && (!category || product.category === category);
