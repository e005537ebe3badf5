import { catalogRoutes, priceRoutes, productRoutes } from '@dms/domain/catalog';
import { command, query, type Feature } from '../../platform/commands';
import { getPricedProduct, setTierPrices } from './prices';
import { createProduct, listProducts, updateProduct } from './products';
import { listCatalog } from './sellables';
import { productsExport } from './products-export';

export { findProducts, type ProductRow } from './products';
export { findSellables, priceFor, type Sellable } from './sellables';

export const catalog: Feature = {
  listExports: [productsExport],
  endpoints: [
    query(priceRoutes.get, getPricedProduct),
    command(priceRoutes.setTiers, setTierPrices),
    command(productRoutes.create, createProduct),
    command(productRoutes.update, updateProduct),
    query(productRoutes.list, listProducts),
    query(catalogRoutes.list, listCatalog),
  ],
};
