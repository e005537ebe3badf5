import { isGstin, stateNames } from '@dms/domain/core';
import type { KycDocument, KycRecord } from '@dms/domain/kyc';
import { useFormat } from '../../platform';
import { Banner, Fact, Section, Shield } from '../../ui';
import { useText } from './strings';

const tones = { New: 'muted', Pending: 'warn', Approved: 'good', Rejected: 'bad' } as const;

export function DocumentShield({ state = 'New' }: { state?: KycDocument['state'] | 'New' }) {
  const t = useText();
  return <Shield tone={tones[state]} label={t(`document${state}`)} />;
}

const spelt = (address: KycRecord['address']) => address && `${address.line}, ${address.city} ${address.pin}`;

/** What approving would replace on the partner's record, and so on its bills. */
export function ChangesOnApproval({ record }: { record: KycRecord }) {
  const t = useText();
  const { orgName, businessName, gstin, taxId, orgAddress, address } = record;
  const changes = [
    { label: t('businessName'), before: orgName, after: businessName },
    { label: 'GSTIN', before: gstin, after: taxId && isGstin(taxId) ? taxId : null },
    { label: t('address'), before: spelt(orgAddress), after: spelt(address) },
  ].filter(({ before, after }) => before && before !== after);
  if (changes.length === 0) return null;
  const lines = changes.map(({ label, before, after }) => `${label}: ${before} → ${after ?? '–'}`);
  return <Banner tone="warn" message={t('willReplace')} detail={lines.join('\n')} />;
}

export function BusinessFacts({ record }: { record: KycRecord }) {
  const t = useText();
  const f = useFormat();
  const { businessName, taxId, address, stateCode, onPaper, updatedAt } = record;
  return (
    <Section title={t('business')}>
      <Fact label={t('businessName')} value={businessName} />
      <Fact label={t('taxId')} value={taxId} />
      <Fact label={t('address')} value={spelt(address)} />
      <Fact label={t('state')} value={stateCode && stateNames[stateCode]} />
      <Fact label={t('verified')} value={onPaper && t('onPaper')} />
      <Fact label={t('updated')} value={f.instant(updatedAt)} />
    </Section>
  );
}
