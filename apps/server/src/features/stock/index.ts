import { stockRoutes } from '@dms/domain/stock';
import { command, query, type Feature } from '../../platform/commands';
import { adjustStock, postCount, writeOffStock } from './adjust-stock';
import { correctBatch } from './change-batch';
import { stockChecks } from './checks';
import { reviewExpiry } from './expiry';
import { listBatches } from './read-batches';
import { getStockItem, listLedger, listStock } from './read-stock';
import { setReorderLevel } from './set-reorder-level';
import { stockExports } from './stock-export';

export { batchKey, disagreement, findBatches, isNamedIn, recordBatches, type BatchRef } from './batches';
export { changeBatch, holdingsOf, inTransitOf } from './change-batch';
export { saleableBatches } from './read-batches';
export { releaseStock, reserveStock, shipStock, type LineToShip } from './reservations';
export { moveStock, Shelf } from './shelf';
export { reservationsTrimmed } from './trim-reservations';

export const stock: Feature = {
  listExports: stockExports,
  endpoints: [
    query(stockRoutes.get, getStockItem),
    query(stockRoutes.ledger, listLedger),
    command(stockRoutes.setReorderLevel, setReorderLevel),
    query(stockRoutes.list, listStock),
    command(stockRoutes.adjust, adjustStock),
    query(stockRoutes.batches, listBatches),
    command(stockRoutes.count, postCount),
    command(stockRoutes.writeOff, writeOffStock),
    command(stockRoutes.correctBatch, correctBatch),
  ],
  jobs: [reviewExpiry],
  checks: stockChecks,
};
