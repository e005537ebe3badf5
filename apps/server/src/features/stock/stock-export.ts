import { phrase } from '@dms/domain/core';
import { stockRoutes } from '@dms/domain/stock';
import { listExport } from '../../platform/commands';
import { listStock } from './read-stock';

export const stockExport = listExport('stock', stockRoutes.list, listStock, [
  { header: phrase('SKU', 'SKU'), kind: 'text', value: (row) => row.sku },
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
  { header: phrase('On hand', 'हाथ में'), kind: 'count', value: (row) => row.onHand },
  { header: phrase('Reserved', 'रोका हुआ'), kind: 'count', value: (row) => row.reserved },
  { header: phrase('Unsaleable', 'बिकने लायक़ नहीं'), kind: 'count', value: (row) => row.unsaleable },
]);
