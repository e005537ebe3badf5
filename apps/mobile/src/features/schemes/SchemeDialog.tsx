import { productRoutes } from '@dms/domain/catalog';
import { addDays, because, businessDate, field, partnerTypes, startOfDate } from '@dms/domain/core';
import { schemeTypes } from '@dms/domain/pricing';
import { schemeFields, schemeRoutes, type Scheme } from '@dms/domain/schemes';
import { call, useCommonText } from '../../platform';
import {
  ChoiceField,
  CountField,
  DateField,
  FormDialog,
  MoneyField,
  MultiSelectField,
  PercentField,
  RecordField,
  TextField,
  useSchemaForm,
} from '../../ui';
import { useText } from './strings';

/** A scheme's end is not included, so its last day is that of the instant before. */
export const lastDayOf = ({ endAt }: Scheme) => businessDate(new Date(Date.parse(endAt) - 1));

const fields = schemeFields
  .omit({ startAt: true, endAt: true, budget: true })
  .extend({ firstDay: field.date, lastDay: field.date })
  .refine(
    ({ firstDay, lastDay }) => firstDay <= lastDay,
    because('This is before the first day', 'यह पहले दिन से पहले है', 'lastDay'),
  );

interface Props {
  scheme?: Scheme & { products: { id: string; name: string }[] };
  onClose(): void;
}

export function SchemeDialog({ scheme, onClose }: Props) {
  const t = useText();
  const common = useCommonText();
  const today = businessDate(new Date());
  const form = useSchemaForm(fields, {
    defaults: scheme
      ? { ...scheme, firstDay: businessDate(scheme.startAt), lastDay: lastDayOf(scheme) }
      : { type: 'buyXgetY', orgTypes: ['retailer'], productIds: [], firstDay: today, lastDay: addDays(today, 30) },
    send({ firstDay, lastDay, ...rest }) {
      const terms = { ...rest, startAt: startOfDate(firstDay), endAt: startOfDate(addDays(lastDay, 1)) };
      return scheme ? call(schemeRoutes.update, { id: scheme.id, ...terms }) : call(schemeRoutes.create, terms);
    },
    success: t('saved'),
    onDone: onClose,
  });
  const type = form.watch('type');
  return (
    <FormDialog form={form} title={scheme?.name ?? t('add')} label={common('save')} onClose={onClose}>
      <TextField form={form} name="name" label={t('name')} />
      <ChoiceField
        form={form}
        name="type"
        label={t('terms')}
        options={schemeTypes.map((value) => ({ value, label: t(value) }))}
      />
      <CountField form={form} name="minQty" label={t('minQty')} />
      {type === 'percent' && <PercentField form={form} name="value" label={t('discount')} />}
      {type === 'flat' && <MoneyField form={form} name="value" label={t('discount')} />}
      {type === 'buyXgetY' && <CountField form={form} name="freeQty" label={t('freeQty')} />}
      <RecordField
        form={form}
        name="productIds"
        label={t('products')}
        multiple
        route={productRoutes.list}
        request={{}}
        optionOf={({ id, name, sku }) => ({ value: id, label: name, detail: sku })}
        known={scheme?.products.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <MultiSelectField
        form={form}
        name="orgTypes"
        label={t('tiers')}
        options={partnerTypes.map((value) => ({ value, label: common(value) }))}
      />
      <DateField form={form} name="firstDay" label={t('firstDay')} />
      <DateField form={form} name="lastDay" label={t('lastDay')} />
    </FormDialog>
  );
}
