import { schemeRoutes } from '@dms/domain/schemes';
import { useCommonText, useFormat, useRead } from '../../platform';
import { Fact, Loaded, Meter, Section, Stack, Text } from '../../ui';
import { useText } from './strings';

export function Results({ id }: { id: string }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const query = useRead(schemeRoutes.results, { id });
  const daysOf = ({ from, to }: { from: string; to: string }) => `${f.date(from)} – ${f.date(to)}`;
  return (
    <Section title={t('results')}>
      <Loaded query={query}>
        {({ cost, buyersReached, during, before, sales }) => (
          <>
            <Fact label={t('cost')} value={f.rupees(cost)} strong />
            <Fact label={t('reached')} value={f.count(buyersReached)} strong />
            {during &&
              before &&
              sales.map((tier) => {
                const max = Math.max(tier.during, tier.before);
                return (
                  <Stack key={tier.tier} gap="sm">
                    <Text variant="label">{t('salesTo', { tier: common(tier.tier) })}</Text>
                    <Meter
                      label={t('during', { days: daysOf(during) })}
                      value={tier.during}
                      max={max}
                      note={f.rupees(tier.during)}
                    />
                    <Meter
                      label={t('before', { days: daysOf(before) })}
                      value={tier.before}
                      max={max}
                      note={f.rupees(tier.before)}
                      tone="info"
                    />
                  </Stack>
                );
              })}
          </>
        )}
      </Loaded>
    </Section>
  );
}
