import { orderChannelNames, type OrderSummary } from '@dms/domain/orders';
import { useCommonText, useFormat, useMe } from '../../platform';
import { Shield, type Column } from '../../ui';
import { OrderShield } from './OrderShield';
import { useText } from './strings';

export function useOrderColumns(): Column<OrderSummary>[] {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId } = useMe();
  return [
    { title: t('order'), cell: (order) => order.number, flex: 1 },
    { title: t('party'), cell: (order) => (order.buyerOrgId === orgId ? order.sellerName : order.buyerName), flex: 2 },
    { title: common('date'), cell: (order) => f.date(order.createdAt) },
    { title: t('entered'), cell: ({ channel }) => channel !== 'app' && f.phrase(orderChannelNames[channel]) },
    { title: common('total'), cell: (order) => f.rupees(order.total), phone: 'value', align: 'right' },
    {
      title: common('status'),
      cell: (order) =>
        order.shortOfStock ? <Shield tone="bad" label={t('shortOfStock')} /> : <OrderShield status={order.status} />,
      phone: 'status',
      width: 160,
    },
  ];
}
