import { deliveryRoutes, type DeliveryDetail } from '@dms/domain/deliveries';
import { documentRoutes } from '@dms/domain/documents';
import { mdiClipboardListOutline, mdiKeyboardReturn, mdiReceiptTextOutline, mdiScaleBalance } from '@mdi/js';
import { navigate, useCanOpen, useCommand, useFormat, useMe, useParams, useRead, type ReadState } from '../../platform';
import { Actions, askReason, Banner, Board, Button, LinesList, Loaded, Row, Section, Stack } from '../../ui';
import { PrintButton } from '../documents';
import { NoteShield } from './NoteShield';
import { Shortage } from './Shortage';
import { useText } from './strings';
import { useGoodsColumns } from './useGoodsColumns';
import { lineKey } from './usePieceCounts';

function Delivery({ note, query }: { note: DeliveryDetail; query: ReadState }) {
  const t = useText();
  const f = useFormat();
  const { orgId, staff } = useMe();
  const keepsBooks = useCanOpen()('Invoice');
  const takeBack = useCommand(deliveryRoutes.takeBack);
  const { id, invoiceId, disputeId, status, lines } = note;
  const isSeller = keepsBooks && note.sellerOrgId === orgId;
  const isOnTheWay = status === 'Dispatched';
  const mayContest = isSeller && !disputeId && lines.some(({ shortQty }) => shortQty > 0);
  const askToTakeBack = () =>
    askReason({
      title: t('takeBack'),
      message: t('takeBackHint'),
      action: t('takeBack'),
      danger: true,
      suggestions: [t('shopRefused'), t('shopClosed'), t('sentByMistake')],
      submit: (reason) => takeBack.send({ id, reason }),
    });
  return (
    <LinesList
      query={query}
      items={lines}
      keyOf={lineKey}
      header={
        <Stack>
          <Board
            label={`${note.sellerName} → ${note.buyerName}`}
            value={note.number}
            note={f.instant(note.dispatchedAt)}
            aside={<NoteShield status={status} />}
          />
          {note.receivedOnBehalf && note.receivedAt && status !== 'TakenBack' ? (
            <Banner
              tone="info"
              message={t('onBehalf', { name: note.buyerName })}
              detail={`${note.receivedByName}, ${note.sellerName} · ${f.instant(note.receivedAt)}`}
            />
          ) : null}
          <Section flush>
            <Row
              title={t('order')}
              icon={mdiClipboardListOutline}
              onPress={() => navigate('Order', { id: note.orderId })}
            />
            {keepsBooks && (
              <Row
                title={t('invoice')}
                icon={mdiReceiptTextOutline}
                onPress={() => navigate('Invoice', { id: invoiceId })}
              />
            )}
            {keepsBooks && disputeId ? (
              <Row title={t('dispute')} icon={mdiScaleBalance} onPress={() => navigate('Dispute', { id: disputeId })} />
            ) : null}
            {mayContest && (
              <Row title={t('contest')} icon={mdiScaleBalance} onPress={() => navigate('Contest', { id })} />
            )}
            {isSeller && !staff && status !== 'TakenBack' && (
              <Row
                title={t(isOnTheWay ? 'takeBack' : 'takeGoodsBack')}
                icon={mdiKeyboardReturn}
                onPress={isOnTheWay ? askToTakeBack : () => navigate('NewReturn', { invoiceId })}
              />
            )}
          </Section>
        </Stack>
      }
      columns={[
        ...useGoodsColumns(lines),
        { title: t('sent'), cell: (line) => f.pieces(line.sentQty, line.caseSize), phone: 'fact', align: 'right' },
        {
          title: t('received'),
          cell: (line) => (isOnTheWay ? '–' : f.pieces(line.receivedQty, line.caseSize)),
          phone: 'fact',
          align: 'right',
        },
        {
          title: t('shortage'),
          cell: (line) => line.shortageReason !== null && <Shortage line={line} />,
          phone: 'below',
          flex: 2,
        },
      ]}
      footer={
        keepsBooks && (
          <Actions>
            <PrintButton route={documentRoutes.deliveryNote} request={{ id }} />
            {isOnTheWay && note.buyerOrgId === orgId && (
              <Button kind="next" label={t('receive')} onPress={() => navigate('Grn', { id })} />
            )}
            {isOnTheWay && isSeller && <Button label={t('recordDelivery')} onPress={() => navigate('Grn', { id })} />}
          </Actions>
        )
      }
    />
  );
}

export function DeliveryView({ id }: { id: string }) {
  const query = useRead(deliveryRoutes.get, { id });
  return <Loaded query={query}>{(note) => <Delivery note={note} query={query} />}</Loaded>;
}

export default function DeliveryScreen() {
  return <DeliveryView id={useParams<'Delivery'>().id} />;
}
