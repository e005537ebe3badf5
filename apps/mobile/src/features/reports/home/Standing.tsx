import type { Dashboard } from '@dms/domain/reports';
import { useFormat, useMe } from '../../../platform';
import { Meter, Section, Shield, space, Stack } from '../../../ui';
import { useText } from '../strings';
import { LinkRow } from './LinkRow';

const NEARLY_USED = 0.8;

export function CreditMeter({ credit: { sellerName, limit, exposure } }: { credit: NonNullable<Dashboard['credit']> }) {
  const t = useText();
  const f = useFormat();
  return (
    <Meter
      label={t('creditAt', { seller: sellerName })}
      note={t('creditUsed', { used: f.shortRupees(Math.max(0, exposure)), limit: f.shortRupees(limit) })}
      value={exposure}
      max={limit}
      tone={exposure >= limit ? 'bad' : exposure >= limit * NEARLY_USED ? 'warn' : 'good'}
    />
  );
}

export function OverdueShield({ paise }: { paise: number }) {
  const t = useText();
  const f = useFormat();
  return paise > 0 ? <Shield tone="bad" label={t('overdue', { amount: f.shortRupees(paise) })} /> : null;
}

/** Money, stock and rewards as they stand now. A shop's credit is on its board instead. */
export function Standing({ figures }: { figures: Dashboard }) {
  const t = useText();
  const f = useFormat();
  const { role } = useMe();
  const trades = role !== 'salesRep';
  return (
    <Section title={t('standing')} flush>
      {role !== 'retailer' && (
        <LinkRow
          title={t(trades ? 'receivable' : 'shopsOwe')}
          value={f.rupees(figures.receivable)}
          status={<OverdueShield paise={figures.overdueReceivable} />}
          to={trades ? ['Invoices', { direction: 'sales', status: 'open' }] : ['Collections']}
        />
      )}
      {figures.credit && (
        <LinkRow
          title={t('outstanding')}
          value={f.rupees(figures.outstanding)}
          status={<OverdueShield paise={figures.overdue} />}
          to={['Invoices', { direction: 'purchases', status: 'open' }]}
        />
      )}
      {figures.credit && role !== 'retailer' && (
        <Stack style={{ padding: space.lg }}>
          <CreditMeter credit={figures.credit} />
        </Stack>
      )}
      {trades && <LinkRow title={t('lowStock')} value={f.count(figures.lowStock)} to={['Stock', { level: 'low' }]} />}
      {figures.outOfStock > 0 && (
        <LinkRow title={t('outOfStock')} value={f.count(figures.outOfStock)} to={['Stock', { level: 'out' }]} />
      )}
      {trades && (
        <LinkRow
          title={t(role === 'admin' ? 'partnersIncentive' : 'incentive')}
          subtitle={t('thisMonth')}
          value={f.rupees(figures.incentiveEarned)}
          to={['Incentives']}
        />
      )}
      {figures.claimsDue !== 0 && (
        <LinkRow title={t('claimsDue')} value={f.rupees(figures.claimsDue)} to={['Claims']} />
      )}
      {!trades && <LinkRow title={t('fieldReport')} to={['FieldReport']} />}
    </Section>
  );
}
