import { deliveryRoutes, noteStatuses, noteStatusNames } from '@dms/domain/deliveries';
import { navigate, useCommonText, useFormat } from '../../platform';
import { RecordList } from '../../ui';
import { usePartyColumn } from '../receivables';
import { DeliveryView } from './DeliveryScreen';
import { NoteShield } from './NoteShield';
import { useText } from './strings';

export default function DeliveriesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <RecordList
      name="deliveries"
      exportAs="deliveries"
      route={deliveryRoutes.list}
      request={{}}
      filters={[
        {
          name: 'direction',
          label: t('view'),
          options: (['incoming', 'outgoing'] as const).map((value) => ({ value, label: t(value) })),
        },
        {
          name: 'status',
          label: common('status'),
          options: f.options(noteStatuses, noteStatusNames),
        },
      ]}
      columns={[
        { title: t('note'), cell: (note) => note.number },
        usePartyColumn(),
        { title: common('date'), cell: (note) => f.date(note.dispatchedAt) },
        { title: common('status'), cell: (note) => <NoteShield status={note.status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Delivery', { id })}
      detail={({ id }) => <DeliveryView id={id} />}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
