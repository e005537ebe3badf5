import {
  copyRoutes,
  groupsOf,
  ProductSearch,
  type Availability,
  type CatalogItem,
  type Counter,
  type RangeProduct,
} from '@dms/domain/catalog';
import { businessDate } from '@dms/domain/core';
import { taxRateOn, type Offer } from '@dms/domain/pricing';
import { reaches } from '@dms/domain/schemes';
import { useEffect, useMemo } from 'react';
import { useMe, useOfflineCopy, useRead, type ReadState } from '../../platform';
import { rangeCopy, stockCopy, type RangeCopy } from './copies';
import { useCopy } from './synced';

/** What is worked out from the products alone, once for all buyers. */
class Index {
  readonly byId: Map<string, RangeProduct>;
  readonly groups: ReturnType<typeof groupsOf>;
  private built: ProductSearch<RangeProduct> | undefined;

  constructor(private readonly products: RangeProduct[]) {
    this.byId = new Map(products.map((product) => [product.id, product]));
    this.groups = groupsOf(products);
  }

  search(): ProductSearch<RangeProduct> {
    return (this.built ??= new ProductSearch(this.products));
  }
}

const indexes = new WeakMap<RangeProduct[], Index>();

export interface CatalogFilters {
  brand?: string;
  category?: string;
  inStock?: unknown;
  onScheme?: unknown;
}

/** The catalog as one buyer sees it, from the copies on the device. */
export class Shopfront {
  readonly index: Index;
  private readonly today: string;
  private readonly offers = new Map<string, Offer[]>();
  private readonly items = new Map<RangeProduct, CatalogItem>();

  constructor(
    readonly counter: Counter,
    private readonly range: RangeCopy,
    private readonly available: Availability,
  ) {
    const now = new Date().toISOString();
    this.today = businessDate(now);
    this.index = indexes.get(range.products) ?? new Index(range.products);
    indexes.set(range.products, this.index);
    for (const scheme of range.schemes) {
      if (scheme.endAt <= now || !reaches(scheme, counter.territory)) continue;
      for (const id of scheme.productIds) this.offers.set(id, [...(this.offers.get(id) ?? []), scheme.offer]);
    }
  }

  find(productId: string): CatalogItem | undefined {
    const product = this.index.byId.get(productId);
    return product && this.itemOf(product);
  }

  /** Gives products, not items: only the few that are drawn need pricing. */
  search(words: string, { brand, category, inStock, onScheme }: CatalogFilters = {}): readonly RangeProduct[] {
    const found = words ? this.index.search().find(words) : this.range.products;
    if (!brand && !category && !inStock && !onScheme) return found;
    return found.filter(
      (product) =>
        (!brand || product.brand === brand) &&
        (!category || product.category === category) &&
        (!inStock || product.id in this.available) &&
        (!onScheme || this.offers.has(product.id)),
    );
  }

  itemOf(product: RangeProduct): CatalogItem {
    const { id } = product;
    const item = this.items.get(product) ?? {
      ...product,
      productId: id,
      price: this.counter.ownPrices[id] ?? product.price,
      taxRateBps: taxRateOn(this.today, product),
      available: this.available[id] ?? 0,
      offers: this.offers.get(id) ?? [],
    };
    this.items.set(product, item);
    return item;
  }
}

function useCounter(buyerOrgId: string | undefined): ReadState<Counter> {
  const isRep = useMe().role === 'salesRep';
  const { data, error, fetchStatus, dataUpdatedAt, refetch } = useRead(
    copyRoutes.counter,
    { buyerOrgId },
    { enabled: Boolean(buyerOrgId) },
  );
  const shops = useOfflineCopy(copyRoutes.counters, {}, { enabled: isRep });
  const inTerritory = shops.dataUpdatedAt > dataUpdatedAt && shops.data?.find(({ id }) => id === buyerOrgId);
  return inTerritory
    ? { data: inTerritory, dataUpdatedAt: shops.dataUpdatedAt, error, fetchStatus, refetch }
    : { data, dataUpdatedAt, error, fetchStatus, refetch };
}

/** After the first rows are drawn, and before the first key is pressed. */
const INDEX_AFTER_MS = 150;

export function useShopfront(buyerOrgId: string | undefined): ReadState<Shopfront> {
  const { id: userId } = useMe();
  const counter = useCounter(buyerOrgId);
  const enabled = counter.data !== undefined;
  const range = useCopy(rangeCopy(userId, counter.data?.tier ?? 'retailer'), { enabled });
  const stock = useCopy(stockCopy(userId, counter.data?.sellerOrgId ?? ''), { enabled });
  const data = useMemo(
    () => counter.data && range.data && stock.data && new Shopfront(counter.data, range.data, stock.data),
    [counter.data, range.data, stock.data],
  );
  const index = data?.index;
  useEffect(() => {
    const timer = setTimeout(() => index?.search(), INDEX_AFTER_MS);
    return () => clearTimeout(timer);
  }, [index]);

  const parts = enabled ? [counter, range, stock] : [counter];
  return {
    data,
    error: parts.find(({ error }) => error)?.error,
    fetchStatus: parts.find(({ fetchStatus }) => fetchStatus !== 'idle')?.fetchStatus ?? 'idle',
    dataUpdatedAt: Math.min(...parts.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
  };
}
