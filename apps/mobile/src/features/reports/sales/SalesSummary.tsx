import type { PartnerType } from '@dms/domain/core';
import { reportRoutes, tierSalesNames, type DateRange } from '@dms/domain/reports';
import { useFormat, useRead } from '../../../platform';
import { Board, Columns, Fact, Section } from '../../../ui';
import { LineChart } from '../chart/LineChart';
import { useText } from '../strings';

/** Each tier's total, beside its line. The list under it shows why there is no answer, if there is none. */
export function SalesSummary({ range, tiers, charted }: { range: DateRange; tiers: PartnerType[]; charted: boolean }) {
  const t = useText();
  const f = useFormat();
  const { data } = useRead(reportRoutes.trend, range);
  if (!data) return null;
  const { total, daily } = data;
  return (
    <Columns min={320} gap="lg">
      <Board
        label={t('secondary')}
        value={f.shortRupees(total.retailer.taxable)}
        note={t('basis', { from: f.date(range.from), to: f.date(range.to) })}
      >
        {tiers.map(
          (tier) =>
            tier !== 'retailer' && (
              <Fact key={tier} label={f.phrase(tierSalesNames[tier])} value={f.shortRupees(total[tier].taxable)} />
            ),
        )}
      </Board>
      {charted && (
        <Section>
          <LineChart
            dates={daily.map(({ id }) => id)}
            series={tiers.map((tier) => ({
              label: f.phrase(tierSalesNames[tier]),
              values: daily.map((day) => day[tier].taxable),
            }))}
          />
        </Section>
      )}
    </Columns>
  );
}
