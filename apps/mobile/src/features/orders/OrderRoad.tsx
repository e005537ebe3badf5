import { orderStatusNames, type OrderDetail, type OrderStatus } from '@dms/domain/orders';
import { useFormat } from '../../platform';
import { Timeline, type Milestone } from '../../ui';
import { useText } from './strings';

const nextMoves: Partial<Record<OrderStatus, 'toApprove' | 'toDispatch' | 'toReceive'>> = {
  Placed: 'toApprove',
  Approved: 'toDispatch',
  PartlyDispatched: 'toDispatch',
  Dispatched: 'toReceive',
};

/** The moves that an order has made, and whose is the next. */
export function OrderRoad({ order }: { order: OrderDetail }) {
  const t = useText();
  const f = useFormat();
  const made = order.timeline.map(({ status, at, byName, note }): Milestone => ({
    title: f.phrase(orderStatusNames[status]),
    detail: [f.instant(at), byName, note && status === 'Placed' ? t('overridden', { note }) : note]
      .filter(Boolean)
      .join(' · '),
    state: status === 'Rejected' || status === 'Cancelled' ? 'stopped' : 'done',
  }));
  const next = nextMoves[order.status];
  const names = { buyer: order.buyerName, seller: order.sellerName };
  return <Timeline steps={next ? [...made, { title: t(next, names), state: 'ahead' }] : made} />;
}
