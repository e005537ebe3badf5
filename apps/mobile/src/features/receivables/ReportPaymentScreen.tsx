import { orgRoutes } from '@dms/domain/accounts';
import { upiLink } from '@dms/domain/documents';
import { accountRoutes, paymentReportRoutes } from '@dms/domain/receivables';
import { mdiCellphoneArrowDown } from '@mdi/js';
import { useWatch } from 'react-hook-form';
import { Linking } from 'react-native';
import { goBack, toast, useFormat, useMe, useParams, useRead } from '../../platform';
import { Board, Button, Fact, Loaded, Screen, Section, Submit, Text, useCommandForm } from '../../ui';
import CollectionsScreen from './CollectionsScreen';
import { PaymentFields, today } from './PaymentFields';
import { useText } from './strings';

interface Debt {
  ids: { buyerOrgId?: string; sellerOrgId?: string; invoiceId?: string };
  /** The bill or the shop. */
  label: string;
  sellerName: string;
  due: number;
  upiId?: string | null;
}

function ReportForm({ ids, label, sellerName, due, upiId }: Debt) {
  const t = useText();
  const f = useFormat();
  const isRep = useMe().role === 'salesRep';
  const form = useCommandForm(paymentReportRoutes.report, {
    defaults: { ...ids, amount: due > 0 ? due : undefined, mode: upiId ? 'upi' : 'cash', date: today() },
    success: t('reportSent'),
    onDone: () => goBack('PaymentReports'),
  });
  const amount = useWatch({ control: form.control, name: 'amount' });
  const openUpiApp = (payee: string) =>
    Linking.openURL(
      upiLink({ upiId: payee, payeeName: sellerName, amount, reference: ids.invoiceId ? label : `STMT-${today()}` }),
    ).catch(() => toast.error(t('noUpiApp')));
  return (
    <Screen width="form" footer={<Submit form={form} label={t(isRep ? 'noteCollection' : 'iPaid')} />}>
      <Board label={label} value={f.rupees(due)} note={t('reportHint', { name: sellerName })} />
      {upiId ? (
        <Section>
          <Fact label={t('upiId')} value={upiId} />
          <Button
            label={t('openUpi')}
            icon={mdiCellphoneArrowDown}
            disabled={!(amount > 0)}
            onPress={() => openUpiApp(upiId)}
          />
          <Text variant="small">{t('upiHint')}</Text>
        </Section>
      ) : null}
      <Section>
        <PaymentFields form={form} />
      </Section>
    </Screen>
  );
}

function OwnPayment({ sellerOrgId, invoiceId }: { sellerOrgId: string; invoiceId?: string }) {
  const query = useRead(accountRoutes.get, { sellerOrgId, buyerOrgId: useMe().orgId });
  return (
    <Loaded query={query}>
      {({ sellerName, upiId, outstanding, onAccount, openBills }) => {
        const bill = openBills.find(({ id }) => id === invoiceId);
        const due = bill?.balance ?? Math.max(0, outstanding - onAccount);
        return (
          <ReportForm
            ids={{ sellerOrgId, invoiceId: bill?.id }}
            label={bill?.number ?? sellerName}
            {...{ sellerName, upiId, due }}
          />
        );
      }}
    </Loaded>
  );
}

function Collection({ buyerOrgId }: { buyerOrgId: string }) {
  return (
    <Loaded query={useRead(orgRoutes.get, { id: buyerOrgId })}>
      {({ name, sellerName, outstanding }) => (
        <ReportForm ids={{ buyerOrgId }} label={name} sellerName={sellerName ?? ''} due={outstanding} />
      )}
    </Loaded>
  );
}

export default function ReportPaymentScreen() {
  const me = useMe();
  const { buyerOrgId, sellerOrgId, invoiceId } = useParams<'ReportPayment'>();
  if (me.role === 'salesRep') return buyerOrgId ? <Collection buyerOrgId={buyerOrgId} /> : <CollectionsScreen />;
  return <OwnPayment sellerOrgId={sellerOrgId ?? me.org.parentOrgId ?? ''} invoiceId={invoiceId} />;
}
