import { returnRoutes } from '@dms/domain/returns';
import { command, type Feature } from '../../platform/commands';
import { recordReturn } from './record-return';

export const returns: Feature = { endpoints: [command(returnRoutes.record, recordReturn)] };
