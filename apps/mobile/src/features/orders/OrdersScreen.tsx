import type { Role } from '@dms/domain/core';
import { orderKinds, orderRoutes, orderStatuses, orderStatusNames, type OrderSummary } from '@dms/domain/orders';
import { navigate, useCommonText, useFormat, useMe, useOnline, usePages } from '../../platform';
import { ItemList, RecordList, useIsWide, type Filter, type FilterValues } from '../../ui';
import { useOrdersCopy } from './ordersCopy';
import { OrderView } from './OrderScreen';
import { useText } from './strings';
import { useOrderColumns } from './useOrderColumns';

/** All of a shop's or a rep's orders are secondary and outgoing, and all of a super stockist's are primary. */
const tabsOf: Record<Role, readonly ('incoming' | 'outgoing' | 'primary' | 'secondary')[]> = {
  admin: ['incoming', 'primary', 'secondary'],
  superStockist: ['incoming', 'outgoing'],
  distributor: ['incoming', 'outgoing', 'primary', 'secondary'],
  retailer: [],
  salesRep: [],
};

/** One row of tabs serves two of the route's filters. */
function toRequest({ direction: tab, ...rest }: FilterValues): FilterValues {
  return { ...rest, [orderKinds.some((kind) => kind === tab) ? 'kind' : 'direction']: tab };
}

const heads = { withLines: false };

/** The copy, under whatever the list has shown since it was taken. */
function useOfflineOrders() {
  const copy = useOrdersCopy();
  const seen = usePages(orderRoutes.list, heads, { enabled: false });
  const sources: OrderSummary[][] = [copy.data ?? [], seen.items];
  if (copy.dataUpdatedAt > seen.dataUpdatedAt) sources.reverse();
  const orders = [...new Map(sources.flat().map((order) => [order.id, order])).values()].sort((a, b) =>
    a.id < b.id ? 1 : -1,
  );
  return copy.data && { ...copy, data: orders, dataUpdatedAt: Math.max(copy.dataUpdatedAt, seen.dataUpdatedAt) };
}

export default function OrdersScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role, orgId } = useMe();
  const isOnline = useOnline();
  const isWide = useIsWide();
  const offline = useOfflineOrders();
  const tabs = tabsOf[role].map((value) => ({ value, label: t(value) }));
  const sells = tabs.length > 0;
  const filters: Filter[] = [
    ...(sells
      ? [
          {
            name: 'direction',
            label: t('view'),
            kind: 'tabs',
            options: [{ value: '', label: common('all') }, ...tabs],
          } as const,
        ]
      : []),
    {
      name: 'status',
      label: common('status'),
      options: f.options(orderStatuses, orderStatusNames),
    },
    { name: 'buyerOrgId', label: common('buyer'), kind: 'link' },
  ];

  function matches(order: OrderSummary, search: string, values: FilterValues) {
    const { direction, kind = order.kind, status = order.status, buyerOrgId = order.buyerOrgId } = toRequest(values);
    const words = `${order.number} ${order.buyerName} ${order.sellerName}`.toLowerCase();
    return (
      kind === order.kind &&
      status === order.status &&
      buyerOrgId === order.buyerOrgId &&
      (!direction || orgId === (direction === 'incoming' ? order.sellerOrgId : order.buyerOrgId)) &&
      search.split(/\s+/).every((word) => words.includes(word))
    );
  }

  const list = {
    name: 'orders',
    search: t('search'),
    filters,
    columns: useOrderColumns(),
    onOpen: ({ id }: OrderSummary) => navigate('Order', { id }),
    detail: ({ id }: OrderSummary) => <OrderView id={id} />,
    actions: [
      {
        label: t('place'),
        kind: sells ? 'outlined' : 'next',
        needsNetwork: true,
        onPress: () => navigate(sells && isWide ? 'Cart' : 'Catalog'),
      } as const,
    ],
    empty: { title: t('none'), message: t('noneHint') },
  };
  if (!isOnline && offline) return <ItemList {...list} items={offline.data} query={offline} matches={matches} />;
  return <RecordList {...list} exportAs="orders" route={orderRoutes.list} request={heads} toRequest={toRequest} />;
}
