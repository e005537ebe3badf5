import {
  accountRoutes,
  billingRoutes,
  invoiceRoutes,
  paymentReportRoutes,
  paymentRoutes,
} from '@dms/domain/receivables';
import { command, query, type Feature } from '../../platform/commands';
import { refund, reverseWriteOff, setOff, writeOff } from './adjustments';
import { getBillingSettings, updateBillingSettings } from './billing-settings';
import { receivableChecks } from './checks';
import { receivableExports } from './exports';
import { enterOpeningBalance } from './opening-balances';
import {
  confirmPaymentReport,
  getPaymentReport,
  listPaymentReports,
  rejectPaymentReport,
  reportPayment,
} from './payment-reports';
import { ageCollections, getAccount, listCollections, listStatement } from './read-accounts';
import { getInvoice, listInvoices } from './read-invoices';
import { getPayment, listPayments } from './read-payments';
import { payInvoice, receivePayment } from './record-payment';
import { remindOfOverdueBills } from './reminders';
import { reversePayment } from './reverse-payment';

export { changeOpenOrders, checkCredit, findAccount, setCreditTerms } from './account';
export { issueCommercialCredit } from './commercial-credit';
export {
  creditEarlierBill,
  creditInvoice,
  creditNoteIssued,
  type CreditNoteRow,
  type LineToCredit,
} from './credit-invoice';
export { batchesAmong } from './documents';
export { numberColumn, partyColumns } from './exports';
export { groupBy, indexBy } from './grouping';
export { findInvoice } from './invoices';
export { invoiceIssued, issueInvoice, type InvoiceLine, type InvoiceRow, type LineToBill } from './issue-invoice';
export { enteredOpenings, openingKeyOf, recordOpeningBills, type OpeningBill } from './opening-balances';
export { getAccount, getPayment };

export const receivables: Feature = {
  endpoints: [
    query(invoiceRoutes.list, listInvoices),
    query(invoiceRoutes.get, getInvoice),
    query(paymentRoutes.list, listPayments),
    query(paymentRoutes.get, getPayment),
    command(paymentRoutes.payInvoice, payInvoice),
    command(paymentRoutes.receive, receivePayment),
    command(paymentRoutes.reverse, reversePayment),
    query(paymentReportRoutes.list, listPaymentReports),
    query(paymentReportRoutes.get, getPaymentReport),
    command(paymentReportRoutes.report, reportPayment),
    command(paymentReportRoutes.confirm, confirmPaymentReport),
    command(paymentReportRoutes.reject, rejectPaymentReport),
    query(accountRoutes.get, getAccount),
    query(accountRoutes.statement, listStatement),
    query(accountRoutes.collections, listCollections),
    query(accountRoutes.ageing, ageCollections),
    command(accountRoutes.setOff, setOff),
    command(accountRoutes.refund, refund),
    command(accountRoutes.writeOff, writeOff),
    command(accountRoutes.reverseWriteOff, reverseWriteOff),
    command(accountRoutes.openingBalance, enterOpeningBalance),
    query(billingRoutes.get, getBillingSettings),
    command(billingRoutes.update, updateBillingSettings),
  ],
  checks: receivableChecks,
  jobs: [{ name: 'overdue reminders', every: 'day', run: remindOfOverdueBills }],
  listExports: receivableExports,
};
