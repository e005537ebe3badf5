import { schemeRoutes } from '@dms/domain/schemes';
import { command, query, type Feature } from '../../platform/commands';
import { budgetChecks } from './budgets';
import { getScheme, listSchemes, schemesExport } from './read-schemes';
import { createScheme, updateScheme } from './save-scheme';

export { budgetsLeft, budgetTakenBy, drawOnBudgets, lockBudgets } from './budgets';
export { liveOffers, runningTermsFor, type LiveOffers } from './live-offers';

export const schemes: Feature = {
  listExports: [schemesExport],
  checks: budgetChecks,
  endpoints: [
    query(schemeRoutes.list, listSchemes),
    query(schemeRoutes.get, getScheme),
    command(schemeRoutes.create, createScheme),
    command(schemeRoutes.update, updateScheme),
  ],
};
