import { stockRoutes } from '@dms/domain/stock';
import { command, query, type Feature } from '../../platform/commands';
import { adjustStock } from './adjust-stock';
import { stockChecks } from './checks';
import { listStock } from './list-stock';

export { releaseStock, reserveStock, shipStock } from './reservations';
export { moveStock, Shelf } from './shelf';
export { reservationsTrimmed } from './trim-reservations';

export const stock: Feature = {
  endpoints: [query(stockRoutes.list, listStock), command(stockRoutes.adjust, adjustStock)],
  checks: stockChecks,
};
