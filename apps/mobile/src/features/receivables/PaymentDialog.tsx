import { businessDate } from '@dms/domain/core';
import { paymentModes, paymentRoutes, type Invoice } from '@dms/domain/receivables';
import { useCommonText } from '../../platform';
import { ChoiceField, DateField, FormDialog, MoneyField, TextField, useCommandForm } from '../../ui';
import { useText } from './strings';

export function PaymentDialog({ invoice, onClose }: { invoice: Invoice; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const today = businessDate(new Date());
  const form = useCommandForm(paymentRoutes.payInvoice, {
    defaults: { id: invoice.id, amount: invoice.balance, mode: 'cash', date: today },
    success: t('recorded'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('record')} label={common('save')} onClose={onClose}>
      <MoneyField form={form} name="amount" label={common('amount')} />
      <ChoiceField
        form={form}
        name="mode"
        label={t('mode')}
        options={paymentModes.map((value) => ({ value, label: t(value) }))}
      />
      <TextField form={form} name="reference" label={t('reference')} optional />
      <DateField form={form} name="date" label={common('date')} max={today} />
    </FormDialog>
  );
}
