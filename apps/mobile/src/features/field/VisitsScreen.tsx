import { visitOutcomeNames, visitOutcomes, visitRoutes } from '@dms/domain/field';
import { navigate, useCommonText, useFormat, useParams } from '../../platform';
import { RecordList, Shield } from '../../ui';
import { useText } from './strings';
import { useMonthFilter } from './useMonthFilter';

export default function VisitsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { territory } = useParams<'Visits'>();
  const month = useMonthFilter();
  return (
    <RecordList
      name="visits"
      exportAs="visits"
      route={visitRoutes.list}
      request={{}}
      search={t('searchVisits')}
      filters={[
        month,
        {
          name: 'outcome',
          label: t('outcome'),
          options: f.options(visitOutcomes, visitOutcomeNames),
        },
        { name: 'territory', label: territory ?? t('territory'), kind: 'link' },
      ]}
      columns={[
        { title: t('shop'), cell: (visit) => visit.shopName },
        { title: common('date'), cell: (visit) => f.date(visit.date) },
        { title: common('salesRep'), cell: (visit) => visit.repName },
        { title: t('note'), cell: (visit) => visit.note, phone: 'below', flex: 2 },
        {
          title: t('outcome'),
          cell: ({ outcome }) => (
            <Shield tone={outcome === 'ordered' ? 'good' : 'muted'} label={f.phrase(visitOutcomeNames[outcome])} />
          ),
          phone: 'status',
          width: 170,
        },
      ]}
      onOpen={({ orderId, shopOrgId }) =>
        orderId ? navigate('Order', { id: orderId }) : navigate('Orders', { buyerOrgId: shopOrgId })
      }
      empty={{ title: t('noVisits'), message: t('noVisitsHint') }}
    />
  );
}
