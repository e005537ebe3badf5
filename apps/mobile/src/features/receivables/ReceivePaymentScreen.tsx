import { accountRoutes, paymentFields, paymentRoutes, type Account } from '@dms/domain/receivables';
import { useWatch } from 'react-hook-form';
import { call, replace, useFormat, useMe, useParams, useRead } from '../../platform';
import { Board, Loaded, Section, Submit, useSchemaForm } from '../../ui';
import { BillShares, useBillShares } from './BillShares';
import { PaymentFields, today } from './PaymentFields';
import { useText } from './strings';

function Receipt({ account }: { account: Account }) {
  const t = useText();
  const f = useFormat();
  const form = useSchemaForm(paymentFields, {
    defaults: { mode: 'cash', date: today() },
    send: (values): Promise<{ id: string }> =>
      call(paymentRoutes.receive, { ...values, buyerOrgId: account.buyerOrgId, bills: shares.bills }),
    success: t('recorded'),
    onDone: ({ id }) => replace('Payment', { id }),
  });
  const shares = useBillShares(account.openBills, useWatch({ control: form.control, name: 'amount' }) || 0);
  return (
    <BillShares
      shares={shares}
      header={
        <>
          <Board label={account.buyerName} value={f.rupees(account.outstanding)} note={t('outstanding')} />
          <Section>
            <PaymentFields form={form} />
          </Section>
        </>
      }
      footer={<Submit form={form} label={t('record')} disabled={!shares.isValid} />}
    />
  );
}

export default function ReceivePaymentScreen() {
  const query = useRead(accountRoutes.get, { sellerOrgId: useMe().orgId, ...useParams<'ReceivePayment'>() });
  return <Loaded query={query}>{(account) => <Receipt account={account} />}</Loaded>;
}
