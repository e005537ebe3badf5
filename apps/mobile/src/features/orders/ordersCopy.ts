import { limits } from '@dms/domain/core';
import { MAX_DETAILS_AT_ONCE, orderRoutes, type OrderDetail } from '@dms/domain/orders';
import { useQuery } from '@tanstack/react-query';
import { call, useMe } from '../../platform';
import { syncedCopy, useCopy } from '../pricing';

const REFRESH_EVERY_MS = 15 * 60_000;

/** Reads the latest heads, and the details of only those that are new or have moved. */
async function syncOrders(held: OrderDetail[] = [], signal: AbortSignal): Promise<OrderDetail[]> {
  const { items } = await call(orderRoutes.list, { limit: limits.pageSize, withLines: false }, { signal });
  const details = new Map(held.map((order) => [order.id, order]));
  // A further part dispatch leaves the status as it was.
  const ids = items
    .filter(({ id, status }) => status === 'PartlyDispatched' || status !== details.get(id)?.status)
    .map(({ id }) => id);
  if (ids.length === 0 && items.length === held.length) return held;
  for (let from = 0; from < ids.length; from += MAX_DETAILS_AT_ONCE) {
    const some = ids.slice(from, from + MAX_DETAILS_AT_ONCE);
    const { orders } = await call(orderRoutes.details, { ids: some }, { signal, refetch: false });
    for (const order of orders) details.set(order.id, order);
  }
  return items.flatMap(({ id }) => details.get(id) ?? []);
}

const ordersCopy = (userId: string) => syncedCopy<OrderDetail[]>({ name: `orders/${userId}`, sync: syncOrders });

/** The latest orders as the device holds them, newest first. */
export const useOrdersCopy = () => useCopy(ordersCopy(useMe().id), { follow: false });

/** Keeps the latest orders on the device, whether or not they are ever opened. */
export function OrdersAhead() {
  const { id, org } = useMe();
  useQuery({
    ...ordersCopy(id).live,
    enabled: org.kycStatus === 'Approved',
    staleTime: REFRESH_EVERY_MS,
    refetchInterval: REFRESH_EVERY_MS,
  });
  return null;
}
