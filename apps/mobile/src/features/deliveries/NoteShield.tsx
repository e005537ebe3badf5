import { noteStatusNames, type NoteStatus } from '@dms/domain/deliveries';
import { useFormat } from '../../platform';
import { Shield } from '../../ui';

const tones = { Dispatched: 'info', Received: 'good', ReceivedWithShortage: 'warn', TakenBack: 'muted' } as const;

export function NoteShield({ status }: { status: NoteStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(noteStatusNames[status])} />;
}
