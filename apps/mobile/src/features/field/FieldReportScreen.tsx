import { share, WHOLE_BPS } from '@dms/domain/core';
import { targetRoutes, type TerritoryMonth } from '@dms/domain/field';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, useRead } from '../../platform';
import { Board, Button, FormDialog, Inline, Meter, MoneyField, RecordList, useCommandForm, useFilters } from '../../ui';
import { useText } from './strings';
import { useMonthFilter } from './useMonthFilter';

const LIST = 'fieldReport';

function TargetDialog({ month: { territory, period, target }, onClose }: { month: TerritoryMonth; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const form = useCommandForm(targetRoutes.set, {
    defaults: { territory, period, amount: target },
    success: common('saved'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={`${territory}, ${f.period(period)}`} label={common('save')} onClose={onClose}>
      <MoneyField form={form} name="amount" label={t('target')} hint={t('targetHint')} optional />
    </FormDialog>
  );
}

function Progress({ month: { sales, target } }: { month: TerritoryMonth }) {
  const t = useText();
  const f = useFormat();
  if (!target) return null;
  const note = f.percent(share(Math.max(sales, 0), 100, target) * (WHOLE_BPS / 100));
  return <Meter label={t('ofTarget', { target: f.shortRupees(target) })} value={sales} max={target} note={note} />;
}

/** A rep has one territory, whose month is the headline. */
function OwnMonth({ period }: { period?: string }) {
  const t = useText();
  const f = useFormat();
  const [month] = useRead(targetRoutes.report, { period }).data?.items ?? [];
  return month ? (
    <Board
      label={t('salesIn', { month: f.period(month.period) })}
      value={f.shortRupees(month.sales)}
      note={!month.target && t('noTarget')}
    >
      <Progress month={month} />
    </Board>
  ) : null;
}

export default function FieldReportScreen() {
  const t = useText();
  const f = useFormat();
  const { role, staff } = useMe();
  const filters = [{ ...useMonthFilter(), unset: t('thisMonth') }];
  const { period } = useFilters(LIST, filters).values;
  const [editing, setEditing] = useState<TerritoryMonth>();
  const isAdmin = role === 'admin';
  const setTarget = (month: TerritoryMonth) => (
    <Inline>
      <Button
        kind="text"
        flush
        label={t('setTarget')}
        spoken={t('setTargetOf', { name: month.territory })}
        onPress={() => setEditing(month)}
      />
    </Inline>
  );
  return (
    <>
      <RecordList
        name={LIST}
        exportAs="field-report"
        route={targetRoutes.report}
        request={{}}
        keyOf={({ territory }) => territory}
        search={isAdmin && t('searchTerritories')}
        filters={filters}
        header={isAdmin ? undefined : <OwnMonth period={period} />}
        columns={[
          { title: t('territory'), cell: (month) => month.territory, flex: 1 },
          { title: t('shops'), cell: (month) => f.count(month.shops), phone: 'fact', align: 'right' },
          { title: t('visits'), cell: (month) => f.count(month.visits), phone: 'fact', align: 'right' },
          { title: t('productive'), cell: (month) => f.count(month.productiveVisits), phone: 'fact', align: 'right' },
          { title: t('sales'), cell: (month) => f.rupees(month.sales), phone: 'value', align: 'right' },
          {
            title: t('target'),
            cell: (month) => month.target !== null && <Progress month={month} />,
            phone: isAdmin ? 'below' : 'hidden',
            flex: 2,
          },
          ...(isAdmin && !staff ? [{ title: '', cell: setTarget, phone: 'below', width: 130 } as const] : []),
        ]}
        onOpen={({ territory, period: shown }) => navigate('Visits', { territory, period: shown })}
        empty={{ title: t('noShops'), message: t('noShopsHint') }}
      />
      {editing && <TargetDialog month={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
