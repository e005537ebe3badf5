import { orgRoutes } from '@dms/domain/accounts';
import { productRoutes } from '@dms/domain/catalog';
import { businessDate, field } from '@dms/domain/core';
import { returnRoutes } from '@dms/domain/returns';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import type * as z from 'zod';
import { call, replace, useCommonText, useMe } from '../../platform';
import {
  Button,
  ChoiceField,
  Columns,
  DateField,
  MoneyField,
  PiecesField,
  RecordField,
  Screen,
  Section,
  Submit,
  Tabs,
  TextField,
  useSchemaForm,
  type Form,
} from '../../ui';
import { useText } from './strings';
import { useConditionOptions } from './useReturnLines';

const fromBuyer = returnRoutes.recordEarlier.input;
const toSeller = fromBuyer.extend({ buyerOrgId: field.id.optional() });
type Values = z.input<typeof toSeller>;

const blankLine = { productId: '', condition: 'saleable' } as Values['lines'][number];

function LineFields({ form, index, onRemove }: { form: Form<Values>; index: number; onRemove?: () => void }) {
  const t = useText();
  const common = useCommonText();
  const [product, setProduct] = useState<{ caseSize: number; tracksBatches: boolean }>();
  return (
    <Section
      title={t('item', { number: index + 1 })}
      action={onRemove && <Button kind="text" label={common('remove')} onPress={onRemove} />}
    >
      <RecordField
        form={form}
        name={`lines.${index}.productId`}
        label={common('product')}
        route={productRoutes.list}
        request={{}}
        optionOf={({ id, name, sku }) => ({ value: id, label: name, detail: sku })}
        onPick={setProduct}
      />
      <Columns min={130}>
        <PiecesField
          form={form}
          name={`lines.${index}.qty`}
          label={common('quantity')}
          caseSize={product?.caseSize ?? 1}
        />
        <MoneyField form={form} name={`lines.${index}.price`} label={t('price')} hint={t('priceHint')} />
      </Columns>
      {product?.tracksBatches && (
        <TextField
          form={form}
          name={`lines.${index}.batchNo`}
          label={t('batchNo')}
          optional
          autoCapitalize="characters"
        />
      )}
      <ChoiceField
        form={form}
        name={`lines.${index}.condition`}
        label={t('condition')}
        options={useConditionOptions()}
      />
    </Section>
  );
}

export default function EarlierReturnScreen() {
  const t = useText();
  const common = useCommonText();
  const { orgId, role, staff } = useMe();
  const sells = role !== 'retailer' && !staff;
  const [direction, setDirection] = useState(sells ? 'incoming' : 'outgoing');
  const isSeller = direction === 'incoming';
  const form = useSchemaForm((isSeller ? fromBuyer : toSeller) as typeof toSeller, {
    defaults: { lines: [blankLine] },
    send: ({ buyerOrgId = '', ...values }) =>
      isSeller
        ? call(returnRoutes.recordEarlier, { buyerOrgId, ...values })
        : call(returnRoutes.requestEarlier, values),
    success: ({ creditNoteNumber: number }) => (number ? t('credited', { number }) : t('sent')),
    onDone: ({ id }) => replace('Return', { id }),
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  return (
    <Screen width="form" footer={<Submit form={form} label={t(isSeller ? 'credit' : 'ask')} />}>
      {sells && role !== 'admin' && (
        <Tabs
          options={(['incoming', 'outgoing'] as const).map((value) => ({ value, label: t(value) }))}
          value={direction}
          onChange={setDirection}
        />
      )}
      <Section title={t('oldBill')}>
        {isSeller && (
          <RecordField
            form={form}
            name="buyerOrgId"
            label={common('buyer')}
            route={orgRoutes.list}
            request={{ parentOrgId: orgId }}
            optionOf={({ id, name }) => ({ value: id, label: name })}
          />
        )}
        <Columns min={140}>
          <TextField form={form} name="earlierBill.number" label={t('billNumber')} />
          <DateField form={form} name="earlierBill.date" label={t('billDate')} max={businessDate(new Date())} />
        </Columns>
        <TextField form={form} name="reason" label={common('reason')} />
      </Section>
      {fields.map(({ id }, index) => (
        <LineFields key={id} form={form} index={index} onRemove={fields.length > 1 ? () => remove(index) : undefined} />
      ))}
      <Button label={t('addItem')} onPress={() => append(blankLine)} />
    </Screen>
  );
}
