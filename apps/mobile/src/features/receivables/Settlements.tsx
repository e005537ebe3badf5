import { documentRoutes } from '@dms/domain/documents';
import { paymentRoutes, type InvoiceDetail } from '@dms/domain/receivables';
import { useCommand, useFormat } from '../../platform';
import { askReason, Button, Fact, Inline, Section, Shield, Stack } from '../../ui';
import { PrintButton } from '../documents';
import { useText } from './strings';

export function Settlements({
  invoice: { payments, creditNotes },
  mayReverse,
}: {
  invoice: InvoiceDetail;
  mayReverse: boolean;
}) {
  const t = useText();
  const f = useFormat();
  const reverse = useCommand(paymentRoutes.reverse);
  if (payments.length + creditNotes.length === 0) return null;
  return (
    <Section title={t('settlements')}>
      {payments.map(({ id, number, date, mode, reference, amount, reversed }) => (
        <Stack key={id} gap="none">
          <Fact
            label={[number, f.date(date), t(mode), reference].filter(Boolean).join(' · ')}
            value={f.rupees(amount)}
          />
          <Inline>
            {reversed ? (
              <Shield tone="bad" label={t('reversed')} />
            ) : (
              <PrintButton kind="text" route={documentRoutes.receipt} request={{ id }} />
            )}
            {mayReverse && !reversed && (
              <Button
                kind="text"
                danger
                needsNetwork
                label={t('reverse')}
                onPress={() =>
                  askReason({
                    title: number,
                    action: t('reverse'),
                    danger: true,
                    submit: (reason) => reverse.send({ id, reason }),
                  })
                }
              />
            )}
          </Inline>
        </Stack>
      ))}
      {creditNotes.map(({ id, number, date, amount }) => (
        <Stack key={id} gap="none">
          <Fact label={`${number} · ${f.date(date)}`} value={f.rupees(amount)} />
          <Inline>
            <PrintButton kind="text" route={documentRoutes.creditNote} request={{ id }} />
          </Inline>
        </Stack>
      ))}
    </Section>
  );
}
