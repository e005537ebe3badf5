import { networkRoutes } from '@dms/domain/network';
import { query, type Feature } from '../../platform/commands';
import { listCover } from './cover';
import { networkExports } from './exports';
import { listFlow } from './flow';
import { listLapsedBySeller, listLapsedShops } from './lapsed';
import { getPartner, listBuyers } from './partners';
import { countRunningOut, listRunningOut, recountRunningOut } from './running-out';

export const network: Feature = {
  endpoints: [
    query(networkRoutes.partner, getPartner),
    query(networkRoutes.buyers, listBuyers),
    query(networkRoutes.flow, listFlow),
    query(networkRoutes.runningOut, listRunningOut),
    query(networkRoutes.cover, listCover),
    query(networkRoutes.lapsedBySeller, listLapsedBySeller),
    query(networkRoutes.lapsedShops, listLapsedShops),
  ],
  jobs: [recountRunningOut],
  tasks: [countRunningOut],
  listExports: networkExports,
};
