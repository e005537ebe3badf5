import { schemeRoutes } from '@dms/domain/schemes';
import { command, query, type Feature } from '../../platform/commands';
import { getScheme, listSchemes } from './read-schemes';
import { createScheme, updateScheme } from './save-scheme';

export { budgetsLeft, drawOnBudgets, lockBudgets } from './budgets';
export { liveOffers, type LiveOffers } from './live-offers';

export const schemes: Feature = {
  endpoints: [
    query(schemeRoutes.list, listSchemes),
    query(schemeRoutes.get, getScheme),
    command(schemeRoutes.create, createScheme),
    command(schemeRoutes.update, updateScheme),
  ],
};
