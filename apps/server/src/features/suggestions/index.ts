import { suggestionRoute } from '@dms/domain/suggestions';
import { query, type Feature } from '../../platform/commands';
import { suggestOrder } from './suggest-order';

export { suggestForShops } from './suggest-order';

export const suggestions: Feature = { endpoints: [query(suggestionRoute, suggestOrder)] };
