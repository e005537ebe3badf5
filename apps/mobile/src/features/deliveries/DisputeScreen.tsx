import { disputeRoutes, disputeStatusNames, type DisputeDetail, type DisputeStatus } from '@dms/domain/disputes';
import { mdiReceiptTextOutline, mdiTruckOutline } from '@mdi/js';
import { navigate, useCommand, useFormat, useMe, useParams, useRead, type ReadState } from '../../platform';
import { Actions, askReason, Board, Button, LinesList, Loaded, Row, Section, Shield, Stack } from '../../ui';
import { Shortage } from './Shortage';
import { useText } from './strings';
import { useGoodsColumns } from './useGoodsColumns';
import { lineKey } from './usePieceCounts';

const tones = { Open: 'warn', Upheld: 'muted', Overturned: 'info' } as const;

export function DisputeShield({ status }: { status: DisputeStatus }) {
  return <Shield tone={tones[status]} label={useFormat().phrase(disputeStatusNames[status])} />;
}

/** Neither is yellow: the app does not lean to a side. */
function Decision({ id, verdict }: { id: string; verdict: 'uphold' | 'overturn' }) {
  const t = useText();
  const decide = useCommand(disputeRoutes[verdict]);
  const askWhy = () =>
    askReason({
      title: t(verdict),
      message: t(`${verdict}Hint`),
      action: t(verdict),
      submit: (reason) => decide.send({ id, reason }),
    });
  return <Button label={t(verdict)} needsNetwork onPress={askWhy} />;
}

function Dispute({ dispute, query }: { dispute: DisputeDetail; query: ReadState }) {
  const t = useText();
  const f = useFormat();
  const { role, staff } = useMe();
  const { id, status, decision, decidedAt, debitNoteId, lines } = dispute;
  return (
    <LinesList
      query={query}
      items={lines}
      keyOf={lineKey}
      header={
        <Stack>
          <Board
            label={`${dispute.sellerName} → ${dispute.buyerName}`}
            value={f.rupees(dispute.amount)}
            note={f.instant(dispute.openedAt)}
            aside={<DisputeShield status={status} />}
          />
          <Section flush>
            <Row title={dispute.grounds} subtitle={t('sellerSays', { name: dispute.sellerName })} />
            {decidedAt ? <Row title={decision} subtitle={t('decidedOn', { date: f.date(decidedAt) })} /> : null}
            <Row
              title={dispute.number}
              icon={mdiTruckOutline}
              onPress={() => navigate('Delivery', { id: dispute.noteId })}
            />
            {debitNoteId ? (
              <Row
                title={t('debitNote')}
                icon={mdiReceiptTextOutline}
                onPress={() => navigate('Invoice', { id: debitNoteId })}
              />
            ) : null}
          </Section>
        </Stack>
      }
      columns={[
        ...useGoodsColumns(lines),
        { title: t('sent'), cell: (line) => f.pieces(line.sentQty, line.caseSize), phone: 'fact', align: 'right' },
        {
          title: t('contestedQty'),
          cell: (line) => f.pieces(line.contestedQty, line.caseSize),
          phone: 'fact',
          align: 'right',
        },
        { title: t('shortage'), cell: (line) => <Shortage line={line} />, phone: 'below', flex: 2 },
      ]}
      footer={
        role === 'admin' &&
        !staff &&
        status === 'Open' && (
          <Actions>
            <Decision id={id} verdict="uphold" />
            <Decision id={id} verdict="overturn" />
          </Actions>
        )
      }
    />
  );
}

export function DisputeView({ id }: { id: string }) {
  const query = useRead(disputeRoutes.get, { id });
  return <Loaded query={query}>{(dispute) => <Dispute dispute={dispute} query={query} />}</Loaded>;
}

export default function DisputeScreen() {
  return <DisputeView id={useParams<'Dispute'>().id} />;
}
