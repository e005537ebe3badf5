import { paymentReportRoutes } from '@dms/domain/receivables';
import { navigate, useCanOpen, useCommand, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, askReason, Board, Button, Fact, Loaded, Row, Screen, Section } from '../../ui';
import { HowPaid } from './PaymentScreen';
import { ReportShield } from './shields';
import { useText } from './strings';

function Answers({ id }: { id: string }) {
  const t = useText();
  const confirm = useCommand(paymentReportRoutes.confirm, { success: t('recorded') });
  const reject = useCommand(paymentReportRoutes.reject);
  const askWhy = () =>
    askReason({
      title: t('rejectReport'),
      action: t('rejectReport'),
      danger: true,
      suggestions: [t('notInBank'), t('wrongAmount')],
      submit: (reason) => reject.send({ id, reason }),
    });
  return (
    <Actions>
      <Button danger needsNetwork label={t('rejectReport')} onPress={askWhy} />
      <Button
        kind="next"
        needsNetwork
        label={t('confirmReport')}
        loading={confirm.pending}
        onPress={() => confirm.run({ id })}
      />
    </Actions>
  );
}

export function PaymentReportView({ id }: { id: string }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId } = useMe();
  const keepsBooks = useCanOpen()('Payment');
  const query = useRead(paymentReportRoutes.get, { id });
  return (
    <Loaded query={query}>
      {({ status, paymentId, ...report }) => (
        <Screen
          query={query}
          width="form"
          footer={keepsBooks && status === 'Reported' && report.sellerOrgId === orgId && <Answers id={id} />}
        >
          <Board
            label={`${report.buyerName} → ${report.sellerName}`}
            value={f.rupees(report.amount)}
            aside={<ReportShield status={status} />}
          />
          <Section>
            <HowPaid {...report} />
            <Fact label={t('invoice')} value={report.invoiceNumber} />
            <Fact label={t('reportedBy')} value={report.reportedByName} />
            <Fact label={common('reason')} tone="bad" value={report.reason} />
          </Section>
          {paymentId && keepsBooks ? (
            <Section flush>
              <Row title={t('receipt')} onPress={() => navigate('Payment', { id: paymentId })} />
            </Section>
          ) : null}
        </Screen>
      )}
    </Loaded>
  );
}

export default function PaymentReportScreen() {
  return <PaymentReportView id={useParams<'PaymentReport'>().id} />;
}
