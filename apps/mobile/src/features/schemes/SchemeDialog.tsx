import { orgRoutes } from '@dms/domain/accounts';
import { productRoutes } from '@dms/domain/catalog';
import { addDays, because, businessDate, field, partnerTypes, startOfDate } from '@dms/domain/core';
import { schemeTypes } from '@dms/domain/pricing';
import {
  lastDayOf,
  MAX_HIGHER_SLABS,
  schemeFields,
  schemeRoutes,
  slabsMakeSense,
  type SchemeDetail,
} from '@dms/domain/schemes';
import { mdiPlus } from '@mdi/js';
import { useFieldArray } from 'react-hook-form';
import type * as z from 'zod';
import { call, useCommonText } from '../../platform';
import {
  Button,
  ChoiceField,
  CountField,
  DateField,
  FormDialog,
  Inline,
  labelled,
  MoneyField,
  MultiSelectField,
  PercentField,
  RecordField,
  Stack,
  TextField,
  useSchemaForm,
  type Form,
} from '../../ui';
import { useText } from './strings';

const fields = schemeFields
  .omit({ startAt: true, endAt: true })
  .extend({ firstDay: field.date, lastDay: field.date })
  .refine(
    ({ firstDay, lastDay }) => firstDay <= lastDay,
    because('This is before the first day', 'यह पहले दिन से पहले है', 'lastDay'),
  )
  .superRefine(slabsMakeSense);

type SchemeForm = Form<z.input<typeof fields>>;

/** The first slab's fields are the scheme's own. `higher` is the position of a further one. */
function SlabFields({ form, higher }: { form: SchemeForm; higher?: number }) {
  const t = useText();
  const type = form.watch('type');
  const inputFor = <Name extends 'minQty' | 'value' | 'freeQty'>(name: Name, label: string) =>
    higher === undefined
      ? { form, name, label }
      : { form, name: `higherSlabs.${higher}.${name}` as const, label: t('ofSlab', { label, slab: higher + 2 }) };
  return (
    <Inline align="flex-start" gap="md">
      <Stack grow>
        <CountField {...inputFor('minQty', t('minQty'))} />
      </Stack>
      <Stack grow>
        {type === 'percent' && <PercentField {...inputFor('value', t('discount'))} />}
        {type === 'flat' && <MoneyField {...inputFor('value', t('discount'))} />}
        {type === 'buyXgetY' && <CountField {...inputFor('freeQty', t('freeQty'))} />}
      </Stack>
    </Inline>
  );
}

function Slabs({ form }: { form: SchemeForm }) {
  const t = useText();
  const { fields: higher, append, remove } = useFieldArray({ control: form.control, name: 'higherSlabs' });
  return (
    <>
      <SlabFields form={form} />
      {higher.map(({ id }, position) => (
        <SlabFields key={id} form={form} higher={position} />
      ))}
      <Inline wrap>
        {higher.length < MAX_HIGHER_SLABS && (
          <Button
            kind="text"
            flush
            icon={mdiPlus}
            label={t('addSlab')}
            onPress={() => append({} as { minQty: number })}
          />
        )}
        {higher.length > 0 && (
          <Button kind="text" danger label={t('removeSlab')} onPress={() => remove(higher.length - 1)} />
        )}
      </Inline>
    </>
  );
}

export function SchemeDialog({ scheme, onClose }: { scheme?: SchemeDetail; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const today = businessDate(new Date());
  const form = useSchemaForm(fields, {
    defaults: scheme
      ? { ...scheme, firstDay: businessDate(scheme.startAt), lastDay: lastDayOf(scheme) }
      : {
          type: 'buyXgetY',
          orgTypes: ['retailer'],
          productIds: [],
          higherSlabs: [],
          firstDay: today,
          lastDay: addDays(today, 30),
        },
    send({ firstDay, lastDay, ...rest }) {
      const terms = { ...rest, startAt: startOfDate(firstDay), endAt: startOfDate(addDays(lastDay, 1)) };
      return scheme ? call(schemeRoutes.update, { id: scheme.id, ...terms }) : call(schemeRoutes.create, terms);
    },
    success: t('saved'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={scheme?.name ?? t('add')} label={common('save')} onClose={onClose}>
      <TextField form={form} name="name" label={common('name')} />
      <ChoiceField form={form} name="type" label={t('terms')} options={labelled(schemeTypes, t)} />
      <Slabs form={form} />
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
      <MultiSelectField form={form} name="orgTypes" label={t('tiers')} options={labelled(partnerTypes, common)} />
      <RecordField
        form={form}
        name="territories"
        label={t('territories')}
        hint={t('territoriesHint')}
        multiple
        optional
        route={orgRoutes.territories}
        request={{}}
        optionOf={({ name }) => ({ value: name, label: name })}
        known={scheme?.territories?.map((name) => ({ value: name, label: name }))}
      />
      <DateField form={form} name="firstDay" label={t('firstDay')} />
      <DateField form={form} name="lastDay" label={t('lastDay')} />
      <MoneyField
        form={form}
        name="budget"
        label={t('budget')}
        hint={t(scheme?.budget === null ? 'lateBudgetHint' : 'budgetHint')}
        optional
      />
    </FormDialog>
  );
}
