import { accountRoutes, paymentRoutes, type Account, type Invoice } from '@dms/domain/receivables';
import { useWatch } from 'react-hook-form';
import { useCommonText } from '../../platform';
import { DateField, FormDialog, MoneyField, CheckboxField, Text, TextField, useCommandForm } from '../../ui';
import { PaymentFields, today } from './PaymentFields';
import { useText } from './strings';

interface OnInvoice {
  invoice: Invoice;
  onClose(): void;
}

interface OnAccount {
  account: Account;
  onClose(): void;
}

export function PaymentDialog({ invoice, onClose }: OnInvoice) {
  const t = useText();
  const form = useCommandForm(paymentRoutes.payInvoice, {
    defaults: { id: invoice.id, amount: invoice.balance, mode: 'cash', date: today() },
    success: t('recorded'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('record')} label={useCommonText()('save')} onClose={onClose}>
      <PaymentFields form={form} />
    </FormDialog>
  );
}

const ONE_RUPEE = 100;

export function WriteOffDialog({ invoice: { id, balance }, onClose }: OnInvoice) {
  const t = useText();
  const common = useCommonText();
  const oddPaise = balance % ONE_RUPEE;
  const form = useCommandForm(accountRoutes.writeOff, {
    // A whole bill is never one tap from being given up.
    defaults: oddPaise > 0 ? { id, amount: oddPaise, reason: t('oddPaise') } : { id },
    success: t('writtenOff'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('writeOff')} label={t('writeOff')} onClose={onClose}>
      <Text variant="small">{t('writeOffHint')}</Text>
      <MoneyField form={form} name="amount" label={common('amount')} />
      <TextField form={form} name="reason" label={common('reason')} />
    </FormDialog>
  );
}

export function RefundDialog({ account, onClose }: OnAccount) {
  const t = useText();
  const form = useCommandForm(accountRoutes.refund, {
    defaults: { buyerOrgId: account.buyerOrgId, amount: account.onAccount, mode: 'cash', date: today() },
    success: t('refundDone'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('refund')} label={t('refund')} onClose={onClose}>
      <PaymentFields form={form} />
    </FormDialog>
  );
}

export function OpeningBalanceDialog({ account: { sellerOrgId, buyerOrgId }, onClose }: OnAccount) {
  const t = useText();
  const common = useCommonText();
  const form = useCommandForm(accountRoutes.openingBalance, {
    defaults: { sellerOrgId, buyerOrgId, inBuyersFavour: false },
    success: common('saved'),
    onDone: onClose,
  });
  const isAdvance = useWatch({ control: form.control, name: 'inBuyersFavour' });
  return (
    <FormDialog form={form} title={t('addOpening')} label={common('add')} onClose={onClose}>
      <TextField form={form} name="number" label={t(isAdvance ? 'reference' : 'oldNumber')} hint={t('oldNumberHint')} />
      <MoneyField form={form} name="amount" label={isAdvance ? common('amount') : t('unpaidPart')} />
      <DateField form={form} name="date" label={common('date')} max={today()} />
      {!isAdvance && <DateField form={form} name="dueDate" label={t('due')} optional />}
      <CheckboxField form={form} name="inBuyersFavour" label={t('inBuyersFavour')} />
    </FormDialog>
  );
}
