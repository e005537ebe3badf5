import { limits } from '@dms/domain/core';
import { deliveryRoutes } from '@dms/domain/deliveries';
import { orderChannelNames, orderRoutes, type OrderDetail } from '@dms/domain/orders';
import { navigate, useCommonText, useFormat, useOnline, useParams, useRead, type ReadState } from '../../platform';
import { Banner, Board, LinesList, Loaded, Row, Section, Stack, type Column } from '../../ui';
import { NoteShield } from '../deliveries';
import { useBilledQuantity } from '../receivables';
import { OrderActions } from './OrderActions';
import { OrderRoad } from './OrderRoad';
import { useOrdersCopy } from './ordersCopy';
import { OrderShield } from './OrderShield';
import { useText } from './strings';

/** Offline, an order that was never opened comes from the copy. */
function useOrder(id: string): ReadState<OrderDetail> {
  const query = useRead(orderRoutes.get, { id });
  const copy = useOrdersCopy();
  const isOnline = useOnline();
  const kept = !isOnline && copy.dataUpdatedAt > query.dataUpdatedAt && copy.data?.find((order) => order.id === id);
  return kept ? { ...copy, data: kept } : query;
}

export function OrderView({ id }: { id: string }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const quantityOf = useBilledQuantity();
  const query = useOrder(id);
  const notes = useRead(deliveryRoutes.list, { orderId: id, limit: limits.pageSize }).data?.items ?? [];
  const sent: Column<OrderDetail['lines'][number]> = {
    title: t('sent'),
    cell: (line) => line.sentPieces > 0 && f.pieces(line.sentPieces, line.caseSize),
    width: 80,
    phone: 'fact',
    align: 'right',
  };
  return (
    <Loaded query={query}>
      {(order) => (
        <LinesList
          title={order.number}
          query={query}
          items={order.lines}
          keyOf={(line) => line.productId}
          header={
            <Stack>
              <Board
                label={`${order.number} · ${t('between', { buyer: order.buyerName, seller: order.sellerName })}`}
                value={f.rupees(order.total)}
                note={common('taxNote', { subtotal: f.rupees(order.subtotal), tax: f.rupees(order.tax) })}
                aside={<OrderShield status={order.status} />}
              />
              {order.channel !== 'app' && (
                <Banner
                  message={t('onBehalf', { way: f.phrase(orderChannelNames[order.channel]), buyer: order.buyerName })}
                />
              )}
              {order.shortOfStock && <Banner tone="warn" message={t('short')} />}
              <Section title={t('timeline')}>
                <OrderRoad order={order} />
              </Section>
              {notes.length > 0 && (
                <Section title={t('notes')} flush>
                  {notes.map((note) => (
                    <Row
                      key={note.id}
                      title={note.number}
                      subtitle={f.date(note.dispatchedAt)}
                      status={<NoteShield status={note.status} />}
                      onPress={() => navigate('Delivery', { id: note.id })}
                    />
                  ))}
                </Section>
              )}
            </Stack>
          }
          columns={[
            { title: common('product'), cell: (line) => line.name, flex: 1.8 },
            {
              title: t('notesOnLine'),
              cell: ({ offers, schemeId, askedQty, caseSize }) =>
                [
                  offers.find((offer) => offer.id === schemeId)?.name,
                  askedQty && t('loweredFrom', { pieces: f.pieces(askedQty, caseSize) }),
                ]
                  .filter(Boolean)
                  .join(' · '),
              phone: 'below',
              flex: 1.4,
            },
            {
              title: common('quantity'),
              cell: (line) => quantityOf(line),
              phone: 'fact',
              align: 'right',
            },
            { title: t('price'), cell: (line) => f.rupees(line.price), phone: 'fact', align: 'right', width: 90 },
            ...(order.lines.some(({ sentPieces }) => sentPieces > 0) ? [sent] : []),
            {
              title: common('amount'),
              cell: (line) => f.rupees(line.qty * line.price - line.discount),
              phone: 'value',
              align: 'right',
            },
          ]}
          footer={<OrderActions order={order} noteOnTheWay={notes.find(({ status }) => status === 'Dispatched')?.id} />}
        />
      )}
    </Loaded>
  );
}

export default function OrderScreen() {
  return <OrderView id={useParams<'Order'>().id} />;
}
