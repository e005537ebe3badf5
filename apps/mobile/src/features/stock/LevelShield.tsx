import type { StockLevel } from '@dms/domain/stock';
import { Shield } from '../../ui';
import { useText } from './strings';

const tones = { ok: 'good', low: 'warn', out: 'bad' } as const;

export function LevelShield({ level }: { level: StockLevel }) {
  return <Shield tone={tones[level]} label={useText()(level)} />;
}
