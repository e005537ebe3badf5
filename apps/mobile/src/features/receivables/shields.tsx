import {
  invoiceStatusNames,
  paymentReportStatusNames,
  type InvoiceStatus,
  type PaymentReportStatus,
} from '@dms/domain/receivables';
import { useFormat } from '../../platform';
import { Shield } from '../../ui';

const invoiceTones = { Unpaid: 'warn', PartlyPaid: 'info', Paid: 'good', Overdue: 'bad' } as const;

export function InvoiceShield({ status }: { status: InvoiceStatus }) {
  return <Shield tone={invoiceTones[status]} label={useFormat().phrase(invoiceStatusNames[status])} />;
}

const reportTones = { Reported: 'warn', Confirmed: 'good', Rejected: 'bad' } as const;

export function ReportShield({ status }: { status: PaymentReportStatus }) {
  return <Shield tone={reportTones[status]} label={useFormat().phrase(paymentReportStatusNames[status])} />;
}
