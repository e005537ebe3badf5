import type { Scheme } from '@dms/domain/schemes';
import { Shield } from '../../ui';
import { useText } from './strings';

const tones = { upcoming: 'info', running: 'good', ended: 'muted', spent: 'warn' } as const;

export function SchemeShield({ scheme: { status, budget, budgetUsed } }: { scheme: Scheme }) {
  const shown = status === 'running' && budget !== null && budget === budgetUsed ? 'spent' : status;
  return <Shield tone={tones[shown]} label={useText()(shown)} />;
}
