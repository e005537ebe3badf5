import { recallRoutes } from '@dms/domain/recalls';
import { replace, useCommand, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, askReason, Board, Button, Columns, Loaded } from '../../ui';
import { Holders, piecesIn, Whereabouts } from './parts';
import { useText } from './strings';

export default function BatchScreen() {
  const t = useText();
  const f = useFormat();
  const { staff } = useMe();
  const { productId, batchNo } = useParams<'Batch'>();
  const query = useRead(recallRoutes.trace, { productId, batchNo });
  const start = useCommand(recallRoutes.start, {
    success: t('recalled'),
    onDone: ({ id }) => replace('Recall', { id }),
  });
  const recall = () =>
    askReason({
      title: t('recall'),
      message: t('recallWarning'),
      action: t('recallAction'),
      danger: true,
      submit: (reason) => start.send({ productId, batchNo, reason }),
    });
  return (
    <Loaded query={query}>
      {({ recallId, ...trace }) => (
        <Holders
          batch={trace}
          header={
            <Columns min={320}>
              <Board
                label={trace.name}
                value={t('inNetwork', { pieces: f.pieces(piecesIn({ ...trace, recallId }), trace.caseSize) })}
                note={trace.expiry && t('expires', { date: f.date(trace.expiry) })}
              />
              <Whereabouts trace={{ ...trace, recallId }} />
            </Columns>
          }
          footer={
            <Actions>
              {recallId ? (
                <Button kind="next" label={t('openRecall')} onPress={() => replace('Recall', { id: recallId })} />
              ) : (
                !staff && <Button danger needsNetwork label={t('recall')} onPress={recall} />
              )}
            </Actions>
          }
        />
      )}
    </Loaded>
  );
}
