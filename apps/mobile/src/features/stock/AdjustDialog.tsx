import { productRoutes } from '@dms/domain/catalog';
import { adjustmentReasons, stockRoutes } from '@dms/domain/stock';
import { useCommonText } from '../../platform';
import { ChoiceField, CountField, FormDialog, RecordField, useCommandForm } from '../../ui';
import { useText } from './strings';

export function AdjustDialog({ orgId, productId, onClose }: { orgId: string; productId?: string; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(stockRoutes.adjust, {
    defaults: { orgId, reason: productId ? 'count' : 'opening', lines: [{ productId }] },
    success: t('adjusted'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('adjust')} label={common('save')} onClose={onClose}>
      {!productId && (
        <RecordField
          form={form}
          name="lines.0.productId"
          label={common('product')}
          route={productRoutes.list}
          request={{}}
          optionOf={({ id, name, sku }) => ({ value: id, label: name, detail: sku })}
        />
      )}
      <ChoiceField
        form={form}
        name="reason"
        label={common('reason')}
        options={adjustmentReasons.map((value) => ({ value, label: t(value) }))}
      />
      <CountField form={form} name="lines.0.qty" label={t('change')} hint={t('changeHint')} signed />
    </FormDialog>
  );
}
