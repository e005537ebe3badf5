import { claimRoutes, type ClaimDetail } from '@dms/domain/claims';
import { navigate, useCanOpen, useCommand, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Board, confirm, Fact, Loaded, RecordList } from '../../ui';
import { ClaimShield } from './ClaimShield';
import { useText } from './strings';

function ClaimView({ claim: { id, status, ...claim } }: { claim: ClaimDetail }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const me = useMe();
  const canOpen = useCanOpen();
  const move = status === 'Open' ? 'approve' : 'settle';
  const command = useCommand(move === 'approve' ? claimRoutes.approve : claimRoutes.settle);
  const ask = async () =>
    (await confirm({ title: t(move), message: t(`${move}Hint`), action: t(`${move}Verb`) })) && command.run({ id });
  const isDue = me.role === 'admin' && !me.staff && claim.monthEnded && status !== 'Settled';
  return (
    <RecordList
      name="claim-lines"
      route={claimRoutes.lines}
      request={{ claimId: id }}
      exportAs="claim-lines"
      header={
        <Board
          label={`${claim.orgName}, ${f.period(claim.period)}`}
          value={f.rupees(claim.amount)}
          aside={<ClaimShield status={status} />}
        >
          {claim.creditNotes.map((note) => (
            <Fact
              key={note.id}
              label={`${note.number}: ${note.sellerName} → ${note.buyerName}`}
              value={f.rupees(note.amount)}
            />
          ))}
        </Board>
      }
      columns={[
        {
          title: t('document'),
          cell: ({ kind, reference }) => (kind === 'carry' ? t('carry', { month: f.period(reference) }) : reference),
        },
        { title: common('date'), cell: (line) => f.date(line.date) },
        { title: common('buyer'), cell: (line) => line.buyerName },
        { title: common('product'), cell: (line) => line.productName },
        { title: common('amount'), cell: (line) => f.rupees(line.amount), phone: 'value', align: 'right' },
      ]}
      onOpen={canOpen('Invoice') ? ({ invoiceId }) => invoiceId && navigate('Invoice', { id: invoiceId }) : undefined}
      actions={[isDue && { label: t(move), kind: 'next', needsNetwork: true, loading: command.pending, onPress: ask }]}
    />
  );
}

export default function ClaimScreen() {
  const query = useRead(claimRoutes.get, { id: useParams<'Claim'>().id });
  return <Loaded query={query}>{(claim) => <ClaimView claim={claim} />}</Loaded>;
}
