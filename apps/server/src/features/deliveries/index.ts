import { phrase } from '@dms/domain/core';
import { deliveryRoutes, noteStatusNames } from '@dms/domain/deliveries';
import { command, listExport, query, type Feature } from '../../platform/commands';
import { numberColumn, partyColumns } from '../receivables';
import { deliveryChecks } from './checks';
import { dispatchOrder, planDispatch } from './dispatch-order';
import { findDeliveryLines, getDelivery, listDeliveries } from './read-deliveries';
import { goodsReceived, receiveGoods, takeDeliveryBack } from './receive-goods';

export { dispatchOrder, findDeliveryLines, goodsReceived };

export const deliveries: Feature = {
  endpoints: [
    query(deliveryRoutes.list, listDeliveries),
    query(deliveryRoutes.get, getDelivery),
    query(deliveryRoutes.plan, planDispatch),
    command(deliveryRoutes.dispatch, dispatchOrder),
    command(deliveryRoutes.receive, receiveGoods),
    command(deliveryRoutes.takeBack, takeDeliveryBack),
  ],
  checks: deliveryChecks,
  listExports: [
    listExport('deliveries', deliveryRoutes.list, listDeliveries, [
      numberColumn,
      ...partyColumns,
      { header: phrase('Dispatched', 'भेजा गया'), kind: 'instant', value: (note) => note.dispatchedAt },
      { header: phrase('Received', 'मिला'), kind: 'instant', value: (note) => note.receivedAt },
      { header: phrase('Status', 'स्थिति'), kind: 'text', value: (note) => noteStatusNames[note.status] },
      {
        header: phrase('GRN by', 'GRN किसने किया'),
        kind: 'text',
        value: (note) => note.receivedAt && (note.receivedOnBehalf ? note.sellerName : note.buyerName),
      },
    ]),
  ],
};
