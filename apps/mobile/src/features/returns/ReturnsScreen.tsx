import { returnRoutes, returnStatuses, returnStatusNames } from '@dms/domain/returns';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { RecordList } from '../../ui';
import { usePartyColumn } from '../receivables';
import { ReturnShield, ReturnView } from './ReturnScreen';
import { useText } from './strings';

export default function ReturnsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role } = useMe();
  return (
    <RecordList
      name="returns"
      exportAs="returns"
      route={returnRoutes.list}
      request={{}}
      filters={[
        {
          name: 'status',
          label: common('status'),
          options: f.options(returnStatuses, returnStatusNames),
        },
        {
          name: 'direction',
          label: t('view'),
          kind: role === 'retailer' ? 'link' : 'menu',
          options: (['incoming', 'outgoing'] as const).map((value) => ({ value, label: t(value) })),
        },
      ]}
      columns={[
        { title: t('return'), cell: (row) => row.number },
        usePartyColumn(),
        { title: t('bill'), cell: (row) => row.billNumber, phone: 'hidden' },
        { title: common('date'), cell: (row) => f.date(row.at) },
        { title: common('amount'), cell: (row) => f.rupees(row.amount), phone: 'value', align: 'right' },
        { title: common('status'), cell: (row) => <ReturnShield status={row.status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Return', { id })}
      detail={({ id }) => <ReturnView id={id} />}
      actions={[{ label: t('newReturn'), kind: 'next', onPress: () => navigate('NewReturn') }]}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
