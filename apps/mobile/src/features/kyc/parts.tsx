import { stateNames } from '@dms/domain/core';
import type { KycDocument, KycRecord } from '@dms/domain/kyc';
import { useFormat } from '../../platform';
import { Fact, Section, Shield } from '../../ui';
import { useText } from './strings';

const tones = { New: 'muted', Pending: 'warn', Approved: 'good', Rejected: 'bad' } as const;

export function DocumentShield({ state = 'New' }: { state?: KycDocument['state'] | 'New' }) {
  const t = useText();
  return <Shield tone={tones[state]} label={t(`document${state}`)} />;
}

export function BusinessFacts({ record }: { record: KycRecord }) {
  const t = useText();
  const f = useFormat();
  const { businessName, taxId, address, stateCode, onPaper, updatedAt } = record;
  return (
    <Section title={t('business')}>
      <Fact label={t('businessName')} value={businessName} />
      <Fact label={t('taxId')} value={taxId} />
      <Fact label={t('address')} value={address && `${address.line}, ${address.city} ${address.pin}`} />
      <Fact label={t('state')} value={stateCode && stateNames[stateCode]} />
      <Fact label={t('verified')} value={onPaper && t('onPaper')} />
      <Fact label={t('updated')} value={f.instant(updatedAt)} />
    </Section>
  );
}
