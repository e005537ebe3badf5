import { documentRoutes } from '@dms/domain/documents';
import { paymentModeNames, paymentRoutes, type Payment } from '@dms/domain/receivables';
import { mdiNotebookOutline } from '@mdi/js';
import { navigate, useCommand, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, askReason, Board, Button, Fact, Loaded, Row, Screen, Section, Shield } from '../../ui';
import { PrintButton } from '../documents';
import { useText } from './strings';

export function HowPaid({ date, mode, reference }: Pick<Payment, 'date' | 'mode' | 'reference'>) {
  const t = useText();
  const f = useFormat();
  return (
    <>
      <Fact label={useCommonText()('date')} value={f.date(date)} />
      <Fact label={t('mode')} value={f.phrase(paymentModeNames[mode])} />
      <Fact label={t('reference')} value={reference} />
    </>
  );
}

export function PaymentView({ id }: { id: string }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId, staff } = useMe();
  const query = useRead(paymentRoutes.get, { id });
  const reverse = useCommand(paymentRoutes.reverse);
  const askToReverse = (number: string) =>
    askReason({
      title: number,
      message: t('reverseHint'),
      action: t('reverse'),
      danger: true,
      suggestions: [t('chequeBounced'), t('enteredByMistake')],
      submit: (reason) => reverse.send({ id, reason }),
    });
  return (
    <Loaded query={query}>
      {({ number, sellerOrgId, buyerOrgId, reversalReason, bills, ...payment }) => (
        <Screen
          title={number}
          query={query}
          width="form"
          footer={
            <Actions>
              {sellerOrgId === orgId && !staff && !reversalReason && (
                <Button danger needsNetwork label={t('reverse')} onPress={() => askToReverse(number)} />
              )}
              <PrintButton kind="next" route={documentRoutes.receipt} request={{ id }} />
            </Actions>
          }
        >
          <Board
            label={t('receipt')}
            value={f.rupees(payment.amount)}
            note={`${payment.buyerName} → ${payment.sellerName}`}
            aside={reversalReason ? <Shield tone="bad" label={t('reversed')} /> : undefined}
          />
          <Section>
            <HowPaid {...payment} />
            <Fact label={t('onAccount')} value={payment.unapplied > 0 && f.rupees(payment.unapplied)} />
            <Fact label={t('refunded')} value={payment.refunded > 0 && f.rupees(payment.refunded)} />
            <Fact label={common('reason')} tone="bad" value={reversalReason} />
          </Section>
          {bills.length > 0 && (
            <Section title={t('setAgainst')} flush>
              {bills.map((bill) => (
                <Row
                  key={bill.id}
                  title={bill.number}
                  subtitle={f.date(bill.date)}
                  value={f.rupees(bill.settled)}
                  onPress={() => navigate('Invoice', { id: bill.id })}
                />
              ))}
            </Section>
          )}
          <Section flush>
            <Row
              title={t('statement')}
              icon={mdiNotebookOutline}
              onPress={() => navigate('Account', { sellerOrgId, buyerOrgId })}
            />
          </Section>
        </Screen>
      )}
    </Loaded>
  );
}

export default function PaymentScreen() {
  return <PaymentView id={useParams<'Payment'>().id} />;
}
