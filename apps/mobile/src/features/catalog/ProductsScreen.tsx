import { productRoutes } from '@dms/domain/catalog';
import { navigate, useCommonText, useFormat } from '../../platform';
import { RecordList, Shield } from '../../ui';
import { useText } from './strings';

export default function ProductsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <RecordList
      name="products"
      exportAs="products"
      route={productRoutes.list}
      request={{}}
      search={t('search')}
      columns={[
        { title: common('product'), cell: (product) => product.name, flex: 2 },
        { title: t('sku'), cell: (product) => product.sku },
        { title: t('tax'), cell: (product) => f.percent(product.taxRateBps), phone: 'fact', align: 'right' },
        { title: t('basePrice'), cell: (product) => f.rupees(product.basePrice), phone: 'value', align: 'right' },
        {
          title: common('status'),
          cell: ({ active }) => <Shield tone={active ? 'good' : 'muted'} label={t(active ? 'onSale' : 'withdrawn')} />,
          phone: 'status',
        },
      ]}
      onOpen={({ id }) => navigate('Product', { id })}
      actions={[{ label: t('addProduct'), kind: 'next', onPress: () => navigate('Product') }]}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
