import { deliveryRoutes } from '@dms/domain/deliveries';
import { orderRoutes, type OrderDetail } from '@dms/domain/orders';
import { piecesOf } from '@dms/domain/pricing';
import { replace, useCommand, useCommonText, useFormat, useParams, useRead } from '../../platform';
import { Actions, Board, Button, LinesList, Loaded } from '../../ui';
import { useText } from './strings';
import { usePieceCounts } from './usePieceCounts';

const leftOf = (line: OrderDetail['lines'][number]) => piecesOf(line) - line.sentPieces;

function DispatchForm({ order }: { order: OrderDetail }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const unsent = order.lines.filter((line) => leftOf(line) > 0);
  const { countOf, inputFor, areValid } = usePieceCounts(unsent, leftOf);
  const dispatch = useCommand(deliveryRoutes.dispatch, { onDone: ({ id }) => replace('Delivery', { id }) });
  const lines = unsent.map((line) => ({ productId: line.productId, qty: countOf(line) })).filter(({ qty }) => qty > 0);
  return (
    <LinesList
      items={unsent}
      keyOf={(line) => line.productId}
      header={<Board label={order.buyerName} value={order.number} note={t('dispatchHint')} />}
      columns={[
        { title: common('product'), cell: (line) => line.name, flex: 2 },
        { title: t('left'), cell: (line) => f.pieces(leftOf(line), line.caseSize), phone: 'fact', align: 'right' },
        {
          title: t('send'),
          cell: (line) => inputFor(line, t('sendOf', { name: line.name })),
          phone: 'value',
          width: 130,
        },
      ]}
      footer={
        <Actions>
          <Button
            kind="next"
            label={t('dispatch')}
            needsNetwork
            disabled={lines.length === 0}
            loading={dispatch.pending}
            onPress={() => areValid() && dispatch.run({ id: order.id, lines })}
          />
        </Actions>
      }
    />
  );
}

export default function DispatchScreen() {
  const query = useRead(orderRoutes.get, { id: useParams<'Dispatch'>().orderId });
  return <Loaded query={query}>{(order) => <DispatchForm order={order} />}</Loaded>;
}
