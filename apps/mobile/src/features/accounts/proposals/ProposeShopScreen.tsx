import { DEFAULT_CREDIT_DAYS, orgRoutes, proposalRoutes } from '@dms/domain/accounts';
import { replace, useMe, useRead } from '../../../platform';
import { Loaded, Screen, Section, Submit, Text, useCommandForm } from '../../../ui';
import { CreditFields, DetailFields, detailsOf } from '../partners/fields';
import { useText } from './strings';

function ProposalForm({ territory }: { territory?: string | null }) {
  const t = useText();
  const { role, org } = useMe();
  const isSeller = role !== 'salesRep';
  const form = useCommandForm(proposalRoutes.create, {
    defaults: { ...detailsOf({ stateCode: org.stateCode, territory }), creditDays: DEFAULT_CREDIT_DAYS },
    success: t('sent'),
    onDone: ({ id }) => replace('Proposal', { id }),
  });
  return (
    <Screen width="form" footer={<Submit form={form} label={t('send')} />}>
      <Text tone="muted">{t('intro')}</Text>
      <Section>
        <DetailFields form={form} withTerritory={isSeller} />
        {isSeller && <CreditFields form={form} />}
      </Section>
    </Screen>
  );
}

/** A seller's new shop starts in the seller's territory, since no rep sees a shop that has none. */
function SellersProposal() {
  const query = useRead(orgRoutes.get, { id: useMe().orgId });
  return <Loaded query={query}>{({ territory }) => <ProposalForm territory={territory} />}</Loaded>;
}

export default function ProposeShopScreen() {
  return useMe().role === 'salesRep' ? <ProposalForm /> : <SellersProposal />;
}
