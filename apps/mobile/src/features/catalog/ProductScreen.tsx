import { priceRoutes, productFields, productRoutes, type PricedProduct } from '@dms/domain/catalog';
import { field, partnerTypes } from '@dms/domain/core';
import { call, goBack, useCommonText, useParams, useRead } from '../../platform';
import {
  CountField,
  DateField,
  Loaded,
  MoneyField,
  PercentField,
  Screen,
  Section,
  Submit,
  SwitchField,
  TextField,
  useSchemaForm,
} from '../../ui';
import { useText } from './strings';

const fields = productFields.extend(priceRoutes.setTiers.input.shape).extend({ taxRateFrom: field.date.optional() });

function ProductForm({ product }: { product?: PricedProduct }) {
  const t = useText();
  const common = useCommonText();
  const form = useSchemaForm(fields, {
    defaults: product ? { ...product, ...product.tierPrices } : { unit: 'PCS', caseSize: 1, active: true },
    async send({ superStockist, distributor, retailer, ...details }) {
      const { id } = await (product
        ? call(productRoutes.update, { id: product.id, ...details })
        : call(productRoutes.create, details));
      return call(priceRoutes.setTiers, { id, superStockist, distributor, retailer });
    },
    success: t('saved'),
    onDone: () => goBack('Products'),
  });
  return (
    <Screen
      width="form"
      title={product?.name ?? t('addProduct')}
      footer={<Submit form={form} label={common('save')} />}
    >
      <Section>
        <TextField form={form} name="sku" label={t('sku')} autoCapitalize="characters" />
        <TextField form={form} name="name" label={t('name')} />
        <TextField form={form} name="unit" label={t('unit')} />
        <MoneyField form={form} name="basePrice" label={t('basePrice')} />
        <PercentField form={form} name="taxRateBps" label={t('tax')} />
        {product && <DateField form={form} name="taxRateFrom" label={t('taxFrom')} optional />}
        <TextField form={form} name="hsn" label={t('hsn')} inputMode="numeric" optional />
        <MoneyField form={form} name="mrp" label={t('mrp')} optional />
        <CountField form={form} name="caseSize" label={t('caseSize')} />
        <TextField form={form} name="category" label={t('category')} optional />
        <SwitchField form={form} name="active" label={t('onSale')} />
      </Section>
      <Section title={t('tierPrices')}>
        {partnerTypes.map((tier) => (
          <MoneyField key={tier} form={form} name={tier} label={common(tier)} hint={t('tierHint')} optional />
        ))}
      </Section>
    </Screen>
  );
}

export default function ProductScreen() {
  const id = useParams<'Product'>()?.id ?? '';
  const query = useRead(priceRoutes.get, { id }, { enabled: id !== '' });
  return id ? (
    <Loaded query={query}>{(product) => <ProductForm key={JSON.stringify(product)} product={product} />}</Loaded>
  ) : (
    <ProductForm />
  );
}
