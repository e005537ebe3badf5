import { businessDate } from '@dms/domain/core';
import { paymentModeNames, paymentModes } from '@dms/domain/receivables';
import type { FieldValues, Path } from 'react-hook-form';
import { useCommonText, useFormat } from '../../platform';
import { ChoiceField, Columns, DateField, MoneyField, TextField, type Form } from '../../ui';
import { useText } from './strings';

export const today = () => businessDate(new Date());

export function useModeOptions() {
  const f = useFormat();
  return f.options(paymentModes, paymentModeNames);
}

/** For any form whose input includes the domain's `paymentFields`. */
export function PaymentFields<Values extends FieldValues>({ form }: { form: Form<Values> }) {
  const t = useText();
  const common = useCommonText();
  const field = (name: string) => ({ form, name: name as Path<Values> });
  return (
    <>
      <MoneyField {...field('amount')} label={common('amount')} />
      <ChoiceField {...field('mode')} label={t('mode')} options={useModeOptions()} />
      <Columns min={140}>
        <TextField {...field('reference')} label={t('reference')} optional />
        <DateField {...field('date')} label={common('date')} max={today()} />
      </Columns>
    </>
  );
}
