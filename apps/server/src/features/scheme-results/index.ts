import { schemeRoutes } from '@dms/domain/schemes';
import { query, type Feature } from '../../platform/commands';
import { costsAgree, recordCosts } from './costs';
import { readResults } from './read-results';

/** Apart from `schemes`, because it follows the invoices that schemes lead to. */
export const schemeResults: Feature = {
  endpoints: [query(schemeRoutes.results, readResults)],
  reactions: recordCosts,
  checks: [costsAgree],
};
