import { dashboardRoute, reportRoutes } from '@dms/domain/reports';
import { query, type Feature } from '../../platform/commands';
import { reportChecks } from './checks';
import { readDashboard } from './dashboard';
import { salesExport } from './exports';
import { recordSales, rollUpSales } from './record-sales';
import { listSales, readTrend } from './sales-report';

export { inLargePages, pageByRank } from './ranking';
export { overdueOnAccount } from './standing';
export { salesParts, summedFigures } from './totals';

export const reports: Feature = {
  endpoints: [
    query(dashboardRoute, readDashboard),
    query(reportRoutes.trend, readTrend),
    query(reportRoutes.sales, listSales),
  ],
  reactions: recordSales,
  checks: reportChecks,
  jobs: [{ name: 'Roll up sales', every: 'hour', run: rollUpSales }],
  listExports: [salesExport],
};
