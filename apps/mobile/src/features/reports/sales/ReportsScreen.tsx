import { businessDate, partnerTypes, type PartnerType } from '@dms/domain/core';
import { lastDays, reportRoutes, salesViews, type SalesRow, type SalesView } from '@dms/domain/reports';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe } from '../../../platform';
import { labelled, RecordList, useFilters, useIsWide, type Column, type Filter } from '../../../ui';
import { useText } from '../strings';
import { SalesSummary } from './SalesSummary';

const USUAL_DAYS = 30;

export default function ReportsScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const wide = useIsWide();
  const isAdmin = useMe().role === 'admin';
  const [today] = useState(() => businessDate(new Date()));

  const views = salesViews.filter((view) => isAdmin || view !== 'territory');
  const always: Filter[] = [
    { name: 'by', label: t('view'), kind: 'tabs', options: labelled(views, t) },
    { name: 'from', label: common('from'), kind: 'date' },
    { name: 'to', label: common('to'), kind: 'date' },
  ];
  const tierTabs: Filter = {
    name: 'tier',
    label: t('tier'),
    kind: 'tabs',
    options: [...partnerTypes].reverse().map((value) => ({ value, label: common(value) })),
  };
  const { values } = useFilters('reports', [...always, tierTabs]);
  const by = values.by as SalesView;
  const to = values.to ?? today;
  const range = { from: values.from ?? lastDays(to, USUAL_DAYS).from, to };

  const amountTo = (tier: PartnerType, title: string, phone: 'fact' | 'value'): Column<SalesRow> => ({
    title,
    phone,
    align: 'right',
    cell: (row) => (phone === 'value' || row[tier].taxable !== 0) && f.rupees(row[tier].taxable),
  });
  const primary = [
    amountTo('superStockist', t('toStockists'), 'fact'),
    amountTo('distributor', t('toDistributors'), 'fact'),
  ];

  return (
    <RecordList
      name="reports"
      route={reportRoutes.sales}
      request={{ ...range, by }}
      actions={[wide && { label: t('fieldReport'), onPress: () => navigate('FieldReport') }]}
      exportAs="sales-report"
      filters={isAdmin && by === 'partner' ? [...always, tierTabs] : always}
      header={
        <SalesSummary
          range={range}
          tiers={isAdmin ? [...partnerTypes].reverse() : ['retailer']}
          charted={by === 'day'}
        />
      }
      columns={[
        { title: t(by), cell: (row) => (by === 'day' ? f.date(row.id) : row.name || t('noTerritory')) },
        ...(by === 'product' || by === 'partner'
          ? [{ title: by === 'product' ? 'SKU' : t('territory'), cell: (row: SalesRow) => row.detail }]
          : []),
        ...(isAdmin ? primary : []),
        {
          title: t('secondaryPieces'),
          align: 'right',
          phone: by === 'product' ? 'fact' : 'hidden',
          cell: (row) => f.count(row.retailer.pieces),
        },
        amountTo('retailer', t('secondary'), 'value'),
      ]}
      onOpen={by === 'partner' ? ({ id }) => navigate('Partner', { id }) : undefined}
      empty={{ title: t('noSales'), message: t('noSalesHint') }}
    />
  );
}
