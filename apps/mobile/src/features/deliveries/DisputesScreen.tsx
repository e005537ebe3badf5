import { disputeRoutes, disputeStatuses, disputeStatusNames } from '@dms/domain/disputes';
import { navigate, useCommonText, useFormat } from '../../platform';
import { RecordList } from '../../ui';
import { usePartyColumn } from '../receivables';
import { DisputeShield, DisputeView } from './DisputeScreen';
import { useText } from './strings';

export default function DisputesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <RecordList
      name="disputes"
      exportAs="disputes"
      route={disputeRoutes.list}
      request={{}}
      filters={[
        {
          name: 'status',
          label: common('status'),
          options: f.options(disputeStatuses, disputeStatusNames),
        },
      ]}
      columns={[
        { title: t('note'), cell: (dispute) => dispute.number },
        usePartyColumn(),
        { title: common('date'), cell: (dispute) => f.date(dispute.openedAt) },
        { title: common('amount'), cell: (dispute) => f.rupees(dispute.amount), phone: 'value', align: 'right' },
        { title: common('status'), cell: (dispute) => <DisputeShield status={dispute.status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Dispute', { id })}
      detail={({ id }) => <DisputeView id={id} />}
      empty={{ title: t('noDisputes'), message: t('noDisputesHint') }}
    />
  );
}
