import { deliveryRoutes, noteStatuses } from '@dms/domain/deliveries';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { RecordList } from '../../ui';
import { NoteShield } from './NoteShield';
import { useText } from './strings';

export default function DeliveriesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId } = useMe();
  return (
    <RecordList
      name="deliveries"
      route={deliveryRoutes.list}
      request={{}}
      filters={[
        {
          name: 'direction',
          label: t('view'),
          options: (['incoming', 'outgoing'] as const).map((value) => ({ value, label: t(value) })),
        },
        { name: 'status', label: common('status'), options: noteStatuses.map((value) => ({ value, label: t(value) })) },
      ]}
      columns={[
        { title: t('note'), cell: (note) => note.number },
        {
          title: `${common('buyer')} / ${common('seller')}`,
          cell: (note) => (note.buyerOrgId === orgId ? note.sellerName : note.buyerName),
          flex: 2,
        },
        { title: common('date'), cell: (note) => f.date(note.dispatchedAt) },
        { title: common('status'), cell: (note) => <NoteShield status={note.status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Delivery', { id })}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
