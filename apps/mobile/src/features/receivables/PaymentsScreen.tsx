import { paymentModeNames, paymentRoutes } from '@dms/domain/receivables';
import { navigate, useCommonText, useFormat } from '../../platform';
import { RecordList, Shield } from '../../ui';
import { useModeOptions } from './PaymentFields';
import { PaymentView } from './PaymentScreen';
import { useText } from './strings';
import { usePartyColumn } from './usePartyColumn';

export default function PaymentsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <RecordList
      name="payments"
      exportAs="payments"
      route={paymentRoutes.list}
      request={{}}
      filters={[
        {
          name: 'direction',
          label: t('view'),
          options: (['received', 'made'] as const).map((value) => ({ value, label: t(value) })),
        },
        { name: 'mode', label: t('mode'), options: useModeOptions() },
        { name: 'from', label: common('from'), kind: 'date' },
        { name: 'to', label: common('to'), kind: 'date' },
      ]}
      columns={[
        { title: t('receipt'), cell: (payment) => payment.number },
        usePartyColumn(),
        { title: common('date'), cell: (payment) => f.date(payment.date) },
        { title: t('mode'), cell: (payment) => f.phrase(paymentModeNames[payment.mode]) },
        { title: common('amount'), cell: (payment) => f.rupees(payment.amount), phone: 'value', align: 'right' },
        {
          title: common('status'),
          phone: 'status',
          cell: ({ reversalReason, unapplied }) =>
            reversalReason ? (
              <Shield tone="bad" label={t('reversed')} />
            ) : (
              unapplied > 0 && <Shield tone="info" label={t('onAccount')} />
            ),
        },
      ]}
      onOpen={({ id }) => navigate('Payment', { id })}
      detail={({ id }) => <PaymentView id={id} />}
      empty={{ title: t('noPayments'), message: t('noPaymentsHint') }}
    />
  );
}
