import { claimStatusNames, type ClaimStatus } from '@dms/domain/claims';
import { useFormat } from '../../platform';
import { Shield } from '../../ui';

const tones = { Open: 'warn', Approved: 'info', Settled: 'good' } as const;

export function ClaimShield({ status }: { status: ClaimStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(claimStatusNames[status])} />;
}
