import { orgRoutes } from '@dms/domain/accounts';
import { limits, sumBy } from '@dms/domain/core';
import { accountRoutes, ageBands, type Ageing } from '@dms/domain/receivables';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, useRead } from '../../platform';
import { Board, RecordList, RecordPickerDialog, Shield, useFilters, type Column, type Filter } from '../../ui';
import { AgeBands } from './AgeBands';
import { useText } from './strings';

export default function CollectionsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const { orgId, role } = useMe();
  const isRep = role === 'salesRep';
  const [isPicking, setPicking] = useState(false);
  const territories = useRead(orgRoutes.territories, { limit: limits.pageSize }).data?.items ?? [];
  const filters: Filter[] = [
    {
      name: 'territory',
      label: t('territory'),
      options: territories.map(({ name }) => ({ value: name, label: name })),
    },
    { name: 'overdue', label: t('overdue'), kind: 'toggle' },
  ];
  const { territory } = useFilters('collections', filters).values;
  const ageing = useRead(accountRoutes.ageing, { territory }).data;
  const total = ageing ? sumBy(ageBands, ({ key }) => ageing[key]) : 0;
  const bandColumns = ageBands.map(({ key, name }): Column<{ ageing: Ageing }> => ({
    title: f.phrase(name),
    cell: (account) => (account.ageing[key] > 0 ? f.rupees(account.ageing[key]) : '–'),
    phone: 'hidden',
    align: 'right',
  }));
  return (
    <>
      <RecordList
        name="collections"
        exportAs="collections"
        route={accountRoutes.collections}
        request={{}}
        keyOf={({ sellerOrgId, buyerOrgId }) => sellerOrgId + buyerOrgId}
        filters={filters}
        header={
          ageing &&
          total > 0 && (
            <Board
              label={t('toCollect')}
              value={f.rupees(total)}
              note={ageing.overdue > 0 ? t('overdueOf', { amount: f.rupees(ageing.overdue) }) : undefined}
            >
              <AgeBands ageing={ageing} />
            </Board>
          )
        }
        columns={[
          { title: common('buyer'), cell: (account) => account.buyerName, flex: 2 },
          isRep
            ? { title: common('seller'), cell: (account) => account.sellerName }
            : { title: t('territory'), cell: (account) => account.territory },
          ...bandColumns,
          { title: t('outstanding'), cell: (account) => f.rupees(account.outstanding), phone: 'value', align: 'right' },
          {
            title: common('status'),
            phone: 'status',
            flex: 1.5,
            cell: ({ ageing: { overdue }, onAccount }) =>
              overdue > 0 ? (
                <Shield tone="bad" label={t('overdueOf', { amount: f.shortRupees(overdue) })} />
              ) : (
                onAccount > 0 && <Shield tone="info" label={t('onAccountOf', { amount: f.shortRupees(onAccount) })} />
              ),
          },
        ]}
        onOpen={({ sellerOrgId, buyerOrgId }) =>
          navigate(isRep ? 'ReportPayment' : 'Account', { sellerOrgId, buyerOrgId })
        }
        actions={[!isRep && { label: t('openAccount'), onPress: () => setPicking(true) }]}
        empty={{ title: t('nothingToCollect'), message: t('nothingToCollectHint') }}
      />
      {isPicking && (
        <RecordPickerDialog
          title={common('buyer')}
          route={orgRoutes.list}
          request={{ parentOrgId: orgId }}
          optionOf={({ id, name }) => ({ value: id, label: name })}
          onPick={({ id }) => navigate('Account', { sellerOrgId: orgId, buyerOrgId: id })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
