import { productRoutes } from '@dms/domain/catalog';
import { navigate, useCommonText, useFormat, useRead } from '../../platform';
import { RecordList, Shield } from '../../ui';
import { useGroupFilters } from './groupFilters';
import { useText } from './strings';

export default function ProductsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const groupFilters = useGroupFilters(useRead(productRoutes.groups, {}).data);
  const statuses = [
    { value: 'true', label: t('onSale') },
    { value: 'false', label: t('withdrawn') },
  ];
  return (
    <RecordList
      name="products"
      exportAs="products"
      route={productRoutes.list}
      request={{}}
      search={t('search')}
      scan
      filters={[...groupFilters, { name: 'active', label: common('status'), options: statuses }]}
      columns={[
        { title: common('product'), cell: (product) => product.name, flex: 2 },
        { title: t('sku'), cell: (product) => product.sku },
        { title: t('brand'), cell: (product) => product.brand },
        { title: t('mrp'), cell: ({ mrp }) => mrp !== null && f.rupees(mrp), phone: 'fact', align: 'right' },
        { title: t('tax'), cell: (product) => f.percent(product.taxRateBps), phone: 'fact', align: 'right' },
        { title: t('basePrice'), cell: (product) => f.rupees(product.basePrice), phone: 'value', align: 'right' },
        {
          title: common('status'),
          cell: ({ active }) => <Shield tone={active ? 'good' : 'muted'} label={t(active ? 'onSale' : 'withdrawn')} />,
          phone: 'status',
        },
      ]}
      onOpen={({ id }) => navigate('Product', { id })}
      actions={[
        { label: t('importProducts'), onPress: () => navigate('Import', { kind: 'products' }) },
        { label: t('addProduct'), kind: 'next', onPress: () => navigate('Product') },
      ]}
      empty={{ title: t('none'), message: t('addFirst') }}
    />
  );
}
