import { stockRoutes, type StockBatch } from '@dms/domain/stock';
import { useState } from 'react';
import {
  ApiError,
  messageOf,
  toast,
  useCommand,
  useCommonText,
  useFormat,
  useMe,
  useParams,
  useStored,
} from '../../platform';
import { Actions, Banner, Button, confirm, Dialog, PiecesInput, RecordList, Stack, Table, Text } from '../../ui';
import { batchKeyOf } from './batches';
import { useText } from './strings';

/** `expected` is what the books showed when it was counted. */
interface Counted extends Pick<StockBatch, 'productId' | 'batchNo' | 'name' | 'caseSize'> {
  expected: number;
  counted: number;
}

const labelOf = ({ name, batchNo }: Pick<StockBatch, 'name' | 'batchNo'>) => (batchNo ? `${name} · ${batchNo}` : name);

function Difference({ line }: { line: Counted | undefined }) {
  const t = useText();
  const f = useFormat();
  if (!line) return null;
  const pieces = line.counted - line.expected;
  return (
    <Text variant="label" align="right" tone={pieces === 0 ? 'good' : pieces < 0 ? 'bad' : 'warn'}>
      {pieces === 0 ? t('agrees') : `${pieces > 0 ? '+' : ''}${f.pieces(pieces, line.caseSize)}`}
    </Text>
  );
}

export default function CountScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const me = useMe();
  const orgId = useParams<'StockCount'>()?.orgId ?? me.orgId;
  // A count takes hours and walks out of signal, so it is kept on the device until it is posted.
  const [sheet, setSheet] = useStored<Record<string, Counted>>(`count/${orgId}`, {});
  const [isReviewing, setReviewing] = useState(false);
  const lines = Object.values(sheet);
  const different = lines.filter(({ expected, counted }) => expected !== counted);
  const keepOnly = (kept: Counted[]) => setSheet(Object.fromEntries(kept.map((line) => [batchKeyOf(line), line])));
  const post = useCommand(stockRoutes.count, { success: t('countPosted'), onDone: () => keepOnly([]) });

  function enter({ productId, batchNo, name, caseSize, onHand }: StockBatch, counted: number | null) {
    const others = lines.filter((line) => batchKeyOf(line) !== batchKeyOf({ productId, batchNo }));
    const isCount = counted !== null && !Number.isNaN(counted);
    keepOnly(isCount ? [...others, { productId, batchNo, name, caseSize, expected: onHand, counted }] : others);
  }

  async function postCount() {
    try {
      await post.send({ orgId, lines: different.length > 0 ? different : lines.slice(0, 1) });
    } catch (error) {
      const moved = error instanceof ApiError && lines.find(({ productId }) => productId === error.details?.productId);
      toast.error(messageOf(error), { detail: moved ? t('countAgain', { name: moved.name }) : undefined });
      if (moved) keepOnly(lines.filter(({ productId }) => productId !== moved.productId));
    }
    setReviewing(false);
  }

  async function startOver() {
    if (await confirm({ title: t('startOver'), message: t('startOverHint'), action: t('startOver'), danger: true }))
      keepOnly([]);
  }

  return (
    <>
      <RecordList
        name="count"
        scan
        route={stockRoutes.batches}
        request={{ orgId, view: 'countable' }}
        keyOf={batchKeyOf}
        filters={[{ name: 'productId', label: common('product'), kind: 'link' }]}
        columns={[
          { title: common('product'), cell: labelOf },
          { title: t('expiry'), cell: ({ expiry }) => (expiry ? f.date(expiry) : ''), phone: 'fact' },
          {
            title: t('inBooks'),
            cell: (batch) => f.pieces(batch.onHand, batch.caseSize),
            phone: 'fact',
            align: 'right',
          },
          {
            title: t('counted'),
            width: 140,
            phone: 'value',
            align: 'right',
            cell: (batch) => (
              <PiecesInput
                width={120}
                align="right"
                label={t('countOf', { name: labelOf(batch) })}
                caseSize={batch.caseSize}
                value={sheet[batchKeyOf(batch)]?.counted}
                onChange={(counted) => enter(batch, counted)}
              />
            ),
          },
          {
            title: t('difference'),
            cell: (batch) => <Difference line={sheet[batchKeyOf(batch)]} />,
            phone: 'status',
            align: 'right',
          },
        ]}
        empty={{ title: t('none'), message: t('noneHint') }}
        footer={
          <Stack gap="sm">
            <Text variant="small">
              {lines.length > 0
                ? t('countSummary', { counted: lines.length, different: different.length })
                : t('countHint')}
            </Text>
            <Actions>
              <Button label={t('startOver')} disabled={lines.length === 0} onPress={startOver} />
              <Button
                kind="next"
                label={t('seeDifferences')}
                disabled={lines.length === 0}
                onPress={() => setReviewing(true)}
              />
            </Actions>
          </Stack>
        }
      />
      {isReviewing && (
        <Dialog
          title={t('differences')}
          onClose={() => setReviewing(false)}
          footer={<Button kind="next" label={t('postCount')} needsNetwork loading={post.pending} onPress={postCount} />}
        >
          {different.length === 0 ? (
            <Banner tone="good" message={t('allAgree')} />
          ) : (
            <Table<Counted>
              items={different}
              columns={[
                { title: common('product'), cell: labelOf },
                {
                  title: t('inBooks'),
                  cell: (line) => f.pieces(line.expected, line.caseSize),
                  phone: 'fact',
                  align: 'right',
                },
                {
                  title: t('counted'),
                  cell: (line) => f.pieces(line.counted, line.caseSize),
                  phone: 'fact',
                  align: 'right',
                },
                { title: t('difference'), cell: (line) => <Difference line={line} />, phone: 'value', align: 'right' },
              ]}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
