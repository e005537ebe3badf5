import { stockRoutes } from '@dms/domain/stock';
import { command, query, type Feature } from '../../platform/commands';
import { adjustStock } from './adjust-stock';
import { stockChecks } from './checks';
import { getStockItem, listLedger, listStock } from './read-stock';
import { setReorderLevel } from './set-reorder-level';
import { stockExport } from './stock-export';

export { releaseStock, reserveStock, shipStock } from './reservations';
export { moveStock, Shelf } from './shelf';
export { reservationsTrimmed } from './trim-reservations';

export const stock: Feature = {
  listExports: [stockExport],
  endpoints: [
    query(stockRoutes.get, getStockItem),
    query(stockRoutes.ledger, listLedger),
    command(stockRoutes.setReorderLevel, setReorderLevel),
    query(stockRoutes.list, listStock),
    command(stockRoutes.adjust, adjustStock),
  ],
  checks: stockChecks,
};
