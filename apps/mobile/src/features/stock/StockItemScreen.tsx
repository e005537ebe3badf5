import { limits } from '@dms/domain/core';
import { byEarliestExpiry, ledgerWords, stockRoutes, type StockBatch, type StockItem } from '@dms/domain/stock';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, usePages, useParams, useRead } from '../../platform';
import {
  Actions,
  Board,
  Button,
  ExportButton,
  Fact,
  FormDialog,
  Inline,
  LinesList,
  Loaded,
  PiecesField,
  Section,
  Stack,
  Table,
  Text,
  useCommandForm,
} from '../../ui';
import { AdjustDialog } from './AdjustDialog';
import { BatchActions } from './BatchActions';
import { useBatchColumns } from './batches';
import { LevelShield } from './LevelShield';
import { useText } from './strings';

function ReorderDialog({ item, orgId, onClose }: { item: StockItem; orgId: string; onClose(): void }) {
  const t = useText();
  const { productId, reorderLevel, caseSize } = item;
  const form = useCommandForm(stockRoutes.setReorderLevel, {
    defaults: { productId, orgId, reorderLevel },
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={item.name} label={useCommonText()('save')} onClose={onClose}>
      <PiecesField form={form} name="reorderLevel" label={t('reorderLevel')} caseSize={caseSize} />
    </FormDialog>
  );
}

export default function StockItemScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const me = useMe();
  const { productId, orgId = me.orgId } = useParams<'StockItem'>();
  const query = useRead(stockRoutes.get, { productId, orgId });
  const ledger = usePages(stockRoutes.ledger, { productId, orgId });
  const batches = usePages(stockRoutes.batches, { productId, orgId, limit: limits.pageSize }).items;
  const batchColumns = useBatchColumns();
  const [batch, setBatch] = useState<StockBatch>();
  const [dialog, setDialog] = useState<'adjust' | 'reorder'>();
  const signed = (pieces: number, { caseSize }: StockItem) =>
    pieces === 0 ? '' : `${pieces > 0 ? '+' : ''}${f.pieces(pieces, caseSize)}`;
  const close = () => setDialog(undefined);
  return (
    <Loaded query={query}>
      {(item) => (
        <>
          <LinesList
            title={item.name}
            query={query}
            items={ledger.items}
            keyOf={({ id }) => id}
            onEndReached={ledger.loadMore}
            onOpen={({ type, refId, returnId }) =>
              type !== 'Adjust' &&
              navigate(returnId ? 'Return' : type === 'Return' ? 'Invoice' : 'Delivery', { id: refId })
            }
            header={
              <Stack gap="lg">
                <Board
                  label={t('available')}
                  value={f.pieces(item.available, item.caseSize)}
                  note={item.sku}
                  aside={<LevelShield level={item.level} />}
                />
                <Section>
                  {(['onHand', 'reserved', 'unsaleable', 'reorderLevel'] as const).map((figure) => (
                    <Fact key={figure} label={t(figure)} value={f.pieces(item[figure], item.caseSize)} />
                  ))}
                </Section>
                {batches.some(({ batchNo, unsaleable }) => batchNo || unsaleable > 0) && (
                  <Section title={t('batches')} flush>
                    <Table items={[...batches].sort(byEarliestExpiry)} columns={batchColumns} onOpen={setBatch} />
                  </Section>
                )}
                <Inline spread>
                  <Text variant="heading" role="heading" aria-level={2}>
                    {t('ledger')}
                  </Text>
                  <ExportButton name="stock-ledger" request={{ productId, orgId }} />
                </Inline>
              </Stack>
            }
            columns={[
              { title: t('movement'), cell: (entry) => f.phrase(ledgerWords[entry.reason ?? entry.type]) },
              { title: common('date'), cell: (entry) => f.instant(entry.at) },
              { title: t('batch'), cell: (entry) => entry.batchNo, phone: 'fact' },
              { title: t('by'), cell: (entry) => entry.byName ?? '' },
              {
                title: t('unsaleable'),
                cell: ({ unsaleableQty }) => signed(unsaleableQty, item),
                phone: 'fact',
                align: 'right',
              },
              {
                title: t('onHand'),
                cell: ({ qty }) => signed(qty, item),
                phone: 'value',
                align: 'right',
              },
            ]}
            footer={
              !me.staff && (
                <Actions>
                  <Button label={t('reorderLevel')} onPress={() => setDialog('reorder')} />
                  <Button kind="next" label={t('adjust')} onPress={() => setDialog('adjust')} />
                </Actions>
              )
            }
          />
          {dialog === 'adjust' && <AdjustDialog orgId={orgId} product={item} onClose={close} />}
          {batch && <BatchActions inLedger batch={batch} orgId={orgId} onClose={() => setBatch(undefined)} />}
          {dialog === 'reorder' && <ReorderDialog item={item} orgId={orgId} onClose={close} />}
        </>
      )}
    </Loaded>
  );
}
