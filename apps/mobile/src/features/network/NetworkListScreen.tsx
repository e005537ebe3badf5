import { networkRoutes, type NetworkPartner, type ProductFlow } from '@dms/domain/network';
import type { ComponentType } from 'react';
import { navigate, useCommonText, useFormat, useParams, useRead } from '../../platform';
import { RecordList, Shield, type Column } from '../../ui';
import { toneOfCover, useLinks, useMeasures } from './measures';
import { useText } from './strings';

interface Props {
  orgId: string;
}

function Partners({ orgId }: Props) {
  const t = useText();
  const common = useCommonText();
  const measuresOf = useMeasures();
  const areShops = useRead(networkRoutes.partner, { id: orgId }).data?.type === 'distributor';
  const names = areShops
    ? (['purchases', 'lastOrder', 'overdue'] as const)
    : (['cover', 'stock', 'sales', 'fillRate', 'deliveryTime', 'overdue'] as const);
  const figures = names.map((name, index): Column<NetworkPartner> => ({
    title: t(name),
    cell: (partner) => measuresOf(partner)[name],
    phone: index === 0 ? 'value' : 'fact',
    align: 'right',
  }));
  return (
    <RecordList
      name="network-partners"
      exportAs="network-partners"
      title={t('partners')}
      route={networkRoutes.buyers}
      request={{ orgId }}
      columns={[{ title: common('name'), cell: ({ name }) => name }, ...figures]}
      onOpen={useLinks(orgId).partner}
      empty={{ title: t('noPartners') }}
    />
  );
}

function Products({ orgId }: Props) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const soldTo = (title: string, tier: 'superStockist' | 'distributor' | 'retailer'): Column<ProductFlow> => ({
    title,
    cell: (product) => (product[tier] === 0 ? '' : f.pieces(product[tier], product.caseSize)),
    phone: 'fact',
    align: 'right',
  });
  return (
    <RecordList
      name="network-products"
      exportAs="network-products"
      title={t('products')}
      route={networkRoutes.flow}
      request={{ orgId }}
      columns={[
        { title: common('product'), cell: ({ name }) => name },
        soldTo(t('toSuperStockists'), 'superStockist'),
        soldTo(t('toDistributors'), 'distributor'),
        soldTo(t('toShops'), 'retailer'),
        {
          title: t('piledUp'),
          cell: ({ piledUpValue }) => f.shortRupees(piledUpValue),
          phone: 'value',
          align: 'right',
        },
      ]}
      onOpen={useLinks(orgId).product}
      empty={{ title: t('noSales'), message: t('noProducts') }}
    />
  );
}

function Cover({ orgId }: Props) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const name = useRead(networkRoutes.partner, { id: orgId }).data?.name;
  return (
    <RecordList
      name="network-cover"
      exportAs="network-cover"
      title={name ?? t('cover')}
      route={networkRoutes.cover}
      request={{ orgId }}
      columns={[
        { title: common('product'), cell: (product) => product.name },
        { title: t('sold'), cell: ({ sold, caseSize }) => f.pieces(sold, caseSize), phone: 'fact', align: 'right' },
        {
          title: t('available'),
          cell: ({ available, caseSize }) => f.pieces(available, caseSize),
          phone: 'fact',
          align: 'right',
        },
        {
          title: t('cover'),
          cell: ({ daysOfCover: count }) => <Shield tone={toneOfCover(count)} label={t('days', { count })} />,
          phone: 'status',
        },
      ]}
      onOpen={useLinks(orgId).product}
      empty={{ title: t('noSales'), message: t('noProducts') }}
    />
  );
}

const sellerCounts = {
  runningOut: { route: networkRoutes.runningOut, name: 'running-out', counted: 'productCount', none: 'noneRunningOut' },
  lapsed: { route: networkRoutes.lapsedBySeller, name: 'lapsed-by-seller', counted: 'shopCount', none: 'noneLapsed' },
} as const;

function SellerCounts({ orgId, of }: Props & { of: keyof typeof sellerCounts }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { route, name, counted, none } = sellerCounts[of];
  return (
    <RecordList
      name={name}
      exportAs={name}
      title={t(of)}
      route={route}
      request={{ orgId }}
      columns={[
        { title: common('seller'), cell: (seller) => seller.name },
        { title: t('tier'), cell: ({ type }) => common(type) },
        { title: t(counted), cell: ({ count }) => f.count(count), phone: 'value', align: 'right' },
      ]}
      onOpen={useLinks(orgId)[of]}
      empty={{ title: t(none) }}
    />
  );
}

function LapsedShops({ orgId }: Props) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <RecordList
      name="lapsed-shops"
      exportAs="lapsed-shops"
      title={t('lapsed')}
      route={networkRoutes.lapsedShops}
      request={{ orgId }}
      columns={[
        { title: common('name'), cell: (shop) => shop.name },
        { title: common('seller'), cell: (shop) => shop.sellerName },
        { title: t('territory'), cell: (shop) => shop.territory ?? '' },
        { title: t('phone'), cell: (shop) => shop.phone ?? '' },
        { title: t('lastOrder'), cell: (shop) => f.date(shop.lastOrderAt), phone: 'fact' },
      ]}
      onOpen={({ id }) => navigate('Partner', { id })}
      empty={{ title: t('noneLapsed') }}
    />
  );
}

const lists: Record<string, ComponentType<Props>> = { products: Products, cover: Cover, lapsedShops: LapsedShops };

export default function NetworkListScreen() {
  const { list, orgId } = useParams<'NetworkList'>();
  if (list === 'runningOut' || list === 'lapsed') return <SellerCounts orgId={orgId} of={list} />;
  const List = lists[list] ?? Partners;
  return <List orgId={orgId} />;
}
