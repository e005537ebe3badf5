import {
  paymentModeNames,
  paymentReportRoutes,
  paymentReportStatuses,
  paymentReportStatusNames,
} from '@dms/domain/receivables';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { RecordList } from '../../ui';
import { PaymentReportView } from './PaymentReportScreen';
import { ReportShield } from './shields';
import { useText } from './strings';
import { usePartyColumn } from './usePartyColumn';

export default function PaymentReportsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role } = useMe();
  return (
    <RecordList
      name="paymentReports"
      exportAs="payment-reports"
      route={paymentReportRoutes.list}
      request={{}}
      filters={[
        {
          name: 'status',
          label: common('status'),
          options: f.options(paymentReportStatuses, paymentReportStatusNames),
        },
        {
          name: 'direction',
          label: t('view'),
          kind: role === 'retailer' || role === 'salesRep' ? 'link' : 'menu',
          options: (['received', 'made'] as const).map((value) => ({ value, label: t(value) })),
        },
        { name: 'buyerOrgId', label: common('buyer'), kind: 'link' },
      ]}
      columns={[
        usePartyColumn(),
        { title: common('date'), cell: (report) => f.date(report.date) },
        { title: t('mode'), cell: (report) => f.phrase(paymentModeNames[report.mode]) },
        { title: common('amount'), cell: (report) => f.rupees(report.amount), phone: 'value', align: 'right' },
        { title: common('status'), cell: (report) => <ReportShield status={report.status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('PaymentReport', { id })}
      detail={({ id }) => <PaymentReportView id={id} />}
      actions={[
        role === 'salesRep'
          ? { label: t('noteCollection'), onPress: () => navigate('Collections') }
          : role !== 'admin' && { label: t('iPaid'), onPress: () => navigate('ReportPayment') },
      ]}
      empty={{ title: t('noReports'), message: t('noReportsHint') }}
    />
  );
}
