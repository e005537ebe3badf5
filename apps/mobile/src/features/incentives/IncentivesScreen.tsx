import { incentiveRoutes, incentiveStatuses, incentiveStatusNames } from '@dms/domain/incentives';
import { navigate, useCommonText, useFormat, useMe, useRead } from '../../platform';
import { Board, RecordList } from '../../ui';
import { MonthsDue } from './MonthsDue';
import { IncentiveShield, Progress } from './parts';
import { useText } from './strings';

export default function IncentivesScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { role, staff } = useMe();
  const isAdmin = role === 'admin';
  const { data: month } = useRead(incentiveRoutes.summary, {});
  return (
    <RecordList
      name="incentives"
      route={incentiveRoutes.list}
      exportAs="incentives"
      filters={[
        { name: 'due', label: t('waitingForYou'), kind: 'link' },
        {
          name: 'status',
          label: common('status'),
          options: f.options(incentiveStatuses, incentiveStatusNames),
        },
      ]}
      header={
        month && (
          <>
            <Board label={t('earnedIn', { month: f.period(month.period) })} value={f.rupees(month.earned)} />
            {isAdmin && !staff && <MonthsDue months={month.unpaid} />}
            {month.rules.map((rule) => (
              <Progress key={rule.ruleId} rule={rule} open />
            ))}
          </>
        )
      }
      columns={[
        { title: t('month'), cell: ({ period }) => f.period(period) },
        { title: t(isAdmin ? 'partner' : 'reference'), cell: (item) => (isAdmin ? item.orgName : item.reference) },
        { title: common('amount'), cell: ({ earned }) => f.rupees(earned), phone: 'value', align: 'right' },
        { title: common('status'), cell: ({ status }) => <IncentiveShield status={status} />, phone: 'status' },
      ]}
      onOpen={({ id }) => navigate('Incentive', { id })}
      empty={{ title: t('none'), message: t('noneHint') }}
    />
  );
}
