import { documentRoutes } from '@dms/domain/documents';
import { navigate, useCommonText, useFormat } from '../../platform';
import { Actions, Board, EmptyState, LinesList, Shield } from '../../ui';
import { PrintButton } from '../documents';
import { useText } from './strings';
import { useLastRun } from './useLastRun';

export default function DeskRunScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const [run] = useLastRun();
  if (!run) return <EmptyState title={t('noRun')} message={t('noneHint')} />;

  const refused = run.results.filter(({ problem }) => problem);
  const done = run.results.filter(({ problem }) => !problem);
  const van = { invoiceIds: done.flatMap(({ invoiceId }) => invoiceId ?? []) };
  const outcome = run.upTo === 'approve' ? 'approved' : 'dispatched';
  return (
    <LinesList
      items={[...refused, ...done]}
      keyOf={({ orderId }) => orderId}
      onOpen={({ orderId }) => navigate('Order', { id: orderId })}
      header={
        <Board
          label={f.instant(run.at)}
          value={t(`${outcome}Of`, { done: done.length, all: run.results.length })}
          note={refused.length > 0 && t('leftOver', { count: refused.length })}
        />
      }
      columns={[
        { title: t('order'), cell: ({ number }) => number, flex: 1 },
        { title: common('buyer'), cell: ({ buyerName }) => buyerName, flex: 2 },
        { title: common('reason'), cell: ({ problem }) => problem?.message, phone: 'below', flex: 3 },
        {
          title: t('result'),
          cell: ({ problem }) => <Shield tone={problem ? 'bad' : 'good'} label={t(problem ? 'notDone' : outcome)} />,
          phone: 'status',
        },
      ]}
      footer={
        van.invoiceIds.length > 0 && (
          <Actions>
            <PrintButton route={documentRoutes.pickList} request={van} label={t('pickList')} />
            <PrintButton route={documentRoutes.loadSheet} request={van} label={t('loadSheet')} />
            <PrintButton route={documentRoutes.invoices} request={van} label={t('invoices')} kind="next" />
          </Actions>
        )
      }
    />
  );
}
