import { kycStatuses, type KycStatus } from '@dms/domain/core';
import { kycStatusNames } from '@dms/domain/kyc';
import { useFormat } from '../../platform';
import { Shield, type Tone } from '../../ui';

const tones: Record<KycStatus, Tone> = { Draft: 'muted', Submitted: 'warn', Approved: 'good', Rejected: 'bad' };

/** `named` says "KYC" too, for places where a bare "Draft" could mean anything. */
export function KycShield({ status, named }: { status: KycStatus; named?: boolean }) {
  const label = useFormat().phrase(kycStatusNames[status]);
  return <Shield tone={tones[status]} label={named ? `KYC ${label.toLowerCase()}` : label} />;
}

export function useKycStatusOptions() {
  const f = useFormat();
  return f.options(kycStatuses, kycStatusNames);
}
