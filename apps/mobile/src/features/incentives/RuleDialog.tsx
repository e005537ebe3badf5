import { productRoutes } from '@dms/domain/catalog';
import { partnerTypes } from '@dms/domain/core';
import {
  incentiveRuleRoutes,
  MAX_INCENTIVE_SLABS,
  rewardKinds,
  type IncentiveRuleDetail,
} from '@dms/domain/incentives';
import { useFieldArray, useWatch } from 'react-hook-form';
import { call, useCommonText } from '../../platform';
import {
  Button,
  ChoiceField,
  FormDialog,
  Inline,
  labelled,
  MoneyField,
  MultiSelectField,
  PercentField,
  RecordField,
  Section,
  TextField,
  useSchemaForm,
} from '../../ui';
import { useText } from './strings';

const optionOf = ({ id, name, sku }: IncentiveRuleDetail['products'][number]) => ({
  value: id,
  label: name,
  detail: sku,
});

export function RuleDialog({ rule, onClose }: { rule?: IncentiveRuleDetail; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const form = useSchemaForm(incentiveRuleRoutes.create.input, {
    defaults: rule
      ? { name: rule.name, orgTypes: rule.orgTypes, slabs: rule.slabs, productIds: rule.products.map(({ id }) => id) }
      : { orgTypes: ['retailer'], slabs: [{ kind: 'percent' }] },
    send: (terms) =>
      rule
        ? call(incentiveRuleRoutes.replace, {
            ...terms,
            id: rule.id,
            firstPeriod: rule.firstPeriod > rule.openPeriod ? rule.firstPeriod : rule.openPeriod,
            lastPeriod: rule.lastPeriod,
          })
        : call(incentiveRuleRoutes.create, terms),
    success: common('saved'),
    onDone: onClose,
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'slabs' });
  const slabs = useWatch({ control: form.control, name: 'slabs' });
  return (
    <FormDialog form={form} title={rule?.name ?? t('addRule')} label={common('save')} onClose={onClose}>
      <TextField form={form} name="name" label={common('name')} />
      <MultiSelectField form={form} name="orgTypes" label={t('tiers')} options={labelled(partnerTypes, common)} />
      <RecordField
        form={form}
        name="productIds"
        label={t('products')}
        optional
        multiple
        route={productRoutes.list}
        optionOf={optionOf}
        known={rule?.products.map(optionOf)}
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
              options={labelled(rewardKinds, t)}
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
