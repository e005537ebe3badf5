import type { OrderStatus } from '@dms/domain/orders';
import { sql, type SqlBool } from 'kysely';

// Each is spelt as in a partial index that leads with the buyer, which is otherwise not used.

export const isInTransit = sql<SqlBool>`status = 'Dispatched'`;

export const isUnpaid = sql<SqlBool>`balance > 0`;

export const orderIsAmong = (statuses: readonly OrderStatus[]) =>
  sql<SqlBool>`status in (${sql.join(statuses.map(sql.lit))})${sql.raw(statuses.includes('Delivered') ? '' : " and status != 'Delivered'")}`;
