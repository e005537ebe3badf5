import { deliveryRoutes } from '@dms/domain/deliveries';
import { command, query, type Feature } from '../../platform/commands';
import { deliveryChecks } from './checks';
import { dispatchOrder } from './dispatch-order';
import { getDelivery, listDeliveries } from './read-deliveries';
import { goodsReceived, receiveGoods } from './receive-goods';

export { dispatchOrder, goodsReceived };

export const deliveries: Feature = {
  endpoints: [
    query(deliveryRoutes.list, listDeliveries),
    query(deliveryRoutes.get, getDelivery),
    command(deliveryRoutes.dispatch, dispatchOrder),
    command(deliveryRoutes.receive, receiveGoods),
  ],
  checks: deliveryChecks,
};
