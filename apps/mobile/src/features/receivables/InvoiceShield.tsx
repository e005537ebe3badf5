import type { InvoiceStatus } from '@dms/domain/receivables';
import { Shield } from '../../ui';
import { useText } from './strings';

const tones = { Unpaid: 'warn', PartlyPaid: 'info', Paid: 'good', Overdue: 'bad' } as const;

export function InvoiceShield({ status }: { status: InvoiceStatus }) {
  return <Shield tone={tones[status]} label={useText()(status)} />;
}
