import { phrase } from '@dms/domain/core';
import { orderChannelNames, orderRoutes, orderStatusNames } from '@dms/domain/orders';
import { listExport } from '../../platform/commands';
import { listOrders } from './read-orders';

const listHeads: typeof listOrders = (reader, input) => listOrders(reader, { ...input, withLines: false });

export const ordersExport = listExport('orders', orderRoutes.list, listHeads, [
  { header: phrase('Number', 'नंबर'), kind: 'text', value: (row) => row.number },
  { header: phrase('Date', 'तारीख़'), kind: 'instant', value: (row) => row.createdAt },
  { header: phrase('Buyer', 'ख़रीदार'), kind: 'text', value: (row) => row.buyerName },
  { header: phrase('Seller', 'विक्रेता'), kind: 'text', value: (row) => row.sellerName },
  { header: phrase('Status', 'स्थिति'), kind: 'text', value: (row) => orderStatusNames[row.status] },
  { header: phrase('Entered', 'दर्ज'), kind: 'text', value: (row) => orderChannelNames[row.channel] },
  { header: phrase('Tax', 'कर'), kind: 'money', value: (row) => row.tax },
  { header: phrase('Total', 'कुल'), kind: 'money', value: (row) => row.total },
]);
