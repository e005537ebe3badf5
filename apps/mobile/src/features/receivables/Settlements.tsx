import { documentRoutes } from '@dms/domain/documents';
import { paymentModeNames, type InvoiceDetail } from '@dms/domain/receivables';
import { navigate, useDownload, useFormat } from '../../platform';
import { Row, Section, Shield } from '../../ui';
import { useText } from './strings';

export function Settlements({ invoice: { payments, creditNotes, otherCredits } }: { invoice: InvoiceDetail }) {
  const t = useText();
  const f = useFormat();
  const print = useDownload(documentRoutes.creditNote);
  const credits = [...creditNotes, ...otherCredits];
  if (payments.length + credits.length === 0) return null;
  return (
    <Section title={t('settlements')} flush>
      {payments.map(({ id, number, date, mode, reference, settled, reversed }) => (
        <Row
          key={id}
          title={number}
          subtitle={[f.date(date), f.phrase(paymentModeNames[mode]), reference].filter(Boolean).join(' · ')}
          value={f.rupees(settled)}
          status={reversed && <Shield tone="bad" label={t('reversed')} />}
          onPress={() => navigate('Payment', { id })}
        />
      ))}
      {credits.map(({ id, number, date, amount }) => (
        <Row
          key={id}
          title={number}
          subtitle={f.date(date)}
          value={f.rupees(amount)}
          onPress={() => print.run({ id }, 'print')}
        />
      ))}
    </Section>
  );
}
