import { phrase } from '@dms/domain/core';
import {
  accountRoutes,
  ageBands,
  entryNames,
  invoiceRoutes,
  invoiceStatusNames,
  paymentModeNames,
  paymentReportRoutes,
  paymentReportStatusNames,
  paymentRoutes,
  type Ageing,
  type PaymentFields,
} from '@dms/domain/receivables';
import { listExport, type ExportColumn } from '../../platform/commands';
import { listPaymentReports } from './payment-reports';
import { listCollections, listStatement } from './read-accounts';
import { listInvoices } from './read-invoices';
import { listPayments } from './read-payments';

export const numberColumn: ExportColumn<{ number: string }> = {
  header: phrase('Number', 'नंबर'),
  kind: 'text',
  value: (row) => row.number,
};

export const partyColumns: ExportColumn<{ buyerName: string; sellerName: string }>[] = [
  { header: phrase('Buyer', 'ख़रीदार'), kind: 'text', value: (row) => row.buyerName },
  { header: phrase('Seller', 'विक्रेता'), kind: 'text', value: (row) => row.sellerName },
];

const date: ExportColumn<{ date: string }> = {
  header: phrase('Date', 'तारीख़'),
  kind: 'date',
  value: (row) => row.date,
};
const amount: ExportColumn<{ amount: number }> = {
  header: phrase('Amount', 'रक़म'),
  kind: 'money',
  value: (row) => row.amount,
};
const paidBy: ExportColumn<PaymentFields>[] = [
  { header: phrase('Mode', 'माध्यम'), kind: 'text', value: (row) => paymentModeNames[row.mode] },
  { header: phrase('Reference', 'संदर्भ'), kind: 'text', value: (row) => row.reference },
];
const status = phrase('Status', 'स्थिति');
const balance = phrase('Balance', 'बकाया');
const onAccount = phrase('On account', 'खाते में जमा');

export const receivableExports = [
  listExport('invoices', invoiceRoutes.list, listInvoices, [
    numberColumn,
    date,
    { header: phrase('Due', 'देय तारीख़'), kind: 'date', value: (row) => row.dueDate },
    ...partyColumns,
    amount,
    { header: phrase('Paid', 'चुकाया'), kind: 'money', value: (row) => row.paid },
    { header: phrase('Credited', 'क्रेडिट'), kind: 'money', value: (row) => row.credited },
    { header: phrase('Written off', 'बट्टे खाते'), kind: 'money', value: (row) => row.writtenOff },
    { header: balance, kind: 'money', value: (row) => row.balance },
    { header: status, kind: 'text', value: (row) => invoiceStatusNames[row.status] },
  ]),
  listExport('payments', paymentRoutes.list, listPayments, [
    numberColumn,
    date,
    ...partyColumns,
    amount,
    ...paidBy,
    { header: onAccount, kind: 'money', value: (row) => row.unapplied },
    { header: phrase('Reversed because', 'पलटने का कारण'), kind: 'text', value: (row) => row.reversalReason },
  ]),
  listExport('payment-reports', paymentReportRoutes.list, listPaymentReports, [
    date,
    ...partyColumns,
    amount,
    ...paidBy,
    { header: phrase('Reported by', 'सूचना देने वाले'), kind: 'text', value: (row) => row.reportedByName },
    { header: status, kind: 'text', value: (row) => paymentReportStatusNames[row.status] },
  ]),
  listExport('statement', accountRoutes.statement, listStatement, [
    date,
    { header: phrase('Particulars', 'विवरण'), kind: 'text', value: (row) => entryNames[row.type] },
    numberColumn,
    { header: phrase('Debit', 'नामे'), kind: 'money', value: (row) => (row.amount > 0 ? row.amount : null) },
    { header: phrase('Credit', 'जमा'), kind: 'money', value: (row) => (row.amount < 0 ? -row.amount : null) },
    { header: balance, kind: 'money', value: (row) => row.balance },
  ]),
  listExport('collections', accountRoutes.collections, listCollections, [
    ...partyColumns,
    { header: phrase('Territory', 'क्षेत्र'), kind: 'text', value: (row) => row.territory },
    { header: phrase('Phone', 'फ़ोन'), kind: 'text', value: (row) => row.phone },
    { header: phrase('Outstanding', 'कुल बकाया'), kind: 'money', value: (row) => row.outstanding },
    ...ageBands.map(({ key, name }): ExportColumn<{ ageing: Ageing }> => ({
      header: name,
      kind: 'money',
      value: (row) => row.ageing[key],
    })),
    { header: invoiceStatusNames.Overdue, kind: 'money', value: (row) => row.ageing.overdue },
    { header: onAccount, kind: 'money', value: (row) => row.onAccount },
  ]),
];
