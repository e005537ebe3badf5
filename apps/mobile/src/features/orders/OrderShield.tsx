import { orderStatusNames, type OrderStatus } from '@dms/domain/orders';
import { useFormat } from '../../platform';
import { Shield } from '../../ui';

const tones = {
  Placed: 'warn',
  Approved: 'info',
  PartlyDispatched: 'info',
  Dispatched: 'info',
  Delivered: 'good',
  Rejected: 'bad',
  Cancelled: 'muted',
} as const;

export function OrderShield({ status }: { status: OrderStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(orderStatusNames[status])} />;
}
