import type { NoteStatus } from '@dms/domain/deliveries';
import { Shield } from '../../ui';
import { useText } from './strings';

const tones = { Dispatched: 'info', Received: 'good', ReceivedWithShortage: 'warn' } as const;

export function NoteShield({ status }: { status: NoteStatus }) {
  return <Shield tone={tones[status]} label={useText()(status)} />;
}
