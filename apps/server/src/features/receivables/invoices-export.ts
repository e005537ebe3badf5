import { phrase } from '@dms/domain/core';
import { invoiceRoutes } from '@dms/domain/receivables';
import { listExport } from '../../platform/commands';
import { listInvoices } from './read-invoices';

export const invoicesExport = listExport('invoices', invoiceRoutes.list, listInvoices, [
  { header: phrase('Number', 'नंबर'), kind: 'text', value: (row) => row.number },
  { header: phrase('Date', 'तारीख़'), kind: 'date', value: (row) => row.date },
  { header: phrase('Due', 'देय तारीख़'), kind: 'date', value: (row) => row.dueDate },
  { header: phrase('Buyer', 'ख़रीदार'), kind: 'text', value: (row) => row.buyerName },
  { header: phrase('Seller', 'विक्रेता'), kind: 'text', value: (row) => row.sellerName },
  { header: phrase('Amount', 'रक़म'), kind: 'money', value: (row) => row.amount },
  { header: phrase('Paid', 'चुकाया'), kind: 'money', value: (row) => row.paid },
  { header: phrase('Credited', 'क्रेडिट'), kind: 'money', value: (row) => row.credited },
  { header: phrase('Balance', 'बकाया'), kind: 'money', value: (row) => row.balance },
]);
