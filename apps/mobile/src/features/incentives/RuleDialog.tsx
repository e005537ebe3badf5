import { productRoutes } from '@dms/domain/catalog';
import { partnerTypes } from '@dms/domain/core';
import { incentiveRuleRoutes, MAX_INCENTIVE_SLABS, rewardKinds } from '@dms/domain/incentives';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useCommonText } from '../../platform';
import {
  Button,
  ChoiceField,
  FormDialog,
  Inline,
  MoneyField,
  MultiSelectField,
  PercentField,
  RecordField,
  Section,
  TextField,
  useCommandForm,
} from '../../ui';
import { useText } from './strings';

export function RuleDialog({ onClose }: { onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(incentiveRuleRoutes.create, {
    defaults: { orgTypes: ['retailer'], slabs: [{ kind: 'percent' }] },
    success: common('saved'),
    onDone: onClose,
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'slabs' });
  const slabs = useWatch({ control: form.control, name: 'slabs' });
  return (
    <FormDialog form={form} title={t('addRule')} label={common('save')} onClose={onClose}>
      <TextField form={form} name="name" label={common('name')} />
      <MultiSelectField
        form={form}
        name="orgTypes"
        label={t('tiers')}
        options={partnerTypes.map((value) => ({ value, label: common(value) }))}
      />
      <RecordField
        form={form}
        name="productIds"
        label={t('products')}
        optional
        multiple
        route={productRoutes.list}
        optionOf={({ id, name, sku }) => ({ value: id, label: name, detail: sku })}
      />
      {fields.map(({ id }, index) => {
        const RewardField = slabs[index]?.kind === 'fixed' ? MoneyField : PercentField;
        return (
          <Section key={id}>
            <MoneyField form={form} name={`slabs.${index}.from`} label={t('slabFrom')} />
            <ChoiceField
              form={form}
              name={`slabs.${index}.kind`}
              label={t('rewardKind')}
              options={rewardKinds.map((value) => ({ value, label: t(value) }))}
            />
            <RewardField form={form} name={`slabs.${index}.value`} label={t('reward')} />
          </Section>
        );
      })}
      <Inline wrap>
        <Button
          label={t('addSlab')}
          disabled={fields.length === MAX_INCENTIVE_SLABS}
          onPress={() => append({ from: 0, kind: 'percent', value: 0 })}
        />
        {fields.length > 1 && <Button kind="text" label={t('removeSlab')} onPress={() => remove(fields.length - 1)} />}
      </Inline>
    </FormDialog>
  );
}
