import type { Role } from '@dms/domain/core';
import { dashboardSpans, type Dashboard, type TradeFigures } from '@dms/domain/reports';
import { useFormat, useMe, type Destination } from '../../../platform';
import { Section, space, Stack, Tabs } from '../../../ui';
import { LineChart } from '../chart/LineChart';
import { useText } from '../strings';
import { LinkRow } from './LinkRow';

type Figure = keyof TradeFigures;

/** The first is the role's headline. */
export const figuresOf: Record<Role, [Figure, ...Figure[]]> = {
  admin: ['secondary', 'sales', 'revenue'],
  superStockist: ['sales', 'purchases', 'revenue'],
  distributor: ['sales', 'purchases', 'revenue'],
  retailer: ['purchases'],
  salesRep: ['sales'],
};

export function useFigureName() {
  const t = useText();
  const { role } = useMe();
  const sales = role === 'admin' ? 'companySales' : role === 'salesRep' ? 'territorySales' : 'sales';
  return (figure: Figure) => t(figure === 'sales' ? sales : figure);
}

export function Trend({ figures, days, onDays }: { figures: Dashboard; days: number; onDays(days: number): void }) {
  const t = useText();
  const f = useFormat();
  const { role } = useMe();
  const nameOf = useFigureName();
  const { from, to, daily } = figures;
  const listBehind = (figure: Figure): Destination =>
    figure === 'secondary' || role === 'salesRep'
      ? ['Reports', { from, to }]
      : ['Invoices', { direction: figure === 'purchases' ? 'purchases' : 'sales', from, to }];
  return (
    <Section title={t('trend')} flush>
      <Stack gap="none">
        <Tabs
          options={dashboardSpans.map((span) => ({ value: String(span), label: t('days', { days: span }) }))}
          value={String(days)}
          onChange={(span) => onDays(Number(span))}
        />
        <Stack style={{ padding: space.lg }}>
          <LineChart
            dates={daily.map(({ date }) => date)}
            series={figuresOf[role].map((figure) => ({
              label: nameOf(figure),
              values: daily.map((day) => day[figure]),
            }))}
          />
        </Stack>
      </Stack>
      {figuresOf[role].map((figure) => (
        <LinkRow
          key={figure}
          title={nameOf(figure)}
          subtitle={figure === 'revenue' ? t('withoutTax') : t('days', { days: daily.length })}
          value={f.rupees(figures[figure])}
          to={listBehind(figure)}
        />
      ))}
    </Section>
  );
}
