import { beatRoutes, targetRoutes, visitRoutes } from '@dms/domain/field';
import { command, query, type Feature } from '../../platform/commands';
import { listBeats, setBeat } from './beats';
import { fieldExports } from './exports';
import { reportTerritories, setTarget } from './targets';
import { readToday } from './today';
import { endWithoutOrder, listVisits, recordOrderVisit } from './visits';

export { findBeats, replaceBeats } from './beats';

export const field: Feature = {
  endpoints: [
    query(beatRoutes.list, listBeats),
    command(beatRoutes.set, setBeat),
    query(beatRoutes.today, readToday),
    command(visitRoutes.endWithoutOrder, endWithoutOrder),
    query(visitRoutes.list, listVisits),
    query(targetRoutes.report, reportTerritories),
    command(targetRoutes.set, setTarget),
  ],
  reactions: [recordOrderVisit],
  listExports: fieldExports,
};
