import { deliveryRoutes, type DeliveryDetail } from '@dms/domain/deliveries';
import { disputeRoutes } from '@dms/domain/disputes';
import { replace, useCommand, useParams, useRead } from '../../platform';
import { Actions, askReason, Board, Button, LinesList, Loaded } from '../../ui';
import { Shortage } from './Shortage';
import { useText } from './strings';
import { useGoodsColumns } from './useGoodsColumns';
import { lineKey, lineName, usePieceCounts } from './usePieceCounts';

function ContestForm({ note }: { note: DeliveryDetail }) {
  const t = useText();
  const short = note.lines.filter(({ shortQty }) => shortQty > 0);
  const { countOf, inputFor, areValid } = usePieceCounts(short, (line) => line.shortQty);
  const contest = useCommand(disputeRoutes.contest, {
    success: t('contested'),
    onDone: ({ id }) => replace('Dispute', { id }),
  });
  const lines = short
    .map((line) => ({ productId: line.productId, batchNo: line.batchNo, qty: countOf(line) }))
    .filter(({ qty }) => qty > 0);
  const askWhy = () =>
    askReason({
      title: t('contest'),
      label: t('grounds'),
      action: t('sendToAdmin'),
      submit: (reason) => contest.send({ id: note.id, reason, lines }),
    });
  return (
    <LinesList
      items={short}
      keyOf={lineKey}
      header={<Board label={note.buyerName} value={note.number} note={t('contestHint')} />}
      columns={[
        ...useGoodsColumns(short),
        { title: t('shortage'), cell: (line) => <Shortage line={line} />, phone: 'below', flex: 2 },
        {
          title: t('contestedQty'),
          cell: (line) => inputFor(line, t('contestedOf', { name: lineName(line) })),
          phone: 'value',
          width: 130,
        },
      ]}
      footer={
        <Actions>
          <Button
            kind="next"
            label={t('contest')}
            needsNetwork
            disabled={lines.length === 0}
            onPress={() => areValid() && askWhy()}
          />
        </Actions>
      }
    />
  );
}

export default function ContestScreen() {
  return (
    <Loaded query={useRead(deliveryRoutes.get, useParams<'Contest'>())}>{(note) => <ContestForm note={note} />}</Loaded>
  );
}
