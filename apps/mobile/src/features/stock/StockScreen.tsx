import { stockLevels, stockRoutes } from '@dms/domain/stock';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, useParams } from '../../platform';
import { RecordList } from '../../ui';
import { AdjustDialog } from './AdjustDialog';
import { LevelShield } from './LevelShield';
import { useText } from './strings';

export default function StockScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const me = useMe();
  const orgId = useParams<'Stock'>()?.orgId ?? me.orgId;
  const [isAdjusting, setAdjusting] = useState(false);
  return (
    <>
      <RecordList
        name="stock"
        exportAs="stock"
        route={stockRoutes.list}
        request={{ orgId }}
        keyOf={(item) => item.productId}
        filters={[
          { name: 'level', label: common('status'), options: stockLevels.map((value) => ({ value, label: t(value) })) },
        ]}
        columns={[
          { title: common('product'), cell: (item) => item.name, flex: 2 },
          { title: t('onHand'), cell: (item) => f.pieces(item.onHand, item.caseSize), phone: 'fact', align: 'right' },
          {
            title: t('reserved'),
            cell: (item) => f.pieces(item.reserved, item.caseSize),
            phone: 'fact',
            align: 'right',
          },
          {
            title: t('reorderLevel'),
            cell: (item) => f.pieces(item.reorderLevel, item.caseSize),
            phone: 'hidden',
            align: 'right',
          },
          {
            title: t('available'),
            cell: (item) => f.pieces(item.available, item.caseSize),
            phone: 'value',
            align: 'right',
          },
          { title: common('status'), cell: (item) => <LevelShield level={item.level} />, phone: 'status' },
        ]}
        onOpen={({ productId }) => navigate('StockItem', { productId, orgId })}
        actions={me.staff ? [] : [{ label: t('adjust'), kind: 'next', onPress: () => setAdjusting(true) }]}
        empty={{ title: t('none'), message: t('noneHint') }}
      />
      {isAdjusting && <AdjustDialog orgId={orgId} onClose={() => setAdjusting(false)} />}
    </>
  );
}
