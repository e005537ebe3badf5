import { dashboardRoute } from '@dms/domain/reports';
import { query, type Feature } from '../../platform/commands';
import { reportChecks } from './checks';
import { readDashboard } from './dashboard';
import { recordSales, rollUpSales } from './record-sales';

export const reports: Feature = {
  endpoints: [query(dashboardRoute, readDashboard)],
  reactions: recordSales,
  checks: reportChecks,
  jobs: [{ name: 'Roll up sales', every: 'hour', run: rollUpSales }],
};
