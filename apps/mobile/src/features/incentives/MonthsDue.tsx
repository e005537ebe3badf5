import type { Output } from '@dms/domain/core';
import { incentiveRoutes } from '@dms/domain/incentives';
import { call, messageOf, refetchAll, toast, useFormat } from '../../platform';
import { askReason, Button, confirm, Row, Section } from '../../ui';
import { useText } from './strings';

type MonthDue = Output<typeof incentiveRoutes.summary>['unpaid'][number];

/** The server takes a month a part at a time, so that it never holds every partner at once. */
async function inParts(next: () => Promise<{ left: number }>) {
  try {
    while ((await next()).left > 0);
  } finally {
    void refetchAll();
  }
}

function Month({ period, status, count, amount }: MonthDue) {
  const t = useText();
  const f = useFormat();
  const step = status === 'Earned' ? 'approveAll' : 'payAll';
  const month = f.period(period);
  const summary = t('monthDue', { count, amount: f.rupees(amount) });
  const question = { title: `${month}: ${summary}`, action: t(step) };

  async function approve() {
    if (!(await confirm({ ...question, message: t('freezeHint') }))) return;
    await inParts(() => call(incentiveRoutes.approveMonth, { period }, { refetch: false })).catch((failure) =>
      toast.error(messageOf(failure)),
    );
  }
  const pay = () =>
    askReason({
      ...question,
      label: t('reference'),
      submit: (reference) => inParts(() => call(incentiveRoutes.payMonth, { period, reference }, { refetch: false })),
    });

  return (
    <Row
      title={month}
      subtitle={summary}
      value={<Button label={t(step)} needsNetwork onPress={step === 'approveAll' ? approve : pay} />}
    />
  );
}

/** The ended months that wait for the admin, each to be approved or paid as a whole. */
export function MonthsDue({ months }: { months: MonthDue[] }) {
  if (months.length === 0) return null;
  return (
    <Section flush>
      {months.map((month) => (
        <Month key={month.period + month.status} {...month} />
      ))}
    </Section>
  );
}
