import { NEAR_EXPIRY_DAYS, stockRoutes, type StockBatch } from '@dms/domain/stock';
import { useState } from 'react';
import { useCommonText, useMe, useParams } from '../../platform';
import { RecordList, useFilters, type Filter } from '../../ui';
import { BatchActions } from './BatchActions';
import { batchKeyOf, useBatchColumns } from './batches';
import { useText } from './strings';

export default function ExpiryScreen() {
  const t = useText();
  const common = useCommonText();
  const me = useMe();
  const orgId = useParams<'Expiry'>()?.orgId ?? me.orgId;
  const [opened, setOpened] = useState<StockBatch>();
  const options = [
    { value: 'nearExpiry', label: t('nearExpiry') },
    { value: 'unsaleable', label: t('unsaleable') },
    { value: 'held', label: common('all') },
  ];
  const filters: Filter[] = [{ name: 'view', label: t('view'), kind: 'tabs', options }];
  const { view = '' } = useFilters('batches', filters).values;
  const empty = {
    nearExpiry: { title: t('noNearExpiry'), message: t('noNearExpiryHint', { days: NEAR_EXPIRY_DAYS }) },
    unsaleable: { title: t('noUnsaleable'), message: t('noUnsaleableHint') },
  }[view];
  return (
    <>
      <RecordList
        name="batches"
        exportAs="batches"
        route={stockRoutes.batches}
        request={{ orgId }}
        keyOf={batchKeyOf}
        filters={filters}
        columns={[
          { title: common('product'), cell: (batch) => batch.name },
          ...useBatchColumns(view === 'unsaleable' ? view : 'onHand'),
        ]}
        onOpen={setOpened}
        empty={empty ?? { title: t('none'), message: t('noneHint') }}
      />
      {opened && <BatchActions batch={opened} orgId={orgId} onClose={() => setOpened(undefined)} />}
    </>
  );
}
