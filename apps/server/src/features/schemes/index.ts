import { schemeRoutes } from '@dms/domain/schemes';
import { command, type Feature } from '../../platform/commands';
import { createScheme } from './save-scheme';

export { budgetsLeft, drawOnBudgets, lockBudgets } from './budgets';
export { liveOffers, type LiveOffers } from './live-offers';

export const schemes: Feature = { endpoints: [command(schemeRoutes.create, createScheme)] };
