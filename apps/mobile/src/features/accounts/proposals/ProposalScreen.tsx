import { proposalRoutes, proposalStatusNames, type Proposal, type ProposalStatus } from '@dms/domain/accounts';
import { useState } from 'react';
import { navigate, useCommand, useCommonText, useFormat, useMe, useParams, useRead } from '../../../platform';
import { Actions, askReason, Banner, Board, Button, Fact, Loaded, Screen, Section, Shield } from '../../../ui';
import { DetailFacts } from '../partners/fields';
import { NewPartnerDialog } from '../partners/NewPartnerDialog';
import { useText as usePartnerText } from '../partners/strings';
import { useText } from './strings';

const tones = { Pending: 'warn', Approved: 'good', Rejected: 'bad' } as const;

export function ProposalShield({ status }: { status: ProposalStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(proposalStatusNames[status])} />;
}

function Decisions({ proposal: { id, name }, onApprove }: { proposal: Proposal; onApprove(): void }) {
  const t = useText();
  const common = useCommonText();
  const reject = useCommand(proposalRoutes.reject, { success: t('rejected') });
  const askToReject = () =>
    askReason({
      title: t('rejectTitle', { name }),
      action: common('reject'),
      danger: true,
      suggestions: [t('duplicate')],
      submit: (reason) => reject.send({ id, reason }),
    });
  return (
    <Actions>
      <Button danger needsNetwork label={common('reject')} onPress={askToReject} />
      <Button kind="next" needsNetwork label={common('approve')} onPress={onApprove} />
    </Actions>
  );
}

export function ProposalView({ id }: { id: string }) {
  const t = useText();
  const partner = usePartnerText();
  const f = useFormat();
  const { role, staff } = useMe();
  const query = useRead(proposalRoutes.get, { id });
  const [approving, setApproving] = useState(false);

  function footerOf(proposal: Proposal) {
    const { status, orgId } = proposal;
    if (status === 'Pending' && role === 'admin' && !staff)
      return <Decisions proposal={proposal} onApprove={() => setApproving(true)} />;
    return (
      orgId && (
        <Actions>
          <Button kind="next" label={t('openPartner')} onPress={() => navigate('Partner', { id: orgId })} />
        </Actions>
      )
    );
  }

  return (
    <Loaded query={query}>
      {(proposal) => (
        <Screen query={query} width="form" footer={footerOf(proposal)}>
          <Board
            value={proposal.name}
            note={t('byOn', { name: proposal.proposedByName, date: f.date(proposal.createdAt) })}
            aside={<ProposalShield status={proposal.status} />}
          />
          {proposal.reason ? <Banner tone="bad" message={proposal.reason} /> : null}
          <Section title={partner('details')}>
            <DetailFacts of={proposal} />
            <Fact label={partner('creditLimit')} value={proposal.creditLimit > 0 && f.rupees(proposal.creditLimit)} />
            <Fact label={partner('creditDays')} value={proposal.creditLimit > 0 && f.count(proposal.creditDays)} />
          </Section>
          {approving && (
            <NewPartnerDialog type={proposal.type} proposal={proposal} onClose={() => setApproving(false)} />
          )}
        </Screen>
      )}
    </Loaded>
  );
}

export default function ProposalScreen() {
  return <ProposalView id={useParams<'Proposal'>().id} />;
}
