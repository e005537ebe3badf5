import { orderingRoutes, orderRoutes } from '@dms/domain/orders';
import { command, query, type Feature } from '../../platform/commands';
import { approveOrder } from './approve-order';
import { orderChecks } from './checks';
import { cancelOrder, closeOrder, rejectOrder } from './end-order';
import { flagShortOrders } from './flag-short-orders';
import { orderPlaced, placeOrder } from './place-order';
import { quoteOrder } from './quote-order';
import { getOrder, getOrders, listOrders } from './read-orders';
import { ordersExport } from './orders-export';

export { recordArrival, recordDispatch } from './fulfilment';
export { lockAsSeller, lockOrder, piecesToSend, type LockedOrder } from './order';
export { approveOrder, orderPlaced, placeOrder };

export const orders: Feature = {
  listExports: [ordersExport],
  endpoints: [
    query(orderingRoutes.quote, quoteOrder),
    command(orderingRoutes.place, placeOrder),
    query(orderRoutes.list, listOrders),
    query(orderRoutes.get, getOrder),
    query(orderRoutes.details, getOrders),
    command(orderRoutes.approve, approveOrder),
    command(orderRoutes.reject, rejectOrder),
    command(orderRoutes.cancel, cancelOrder),
    command(orderRoutes.close, closeOrder),
  ],
  reactions: [flagShortOrders],
  checks: orderChecks,
};
