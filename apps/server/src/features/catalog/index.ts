import { copyRoutes, priceRoutes, productRoutes } from '@dms/domain/catalog';
import { command, query, type Feature } from '../../platform/commands';
import { catalogEndpoint, catalogExport } from './list-catalog';
import { getCounter, listCounters, rangeChanges, stockChanges } from './offline-copy';
import { listOwnPrices, ownPricesExport, setOwnPrice } from './own-prices';
import { getPricedProduct, listGroups, listProducts } from './products';
import { createProduct, setTierPrices, updateProduct } from './save-product';

export { findProducts, listProducts, type ProductRow } from './products';
export { availabilityAt } from './list-catalog';
export { currentRange, nextRevision, type Range } from './range';
export { highestRateFrom } from './save-product';
export { findSellables, priceFor, type Sellable } from './sellables';

export const catalog: Feature = {
  listExports: [catalogExport, ownPricesExport],
  endpoints: [
    query(productRoutes.list, listProducts),
    query(productRoutes.groups, listGroups),
    query(priceRoutes.get, getPricedProduct),
    command(productRoutes.create, createProduct),
    command(productRoutes.update, updateProduct),
    command(priceRoutes.setTiers, setTierPrices),
    query(priceRoutes.listOwn, listOwnPrices),
    command(priceRoutes.setOwn, setOwnPrice),
    catalogEndpoint,
    query(copyRoutes.range, rangeChanges),
    query(copyRoutes.stock, stockChanges),
    query(copyRoutes.counter, getCounter),
    query(copyRoutes.counters, listCounters),
  ],
};
