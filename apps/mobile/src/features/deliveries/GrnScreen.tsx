import { deliveryRefusals, deliveryRoutes, type DeliveryDetail, type DeliveryLine } from '@dms/domain/deliveries';
import { useState } from 'react';
import { replace, useCommand, useFormat, useMe, useParams, useRead } from '../../platform';
import {
  Actions,
  Banner,
  Board,
  Button,
  Chip,
  Chips,
  Field,
  Inline,
  Input,
  LinesList,
  Loaded,
  Stack,
  Text,
} from '../../ui';
import { PhotoField } from '../uploads';
import { useText } from './strings';
import { useGoodsColumns } from './useGoodsColumns';
import { lineKey, lineName, useKeepTyped, usePieceCounts } from './usePieceCounts';

function GrnForm({ note }: { note: DeliveryDetail }) {
  const t = useText();
  const f = useFormat();
  const isOnBehalf = note.sellerOrgId === useMe().orgId;
  const received = usePieceCounts(note.lines, (line) => line.sentQty);
  const missingOf = (line: DeliveryLine) => line.sentQty - received.countOf(line);
  const lacking = note.lines.filter((line) => missingOf(line) > 0);
  const refused = usePieceCounts(lacking, missingOf, { startOf: () => null });
  const [reasons, setReasons] = useState<Record<string, string>>({});
  const [photos, setPhotos] = useState<Record<string, string | null>>({});
  const [wasTried, setTried] = useState(false);
  const leave = useKeepTyped(received.isChanged);
  const receive = useCommand(deliveryRoutes.receive, { onDone: ({ id }) => leave(() => replace('Delivery', { id })) });
  const lacksReason = (line: DeliveryLine) => missingOf(line) > 0 && !reasons[lineKey(line)]?.trim();

  function post() {
    setTried(true);
    if (!received.areValid(lacksReason) || !refused.areValid()) return;
    const lines = note.lines.map((line) => ({
      productId: line.productId,
      batchNo: line.batchNo,
      receivedQty: received.countOf(line),
      ...(missingOf(line) > 0 && {
        refusedQty: refused.countOf(line),
        shortageReason: reasons[lineKey(line)],
        photoId: photos[lineKey(line)],
      }),
    }));
    void receive.run({ id: note.id, lines });
  }

  function explanation(line: DeliveryLine) {
    const [key, name] = [lineKey(line), lineName(line)];
    const explain = (reason: string) => setReasons((before) => ({ ...before, [key]: reason }));
    const error = wasTried && lacksReason(line) ? f.phrase(deliveryRefusals.shortageNeedsReason().sentence) : undefined;
    return (
      <Stack gap="sm">
        <Field label={t('shortage')} error={error}>
          <Input label={t('reasonOf', { name })} value={reasons[key] ?? ''} onChangeText={explain} />
        </Field>
        <Chips>
          {[t('missing'), t('damaged')].map((reason) => (
            <Chip key={reason} label={reason} selected={reasons[key] === reason} onPress={() => explain(reason)} />
          ))}
        </Chips>
        <Inline gap="lg">
          <Stack grow>
            <Text variant="small">{t('refusedHint', { missing: f.pieces(missingOf(line), line.caseSize) })}</Text>
          </Stack>
          {refused.inputFor(line, t('refusedOf', { name }))}
        </Inline>
        <PhotoField
          label={t('photo')}
          optional
          value={photos[key]}
          onChange={(id) => setPhotos((before) => ({ ...before, [key]: id }))}
        />
      </Stack>
    );
  }

  return (
    <LinesList
      items={note.lines}
      keyOf={lineKey}
      header={
        <Stack>
          <Board label={isOnBehalf ? note.buyerName : note.sellerName} value={note.number} note={t('grnHint')} />
          {isOnBehalf && <Banner tone="info" message={t('onBehalfHint', { name: note.buyerName })} />}
        </Stack>
      }
      columns={[
        ...useGoodsColumns(note.lines),
        { title: t('sent'), cell: (line) => f.pieces(line.sentQty, line.caseSize), phone: 'fact', align: 'right' },
        {
          title: t('received'),
          cell: (line) => received.inputFor(line, t('receivedOf', { name: lineName(line) })),
          phone: 'value',
          width: 130,
        },
        { title: t('shortage'), phone: 'below', flex: 3, cell: (line) => missingOf(line) > 0 && explanation(line) },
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
