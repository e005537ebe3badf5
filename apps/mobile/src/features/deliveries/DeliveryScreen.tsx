import { deliveryRoutes } from '@dms/domain/deliveries';
import { documentRoutes } from '@dms/domain/documents';
import { navigate, useCanOpen, useCommonText, useFormat, useMe, useParams, useRead } from '../../platform';
import { Actions, Board, Button, LinesList, Loaded, Row, Section, Stack } from '../../ui';
import { PrintButton } from '../documents';
import { UploadThumbnail } from '../uploads';
import { NoteShield } from './NoteShield';
import { useText } from './strings';

export default function DeliveryScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId } = useMe();
  const keepsBooks = useCanOpen()('Invoice');
  const { id } = useParams<'Delivery'>();
  const query = useRead(deliveryRoutes.get, { id });
  return (
    <Loaded query={query}>
      {(note) => (
        <LinesList
          query={query}
          items={note.lines}
          keyOf={(line) => line.productId}
          header={
            <Stack>
              <Board
                label={`${note.sellerName} → ${note.buyerName}`}
                value={note.number}
                note={f.instant(note.dispatchedAt)}
                aside={<NoteShield status={note.status} />}
              />
              <Section flush>
                <Row title={t('order')} onPress={() => navigate('Order', { id: note.orderId })} />
                {keepsBooks && <Row title={t('invoice')} onPress={() => navigate('Invoice', { id: note.invoiceId })} />}
              </Section>
            </Stack>
          }
          columns={[
            { title: common('product'), cell: (line) => line.name, flex: 2 },
            { title: t('sent'), cell: (line) => f.pieces(line.sentQty, line.caseSize), phone: 'fact', align: 'right' },
            {
              title: t('Received'),
              cell: (line) => (note.receivedAt ? f.pieces(line.receivedQty, line.caseSize) : '–'),
              phone: 'fact',
              align: 'right',
            },
            { title: t('shortage'), cell: (line) => line.shortageReason ?? '', phone: 'below', flex: 2 },
            {
              title: t('photo'),
              cell: ({ photoId, name }) =>
                photoId && keepsBooks && <UploadThumbnail id={photoId} name={name} size={64} />,
              phone: 'below',
            },
          ]}
          footer={
            keepsBooks && (
              <Actions>
                <PrintButton route={documentRoutes.deliveryNote} request={{ id }} />
                {note.buyerOrgId === orgId && note.status === 'Dispatched' && (
                  <Button kind="next" label={t('receive')} onPress={() => navigate('Grn', { id })} />
                )}
              </Actions>
            )
          }
        />
      )}
    </Loaded>
  );
}
