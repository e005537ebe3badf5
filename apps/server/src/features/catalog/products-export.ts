import { phrase } from '@dms/domain/core';
import { productRoutes } from '@dms/domain/catalog';
import { listExport } from '../../platform/commands';
import { listProducts } from './products';

export const productsExport = listExport('products', productRoutes.list, listProducts, [
  { header: phrase('SKU', 'SKU'), kind: 'text', value: (row) => row.sku },
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
  { header: phrase('Unit', 'इकाई'), kind: 'text', value: (row) => row.unit },
  { header: phrase('Price', 'दाम'), kind: 'money', value: (row) => row.basePrice },
  { header: phrase('Tax rate', 'कर दर'), kind: 'percent', value: (row) => row.taxRateBps },
  { header: phrase('HSN', 'HSN'), kind: 'text', value: (row) => row.hsn },
]);
