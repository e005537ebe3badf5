import { deliveryRoutes } from '@dms/domain/deliveries';
import { command, type Feature } from '../../platform/commands';
import { deliveryChecks } from './checks';
import { dispatchOrder } from './dispatch-order';
import { goodsReceived, receiveGoods } from './receive-goods';

export { dispatchOrder, goodsReceived };

export const deliveries: Feature = {
  endpoints: [command(deliveryRoutes.dispatch, dispatchOrder), command(deliveryRoutes.receive, receiveGoods)],
  checks: deliveryChecks,
};
