import { phrase } from '@dms/domain/core';
import { ledgerWords, stockRoutes, type StockBatch, type StockItem } from '@dms/domain/stock';
import { listExport, type ExportColumn } from '../../platform/commands';
import { listBatches } from './read-batches';
import { listLedger, listStock } from './read-stock';

const product: ExportColumn<StockItem | StockBatch>[] = [
  { header: phrase('SKU', 'SKU'), kind: 'text', value: (row) => row.sku },
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
];
const held: ExportColumn<StockItem | StockBatch>[] = [
  { header: phrase('On hand', 'हाथ में'), kind: 'count', value: (row) => row.onHand },
  { header: phrase('Unsaleable', 'बिकने लायक़ नहीं'), kind: 'count', value: (row) => row.unsaleable },
];

export const stockExports = [
  listExport('stock', stockRoutes.list, listStock, [
    ...product,
    ...held,
    { header: phrase('Reserved', 'रोका हुआ'), kind: 'count', value: (row) => row.reserved },
    { header: phrase('Available', 'उपलब्ध'), kind: 'count', value: (row) => row.available },
    { header: phrase('Reorder level', 'रीऑर्डर स्तर'), kind: 'count', value: (row) => row.reorderLevel },
  ]),
  listExport('batches', stockRoutes.batches, listBatches, [
    ...product,
    { header: phrase('Batch', 'बैच'), kind: 'text', value: (row) => row.batchNo },
    { header: phrase('Expiry', 'एक्सपायरी'), kind: 'date', value: (row) => row.expiry },
    { header: phrase('MRP', 'MRP'), kind: 'money', value: (row) => row.mrp },
    ...held,
  ]),
  listExport('stock-ledger', stockRoutes.ledger, listLedger, [
    { header: phrase('Date', 'तारीख़'), kind: 'instant', value: (row) => row.at },
    { header: phrase('Movement', 'आवाजाही'), kind: 'text', value: (row) => ledgerWords[row.reason ?? row.type] },
    { header: phrase('Batch', 'बैच'), kind: 'text', value: (row) => row.batchNo },
    { header: phrase('Change on hand', 'हाथ में बदलाव'), kind: 'count', value: (row) => row.qty },
    { header: phrase('Change unsaleable', 'ख़राब माल में बदलाव'), kind: 'count', value: (row) => row.unsaleableQty },
    { header: phrase('By', 'किसने'), kind: 'text', value: (row) => row.byName },
  ]),
];
