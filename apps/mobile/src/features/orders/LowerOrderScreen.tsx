import { canMove, orderRefusals, orderRoutes, type OrderDetail } from '@dms/domain/orders';
import { mostWithin, priceOrder } from '@dms/domain/pricing';
import { sumBy } from '@dms/domain/core';
import { useRef, useState } from 'react';
import { goBack, messageOf, useCommand, useCommonText, useFormat, useParams, useRead } from '../../platform';
import {
  Actions,
  Banner,
  Board,
  Button,
  LinesList,
  Loaded,
  OfflineNotice,
  PiecesInput,
  Stack,
  Text,
  useLeaveGuard,
} from '../../ui';
import { useShopfront } from '../pricing';
import { useText } from './strings';

type Line = OrderDetail['lines'][number];

function Lowering({ order }: { order: OrderDetail }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const stock = useShopfront(order.buyerOrgId).data;
  const [typed, setTyped] = useState<Record<string, number>>({});
  const isApproved = useRef(false);
  const approve = useCommand(orderRoutes.approve, {
    success: t('approvedLowered'),
    onDone() {
      isApproved.current = true;
      goBack('Orders');
    },
  });

  const qtyOf = (line: Line) => typed[line.productId] ?? line.qty;
  const isAcceptable = (line: Line) => qtyOf(line) <= line.qty;
  const lowered = order.lines.filter((line) => qtyOf(line) < line.qty);
  const repriced = priceOrder(
    lowered.map((line) => ({ ...line, qty: qtyOf(line) })),
    order.interState,
  );
  const total =
    order.total - sumBy(lowered, (line) => line.qty * line.price - line.discount + line.tax) + repriced.total;
  const freeOf = (line: Line) => (repriced.lines.find(({ productId }) => productId === line.productId) ?? line).freeQty;
  useLeaveGuard(lowered.length > 0, () => isApproved.current);

  const availableOf = (line: Line) => stock?.find(line.productId)?.available ?? Infinity;
  const short = order.lines.filter((line) => qtyOf(line) + freeOf(line) > availableOf(line));
  const lowerToStock = () =>
    setTyped({
      ...typed,
      ...Object.fromEntries(short.map((line) => [line.productId, mostWithin(line, availableOf(line))])),
    });

  function warningOn(line: Line) {
    const available = availableOf(line);
    if (qtyOf(line) > line.qty) return f.phrase(orderRefusals.moreThanAsked(line.qty).sentence);
    return qtyOf(line) + freeOf(line) > available
      ? t('onlyAvailable', { pieces: f.pieces(available, line.caseSize) })
      : undefined;
  }

  return (
    <LinesList
      items={order.lines}
      keyOf={(line) => line.productId}
      header={
        <Board
          label={`${order.number} · ${order.buyerName}`}
          value={f.rupees(total)}
          note={lowered.length > 0 ? t('was', { total: f.rupees(order.total) }) : t('lowerHint')}
        />
      }
      columns={[
        { title: common('product'), cell: (line) => line.name, flex: 2 },
        { title: t('ordered'), cell: (line) => f.pieces(line.qty, line.caseSize), phone: 'fact', align: 'right' },
        { title: t('free'), cell: (line) => freeOf(line) > 0 && f.count(freeOf(line)), phone: 'fact', align: 'right' },
        {
          title: t('stock'),
          phone: 'below',
          cell: (line) =>
            warningOn(line) && (
              <Text variant="small" tone="bad">
                {warningOn(line)}
              </Text>
            ),
        },
        {
          title: common('approve'),
          width: 112,
          phone: 'value',
          align: 'right',
          cell: (line) => (
            <PiecesInput
              width={112}
              align="right"
              label={t('approvedOf', { name: line.name })}
              caseSize={line.caseSize}
              invalid={!isAcceptable(line)}
              value={qtyOf(line)}
              onChange={(qty) => setTyped({ ...typed, [line.productId]: qty ?? 0 })}
            />
          ),
        },
      ]}
      footer={
        <Stack gap="sm">
          {approve.error ? <Banner tone="bad" message={messageOf(approve.error)} /> : <OfflineNotice />}
          <Actions>
            {short.length > 0 && <Button label={t('lowerToStock')} onPress={lowerToStock} />}
            <Button
              kind="next"
              label={t('approveLowered')}
              needsNetwork
              loading={approve.pending}
              disabled={lowered.length === 0 || !order.lines.every(isAcceptable) || !canMove(order.status, 'approve')}
              onPress={() =>
                approve.run({ id: order.id, lines: repriced.lines.map(({ productId, qty }) => ({ productId, qty })) })
              }
            />
          </Actions>
        </Stack>
      }
    />
  );
}

export default function LowerOrderScreen() {
  const query = useRead(orderRoutes.get, useParams<'LowerOrder'>());
  return <Loaded query={query}>{(order) => <Lowering order={order} />}</Loaded>;
}
