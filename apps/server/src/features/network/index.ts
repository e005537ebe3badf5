import { networkRoutes } from '@dms/domain/network';
import { query, type Feature } from '../../platform/commands';
import { listCover, listRunningOut } from './cover';
import { networkExports } from './exports';
import { listFlow } from './flow';
import { listLapsedBySeller, listLapsedShops } from './lapsed';
import { getPartner, listBuyers } from './partners';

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
  listExports: networkExports,
};
