import { recallRoutes } from '@dms/domain/recalls';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe } from '../../platform';
import { RecordList, RecordPickerDialog } from '../../ui';
import { RecallShield } from './parts';
import { useText } from './strings';

export default function RecallsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const isAdmin = useMe().role === 'admin';
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <RecordList
        name="recalls"
        exportAs="recalls"
        route={recallRoutes.list}
        request={{}}
        columns={[
          { title: common('product'), cell: (recall) => recall.name },
          { title: t('batch'), cell: (recall) => recall.batchNo, phone: 'fact' },
          { title: common('date'), cell: (recall) => f.date(recall.at) },
          { title: common('reason'), cell: (recall) => recall.reason, phone: 'hidden', flex: 2 },
          {
            title: t(isAdmin ? 'stillOut' : 'withYou'),
            cell: ({ progress, held, caseSize }) => f.pieces(progress?.outNow ?? held, caseSize),
            phone: 'value',
            align: 'right',
          },
          { title: common('status'), cell: (recall) => <RecallShield recall={recall} />, phone: 'status' },
        ]}
        onOpen={({ id }) => navigate('Recall', { id })}
        actions={[isAdmin && { label: t('traceBatch'), kind: 'next', onPress: () => setPicking(true) }]}
        empty={{ title: t('none'), message: t(isAdmin ? 'noneForAdmin' : 'noneForPartner') }}
      />
      {isPicking && (
        <RecordPickerDialog
          title={t('traceBatch')}
          route={recallRoutes.batches}
          request={{}}
          optionOf={({ productId, batchNo, name, expiry }) => ({
            value: `${productId} ${batchNo}`,
            label: batchNo,
            detail: expiry ? `${name} · ${t('expires', { date: f.date(expiry) })}` : name,
          })}
          onPick={({ productId, batchNo }) => navigate('Batch', { productId, batchNo })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
