import { financialYearOf } from '@dms/domain/core';
import { billingRoutes, documentNumber, type BillingSettings } from '@dms/domain/receivables';
import { useWatch } from 'react-hook-form';
import { goBack, useCommonText, useRead } from '../../platform';
import {
  AddressFields,
  Columns,
  CountField,
  Fact,
  Loaded,
  Screen,
  Section,
  Submit,
  TextField,
  useCommandForm,
} from '../../ui';
import { today } from './PaymentFields';
import { useText } from './strings';

function SettingsForm({ settings: { gstin, address, ...settings } }: { settings: BillingSettings }) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(billingRoutes.update, {
    defaults: settings,
    success: common('saved'),
    onDone: () => goBack(),
  });
  const prefix = useWatch({ control: form.control, name: 'invoicePrefix' }) || settings.invoicePrefix;
  const example = documentNumber(prefix.toUpperCase(), financialYearOf(today()), 42);
  const code = { form, autoCapitalize: 'characters', autoCorrect: false } as const;
  return (
    <Screen width="form" footer={<Submit form={form} label={common('save')} />}>
      <Section title={t('onBills')}>
        {gstin ? (
          <Fact label={t('gstin')} value={gstin} />
        ) : (
          <TextField {...code} name="gstin" label={t('gstin')} maxLength={15} />
        )}
        {address ? (
          <Fact label={t('address')} value={`${address.line}, ${address.city} ${address.pin}`} />
        ) : (
          <AddressFields form={form} name="address" />
        )}
        <TextField
          {...code}
          name="invoicePrefix"
          label={t('prefix')}
          hint={t('prefixHint', { example })}
          maxLength={4}
        />
        <TextField form={form} name="fssai" label={t('fssai')} optional inputMode="numeric" maxLength={14} />
      </Section>
      <Section title={t('howToPay')}>
        <TextField
          form={form}
          name="upiId"
          label={t('upiId')}
          hint={t('upiIdHint')}
          optional
          inputMode="email"
          autoCapitalize="none"
        />
        <TextField form={form} name="bank.name" label={t('bankName')} optional />
        <Columns min={140}>
          <TextField form={form} name="bank.accountNumber" label={t('accountNumber')} inputMode="numeric" />
          <TextField {...code} name="bank.ifsc" label={t('ifsc')} maxLength={11} />
        </Columns>
      </Section>
      <Section title={t('creditControl')}>
        <CountField form={form} name="holdOverdueDays" label={t('holdDays')} hint={t('holdHint')} optional />
      </Section>
    </Screen>
  );
}

export default function BillingSettingsScreen() {
  return <Loaded query={useRead(billingRoutes.get, {})}>{(settings) => <SettingsForm settings={settings} />}</Loaded>;
}
