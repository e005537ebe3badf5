import { deliveryRefusals, deliveryRoutes, type DeliveryDetail } from '@dms/domain/deliveries';
import { useState } from 'react';
import { replace, useCommand, useCommonText, useFormat, useParams, useRead } from '../../platform';
import { Actions, Board, Button, Field, Input, LinesList, Loaded, Stack } from '../../ui';
import { PhotoField } from '../uploads';
import { useText } from './strings';
import { usePieceCounts } from './usePieceCounts';

type Line = DeliveryDetail['lines'][number];

function GrnForm({ note }: { note: DeliveryDetail }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { countOf, inputFor, areValid } = usePieceCounts(note.lines, (line) => line.sentQty);
  const [reasons, setReasons] = useState<Record<string, string>>({});
  const [photos, setPhotos] = useState<Record<string, string | null>>({});
  const [wasTried, setTried] = useState(false);
  const receive = useCommand(deliveryRoutes.receive, { onDone: ({ id }) => replace('Delivery', { id }) });
  const isShort = (line: Line) => countOf(line) < line.sentQty;
  const lacksReason = (line: Line) => isShort(line) && !reasons[line.productId]?.trim();

  function post() {
    setTried(true);
    if (!areValid(lacksReason)) return;
    const lines = note.lines.map((line) => ({
      productId: line.productId,
      receivedQty: countOf(line),
      shortageReason: reasons[line.productId],
      photoId: photos[line.productId],
    }));
    void receive.run({ id: note.id, lines });
  }

  return (
    <LinesList
      items={note.lines}
      keyOf={(line) => line.productId}
      header={<Board label={note.sellerName} value={note.number} note={t('grnHint')} />}
      columns={[
        { title: common('product'), cell: (line) => line.name, flex: 2 },
        { title: t('sent'), cell: (line) => f.pieces(line.sentQty, line.caseSize), phone: 'fact', align: 'right' },
        {
          title: t('Received'),
          cell: (line) => inputFor(line, t('receivedOf', { name: line.name })),
          phone: 'value',
          width: 130,
        },
        {
          title: t('shortage'),
          phone: 'below',
          flex: 2,
          cell: (line) =>
            isShort(line) && (
              <Stack gap="sm">
                <Field
                  label={t('shortage')}
                  error={
                    wasTried && lacksReason(line)
                      ? f.phrase(deliveryRefusals.shortageNeedsReason().sentence)
                      : undefined
                  }
                >
                  <Input
                    label={t('reasonOf', { name: line.name })}
                    value={reasons[line.productId] ?? ''}
                    onChangeText={(reason) => setReasons((before) => ({ ...before, [line.productId]: reason }))}
                  />
                </Field>
                <PhotoField
                  label={t('photo')}
                  optional
                  value={photos[line.productId]}
                  onChange={(id) => setPhotos((before) => ({ ...before, [line.productId]: id }))}
                />
              </Stack>
            ),
        },
      ]}
      footer={
        <Actions>
          <Button kind="next" label={t('post')} needsNetwork loading={receive.pending} onPress={post} />
        </Actions>
      }
    />
  );
}

export default function GrnScreen() {
  const query = useRead(deliveryRoutes.get, useParams<'Grn'>());
  return <Loaded query={query}>{(note) => <GrnForm note={note} />}</Loaded>;
}
