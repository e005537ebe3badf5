import { claimRoutes, claimStatuses, claimStatusNames } from '@dms/domain/claims';
import { navigate, useCommonText, useFormat } from '../../platform';
import { RecordList } from '../../ui';
import { ClaimShield } from './ClaimShield';
import { useText } from './strings';

export default function ClaimsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  return (
    <RecordList
      name="claims"
      route={claimRoutes.list}
      exportAs="claims"
      filters={[
        {
          name: 'status',
          label: common('status'),
          options: f.options(claimStatuses, claimStatusNames),
        },
      ]}
      columns={[
        { title: t('month'), cell: ({ period }) => f.period(period) },
        { title: common('seller'), cell: ({ orgName }) => orgName },
        { title: common('amount'), cell: ({ amount }) => f.rupees(amount), phone: 'value', align: 'right' },
        { title: common('status'), cell: ({ status }) => <ClaimShield status={status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Claim', { id })}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
