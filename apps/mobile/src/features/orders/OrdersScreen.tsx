import { orderKinds, orderRoutes, orderStatuses, orderStatusNames } from '@dms/domain/orders';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { RecordList } from '../../ui';
import { OrderView } from './OrderScreen';
import { OrderShield } from './OrderShield';
import { useText } from './strings';

export default function OrdersScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role, orgId } = useMe();
  const sells = role !== 'retailer' && role !== 'salesRep';
  const directions = [
    { value: '', label: t('all') },
    ...(['incoming', 'outgoing'] as const).map((value) => ({ value, label: t(value) })),
  ];
  return (
    <RecordList
      name="orders"
      exportAs="orders"
      route={orderRoutes.list}
      request={{}}
      search={t('search')}
      filters={[
        ...(sells
          ? [
              { name: 'direction', label: t('view'), kind: 'tabs', options: directions } as const,
              {
                name: 'kind',
                label: t('kind'),
                options: orderKinds.map((value) => ({ value, label: t(value) })),
              } as const,
            ]
          : []),
        {
          name: 'status',
          label: common('status'),
          options: orderStatuses.map((value) => ({ value, label: f.phrase(orderStatusNames[value]) })),
        },
        { name: 'buyerOrgId', label: common('buyer'), kind: 'link' },
      ]}
      columns={[
        { title: t('order'), cell: (order) => order.number },
        {
          title: `${common('buyer')} / ${common('seller')}`,
          cell: (order) => (order.buyerOrgId === orgId ? order.sellerName : order.buyerName),
          flex: 2,
        },
        { title: common('date'), cell: (order) => f.date(order.createdAt) },
        { title: common('total'), cell: (order) => f.rupees(order.total), phone: 'value', align: 'right' },
        { title: common('status'), cell: (order) => <OrderShield status={order.status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Order', { id })}
      detail={({ id }) => <OrderView id={id} />}
      actions={[
        {
          label: t('place'),
          kind: sells ? 'outlined' : 'next',
          needsNetwork: true,
          onPress: () => navigate('Catalog'),
        },
      ]}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
