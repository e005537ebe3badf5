import type { NoteStatus } from '@dms/domain/deliveries';
import type { OrderStatus } from '@dms/domain/orders';
import { sql, type SqlBool } from 'kysely';

// Each is spelt as in a partial index that leads with the buyer, which is otherwise not used.

export const isUnpaid = sql<SqlBool>`balance > 0`;

const statusIsAmong =
  <Status extends string>(usualEnd: Status) =>
  (...statuses: Status[]) => {
    const isAmong = sql<SqlBool>`status in (${sql.join(statuses.map(sql.lit))})`;
    return statuses.includes(usualEnd) ? isAmong : sql<SqlBool>`(${isAmong} and status != ${sql.lit(usualEnd)})`;
  };

export const orderIs = statusIsAmong<OrderStatus>('Delivered');
export const noteIs = statusIsAmong<NoteStatus>('Received');
