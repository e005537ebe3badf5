import { field } from '@dms/domain/core';
import { billingRoutes, type BillingSettings } from '@dms/domain/receivables';
import { useState } from 'react';
import * as z from 'zod';
import { call, navigate, useMe, useRead } from '../../platform';
import { AddressFields, Banner, Button, confirm, FormDialog, Text, TextField, useSchemaForm } from '../../ui';
import { useText } from './strings';

function lackOf({ gstin, address }: BillingSettings) {
  if (gstin) return address ? undefined : 'lacksAddress';
  return address ? 'lacksGstin' : 'lacksBoth';
}

interface Props {
  settings: BillingSettings;
  title: string;
  onBill(): void;
  onClose(): void;
}

function ParticularsDialog({ settings: { gstin, address }, title, onBill, onClose }: Props) {
  const t = useText();
  const missing = z.object({
    gstin: gstin ? field.gstin.optional() : field.gstin,
    address: address ? field.address.optional() : field.address,
  });
  const form = useSchemaForm(missing, {
    send: (values) => call(billingRoutes.update, values),
    guard: false,
    onDone: onBill,
  });
  return (
    <FormDialog form={form} title={title} label={t('saveAndBill')} onClose={onClose}>
      <Text variant="small">{t('lacksHint')}</Text>
      {!gstin && <TextField form={form} name="gstin" label={t('gstin')} autoCapitalize="characters" maxLength={15} />}
      {!address && <AddressFields form={form} name="address" />}
      <Button kind="text" label={t('billWithout')} onPress={onBill} />
    </FormDialog>
  );
}

/**
 * For a screen that issues bills. Before a seller's first, `ask` stops for the GSTIN or address that it would lack.
 * The screen shows `gate`, which is that question and, once the seller has billed without them, a reminder.
 */
export function useBillingGate() {
  const t = useText();
  const { staff } = useMe();
  const settings = useRead(billingRoutes.get, {}).data;
  const lack = settings && lackOf(settings);
  const [asked, setAsked] = useState<Omit<Props, 'onClose'>>();

  async function ask(bill: () => unknown) {
    if (!lack || settings.hasBilled) return void bill();
    const title = t(lack);
    if (!staff) return setAsked({ settings, title, onBill: () => (setAsked(undefined), bill()) });
    if (await confirm({ title, message: t('askOwner'), action: t('billWithout') })) bill();
  }

  const gate = asked ? (
    <ParticularsDialog {...asked} onClose={() => setAsked(undefined)} />
  ) : (
    lack &&
    settings.hasBilled && (
      <Banner
        tone="warn"
        message={t(lack)}
        detail={t(staff ? 'askOwner' : 'lacksHint')}
        action={!staff && <Button kind="text" label={t('addNow')} onPress={() => navigate('BillingSettings')} />}
      />
    )
  );
  return { ask, gate };
}
