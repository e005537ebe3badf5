import { phrase } from '@dms/domain/core';
import { beatRoutes, targetRoutes, visitOutcomeNames, visitRoutes, weekdaysInWords } from '@dms/domain/field';
import { listExport } from '../../platform/commands';
import { listBeats } from './beats';
import { reportTerritories } from './targets';
import { listVisits } from './visits';

const shop = phrase('Shop', 'दुकान');
const territory = {
  header: phrase('Territory', 'क्षेत्र'),
  kind: 'text',
  value: (row: { territory: string | null }) => row.territory,
} as const;

export const fieldExports = [
  listExport('beats', beatRoutes.list, listBeats, [
    { header: shop, kind: 'text', value: (row) => row.name },
    territory,
    {
      header: phrase('Days', 'दिन'),
      kind: 'text',
      value: ({ weekdays }) => weekdaysInWords(weekdays),
    },
  ]),
  listExport('visits', visitRoutes.list, listVisits, [
    { header: phrase('Date', 'तारीख़'), kind: 'date', value: (row) => row.date },
    { header: shop, kind: 'text', value: (row) => row.shopName },
    territory,
    { header: phrase('Rep', 'प्रतिनिधि'), kind: 'text', value: (row) => row.repName },
    { header: phrase('Outcome', 'नतीजा'), kind: 'text', value: (row) => visitOutcomeNames[row.outcome] },
    { header: phrase('Note', 'टिप्पणी'), kind: 'text', value: (row) => row.note },
  ]),
  listExport('field-report', targetRoutes.report, reportTerritories, [
    territory,
    { header: phrase('Month', 'महीना'), kind: 'text', value: (row) => row.period },
    { header: phrase('Shops', 'दुकानें'), kind: 'count', value: (row) => row.shops },
    { header: phrase('Visits', 'विज़िट'), kind: 'count', value: (row) => row.visits },
    { header: phrase('Productive visits', 'ऑर्डर वाली विज़िट'), kind: 'count', value: (row) => row.productiveVisits },
    { header: phrase('Sales', 'बिक्री'), kind: 'money', value: (row) => row.sales },
    { header: phrase('Target', 'लक्ष्य'), kind: 'money', value: (row) => row.target },
  ]),
];
