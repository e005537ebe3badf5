import {
  incentiveStatusNames,
  nextSlab,
  rewardOf,
  type IncentiveStatus,
  type RuleProgress,
} from '@dms/domain/incentives';
import { useFormat } from '../../platform';
import { Fact, Meter, Section, Shield } from '../../ui';
import { useText } from './strings';

const tones = { Earned: 'warn', Approved: 'info', Paid: 'good' } as const;

export function IncentiveShield({ status }: { status: IncentiveStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(incentiveStatusNames[status])} />;
}

/** While its month is `open`, a rule also shows how far the next slab is. */
export function Progress({ rule: { name, slabs, purchases, reward }, open }: { rule: RuleProgress; open: boolean }) {
  const t = useText();
  const f = useFormat();
  const next = nextSlab(slabs, purchases);
  return (
    <Section title={name}>
      <Fact label={t('received')} value={f.rupees(purchases)} />
      <Fact label={t('reward')} value={f.rupees(reward)} strong />
      {open && (
        <Meter
          label={next ? t('toNext', { amount: f.rupees(next.from - purchases), reward: rewardOf(next) }) : t('topSlab')}
          value={purchases}
          max={next?.from ?? purchases}
        />
      )}
    </Section>
  );
}
