import { catalogRoutes, productRoutes } from '@dms/domain/catalog';
import { command, query, type Feature } from '../../platform/commands';
import { createProduct, listProducts, updateProduct } from './products';
import { listCatalog } from './sellables';

export { findProducts, type ProductRow } from './products';
export { findSellables, priceFor, type Sellable } from './sellables';

export const catalog: Feature = {
  endpoints: [
    command(productRoutes.create, createProduct),
    command(productRoutes.update, updateProduct),
    query(productRoutes.list, listProducts),
    query(catalogRoutes.list, listCatalog),
  ],
};
