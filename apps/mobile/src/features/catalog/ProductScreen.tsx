import { priceRoutes, productFields, productRoutes, type PricedProduct } from '@dms/domain/catalog';
import { field, partnerTypes } from '@dms/domain/core';
import type * as z from 'zod';
import { call, goBack, useCommonText, useParams, useRead } from '../../platform';
import {
  Columns,
  CountField,
  DateField,
  Inline,
  Loaded,
  MoneyField,
  PercentField,
  ScanButton,
  Screen,
  Section,
  Stack,
  Submit,
  CheckboxField,
  TextField,
  useField,
  useSchemaForm,
} from '../../ui';
import { PhotoField } from '../uploads';
import { useText } from './strings';

const fields = productFields.extend({ taxRateFrom: field.date.optional() });
const newProduct = { unit: 'PCS', caseSize: 1, active: true, tierPrices: {} };

function ProductForm({ product }: { product?: PricedProduct }) {
  const t = useText();
  const common = useCommonText();
  const form = useSchemaForm(fields, {
    defaults: product ?? newProduct,
    // Tier prices that are all blank come as none, which would leave the old ones standing.
    send: ({ tierPrices = {}, ...details }) =>
      product
        ? call(productRoutes.update, { id: product.id, tierPrices, ...details })
        : call(productRoutes.create, { tierPrices, ...details }),
    success: common('saved'),
    onDone: () => goBack('Products'),
  });
  const picture = useField<string, z.input<typeof fields>>(form, 'pictureId');
  return (
    <Screen title={product?.name ?? t('addProduct')} footer={<Submit form={form} label={common('save')} />}>
      <Columns min={340}>
        <Section title={common('product')}>
          <TextField form={form} name="sku" label={t('sku')} autoCapitalize="characters" />
          <TextField form={form} name="name" label={common('name')} />
          <TextField form={form} name="brand" label={t('brand')} optional />
          <TextField form={form} name="category" label={t('category')} optional />
          <Inline align="flex-end">
            <Stack grow>
              <TextField form={form} name="barcode" label={t('barcode')} optional />
            </Stack>
            <ScanButton onScan={(code) => form.setValue('barcode', code, { shouldDirty: true })} />
          </Inline>
          <TextField form={form} name="unit" label={t('unit')} />
          <CountField form={form} name="caseSize" label={t('caseSize')} />
          <PhotoField
            label={t('picture')}
            optional
            value={picture.value}
            error={picture.error}
            onChange={picture.onChange}
          />
          <CheckboxField form={form} name="tracksBatches" label={t('tracksBatches')} />
          <CheckboxField form={form} name="active" label={t('onSale')} />
        </Section>
        <Stack gap="lg">
          <Section title={t('priceAndTax')}>
            <MoneyField form={form} name="basePrice" label={t('basePrice')} hint={t('beforeTax')} />
            <MoneyField form={form} name="mrp" label={t('mrp')} hint={t('mrpHint')} optional />
            <PercentField form={form} name="taxRateBps" label={t('tax')} />
            {product && <DateField form={form} name="taxRateFrom" label={t('taxFrom')} optional />}
            <TextField form={form} name="hsn" label={t('hsn')} inputMode="numeric" optional />
          </Section>
          <Section title={t('tierPrices')}>
            {partnerTypes.map((tier) => (
              <MoneyField
                key={tier}
                form={form}
                name={`tierPrices.${tier}`}
                label={common(tier)}
                hint={t('tierHint')}
                optional
              />
            ))}
          </Section>
        </Stack>
      </Columns>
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
