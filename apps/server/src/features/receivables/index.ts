import { invoiceRoutes, paymentRoutes } from '@dms/domain/receivables';
import { command, query, type Feature } from '../../platform/commands';
import { receivableChecks } from './checks';
import { payInvoice } from './pay-invoice';
import { getInvoice, listInvoices } from './read-invoices';
import { reversePayment } from './reverse-payment';
import { invoicesExport } from './invoices-export';

export { changeOpenOrders, checkCredit, findAccount, setCreditTerms } from './account';
export { issueCommercialCredit } from './commercial-credit';
export { creditInvoice, creditNoteIssued, type CreditNoteRow } from './credit-invoice';
export { findInvoice } from './invoices';
export { invoiceIssued, issueInvoice, type InvoiceLine, type InvoiceRow, type LineToBill } from './issue-invoice';

export const receivables: Feature = {
  listExports: [invoicesExport],
  endpoints: [
    command(paymentRoutes.reverse, reversePayment),
    query(invoiceRoutes.list, listInvoices),
    query(invoiceRoutes.get, getInvoice),
    command(paymentRoutes.payInvoice, payInvoice),
  ],
  checks: receivableChecks,
};
