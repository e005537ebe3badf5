import { sumBy } from '@dms/domain/core';
import { paymentRefusals, spread, type OpenBill } from '@dms/domain/receivables';
import { useState, type ReactNode } from 'react';
import { useCommonText, useFormat } from '../../platform';
import { Button, EmptyState, Fact, Inline, LinesList, MoneyInput, Stack, Text } from '../../ui';
import { useText } from './strings';

/** Money shared among bills: oldest first, until the user types a share. */
export function useBillShares(openBills: OpenBill[], money: number) {
  const t = useText();
  const f = useFormat();
  const [typed, setTyped] = useState<Record<string, number | null>>();
  const oldestFirst = spread(money, openBills, ({ balance }) => balance);
  const values = typed ?? Object.fromEntries(oldestFirst.map(({ place, part }) => [place.id, part]));
  const amountOf = (bill: OpenBill) => values[bill.id] ?? 0;
  const bills = openBills
    .filter((bill) => amountOf(bill) > 0)
    .map((bill) => ({ invoiceId: bill.id, amount: amountOf(bill) }));
  const total = sumBy(bills, ({ amount }) => amount);

  function problemOf(bill: OpenBill) {
    if (!(amountOf(bill) >= 0)) return t('notAnAmount');
    return amountOf(bill) > bill.balance ? f.phrase(paymentRefusals.moreThanDue(bill.balance).sentence) : undefined;
  }

  return {
    openBills,
    bills,
    total,
    left: money - total,
    isValid: total <= money && !openBills.some(problemOf),
    isTyped: typed !== undefined,
    problemOf,
    valueOf: (bill: OpenBill) => values[bill.id] ?? null,
    set: (bill: OpenBill, amount: number | null) => setTyped({ ...values, [bill.id]: amount }),
    reset: () => setTyped(undefined),
    clear: () => setTyped({}),
  };
}

interface Props {
  shares: ReturnType<typeof useBillShares>;
  header: ReactNode;
  footer: ReactNode;
}

export function BillShares({ shares, header, footer }: Props) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { openBills, total, left } = shares;
  return (
    <LinesList
      items={openBills}
      keyOf={(bill) => bill.id}
      header={
        <Stack>
          {header}
          {openBills.length > 0 && (
            <Inline spread wrap>
              <Text variant="heading">{t('unpaidBills')}</Text>
              <Button
                kind="text"
                label={t(shares.isTyped ? 'oldestFirst' : 'keepAll')}
                onPress={shares.isTyped ? shares.reset : shares.clear}
              />
            </Inline>
          )}
        </Stack>
      }
      whenEmpty={<EmptyState title={t('noOpenBills')} message={t('advanceHint')} />}
      columns={[
        { title: t('invoice'), cell: (bill) => bill.number },
        { title: common('date'), cell: (bill) => f.date(bill.date) },
        { title: t('balance'), cell: (bill) => f.rupees(bill.balance), phone: 'fact', align: 'right' },
        {
          title: t('share'),
          phone: 'value',
          width: 160,
          cell: (bill) => (
            <Stack gap="none">
              <MoneyInput
                width={136}
                align="right"
                label={t('shareOf', { number: bill.number })}
                value={shares.valueOf(bill)}
                onChange={(amount) => shares.set(bill, amount)}
              />
              {shares.problemOf(bill) ? (
                <Text variant="small" tone="bad">
                  {shares.problemOf(bill)}
                </Text>
              ) : null}
            </Stack>
          ),
        },
      ]}
      footer={
        <Stack gap="sm">
          {left < 0 ? (
            <Text tone="bad">{f.phrase(paymentRefusals.moreThanAvailable(total + left).sentence)}</Text>
          ) : (
            <Fact label={t('staysOnAccount')} value={left > 0 && f.rupees(left)} />
          )}
          {footer}
        </Stack>
      }
    />
  );
}
