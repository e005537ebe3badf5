import { proposalRoutes, proposalStatuses, proposalStatusNames } from '@dms/domain/accounts';
import { mdiPlus, mdiStorePlusOutline } from '@mdi/js';
import { navigate, useCanOpen, useCommonText, useFormat } from '../../../platform';
import { RecordList } from '../../../ui';
import { ProposalShield, ProposalView } from './ProposalScreen';
import { useText } from './strings';

export default function ProposalsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const canOpen = useCanOpen();
  const statuses = f.options(proposalStatuses, proposalStatusNames);
  const propose = () => navigate('ProposeShop');
  return (
    <RecordList
      name="proposals"
      route={proposalRoutes.list}
      exportAs="proposals"
      search={t('searchHint')}
      filters={[{ name: 'status', label: common('status'), options: statuses }]}
      columns={[
        { title: common('name'), cell: ({ name }) => name },
        { title: common('seller'), cell: ({ sellerName }) => sellerName, phone: 'hidden' },
        { title: t('proposedBy'), cell: ({ proposedByName }) => proposedByName },
        { title: common('date'), cell: ({ createdAt }) => f.date(createdAt) },
        { title: common('status'), cell: ({ status }) => <ProposalShield status={status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Proposal', { id })}
      detail={({ id }) => <ProposalView id={id} />}
      actions={[canOpen('ProposeShop') && { kind: 'next', icon: mdiPlus, label: t('propose'), onPress: propose }]}
      empty={{ title: t('none'), message: t('noneHint'), icon: mdiStorePlusOutline }}
    />
  );
}
