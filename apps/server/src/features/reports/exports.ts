import { partnerTypes, phrase } from '@dms/domain/core';
import { reportRoutes, tierSalesNames, type SalesRow } from '@dms/domain/reports';
import { listExport, type ExportColumn } from '../../platform/commands';
import { inLargePages } from './ranking';
import { listSales } from './sales-report';

const figures = [
  { name: 'pieces', kind: 'count', en: 'pieces', hi: 'नग' },
  { name: 'taxable', kind: 'money', en: 'before tax', hi: 'कर से पहले' },
  { name: 'amount', kind: 'money', en: 'with tax', hi: 'कर सहित' },
] as const;

const figureColumns = partnerTypes.flatMap((tier) =>
  figures.map(({ name, kind, en, hi }): ExportColumn<SalesRow> => ({
    header: phrase(`${tierSalesNames[tier].en} (${en})`, `${tierSalesNames[tier].hi} (${hi})`),
    kind,
    value: (row) => row[tier][name],
  })),
);

export const salesExport = listExport('sales-report', reportRoutes.sales, inLargePages(listSales), [
  { header: phrase('Name', 'नाम'), kind: 'text', value: (row) => row.name },
  { header: phrase('SKU or territory', 'SKU या क्षेत्र'), kind: 'text', value: (row) => row.detail },
  ...figureColumns,
]);
