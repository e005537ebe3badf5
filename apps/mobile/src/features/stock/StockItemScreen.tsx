import { ledgerWords, stockRoutes, type StockItem } from '@dms/domain/stock';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, usePages, useParams, useRead } from '../../platform';
import {
  Actions,
  Board,
  Button,
  Fact,
  FormDialog,
  LinesList,
  Loaded,
  PiecesField,
  Section,
  Stack,
  useCommandForm,
} from '../../ui';
import { AdjustDialog } from './AdjustDialog';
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
  const [dialog, setDialog] = useState<'adjust' | 'reorder'>();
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
            onOpen={({ type, refId }) =>
              type !== 'Adjust' && navigate(type === 'Return' ? 'Invoice' : 'Delivery', { id: refId })
            }
            header={
              <Stack>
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
              </Stack>
            }
            columns={[
              { title: t('movement'), cell: (entry) => f.phrase(ledgerWords[entry.reason ?? entry.type]) },
              { title: common('date'), cell: (entry) => f.instant(entry.at) },
              { title: t('by'), cell: (entry) => entry.byName ?? '' },
              {
                title: common('quantity'),
                cell: ({ qty }) => `${qty > 0 ? '+' : ''}${f.count(qty)}`,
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
          {dialog === 'adjust' && <AdjustDialog orgId={orgId} productId={productId} onClose={close} />}
          {dialog === 'reorder' && <ReorderDialog item={item} orgId={orgId} onClose={close} />}
        </>
      )}
    </Loaded>
  );
}
