import { stockLevels, stockRoutes, type StockItem } from '@dms/domain/stock';
import { mayImport } from '@dms/domain/imports';
import { useState, type ComponentProps } from 'react';
import { navigate, useCommonText, useFormat, useMe, useOnline, useParams } from '../../platform';
import { Button, ItemList, labelled, RecordList, type Column } from '../../ui';
import { AdjustDialog } from './AdjustDialog';
import { LevelShield } from './LevelShield';
import { useOfflineStock } from './offlineStock';
import { useText } from './strings';

const isWanted = (item: StockItem, search: string, { level = item.level }: Record<string, string | undefined>) =>
  item.level === level && search.split(/\s+/).every((word) => `${item.name} ${item.sku}`.toLowerCase().includes(word));

export default function StockScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const me = useMe();
  const orgId = useParams<'Stock'>()?.orgId ?? me.orgId;
  const copy = useOfflineStock();
  const showsCopy = !useOnline() && orgId === me.orgId && copy.data !== undefined;
  const [isAdjusting, setAdjusting] = useState(false);
  const figure = (
    name: 'onHand' | 'reserved' | 'reorderLevel' | 'available',
    phone: Column<StockItem>['phone'],
  ): Column<StockItem> => ({
    title: t(name),
    cell: (item) => f.pieces(item[name], item.caseSize),
    phone,
    align: 'right',
  });

  const list: Omit<ComponentProps<typeof ItemList<StockItem>>, 'items'> = {
    name: 'stock',
    scan: true,
    keyOf: (item) => item.productId,
    filters: [{ name: 'level', label: common('status'), options: labelled(stockLevels, t) }],
    columns: [
      { title: common('product'), cell: (item) => item.name },
      figure('onHand', 'fact'),
      figure('reserved', 'fact'),
      figure('reorderLevel', 'hidden'),
      figure('available', 'value'),
      { title: common('status'), cell: (item) => <LevelShield level={item.level} />, phone: 'status' },
    ],
    onOpen: ({ productId }) => navigate('StockItem', { productId, orgId }),
    actions: me.staff
      ? []
      : [
          { label: t('count'), onPress: () => navigate('StockCount', { orgId }) },
          { label: t('adjust'), kind: 'next', onPress: () => setAdjusting(true) },
        ],
    empty: {
      title: t('none'),
      message: t('noneHint'),
      action: mayImport(me, 'stock') && (
        <Button label={t('importStock')} onPress={() => navigate('Import', { kind: 'stock' })} />
      ),
    },
  };
  return (
    <>
      {showsCopy ? (
        <ItemList {...list} items={copy.data} query={copy} matches={isWanted} />
      ) : (
        <RecordList {...list} exportAs="stock" route={stockRoutes.list} request={{ orgId }} />
      )}
      {isAdjusting && <AdjustDialog orgId={orgId} onClose={() => setAdjusting(false)} />}
    </>
  );
}
