import { Piscina } from 'piscina';
import { tasks } from './features';
import { carryOut, type TaskOrder } from './platform/jobs/background';
import type { Settings } from './platform/settings';
import { openServices } from './services';

const services = await openServices(Piscina.workerData as Settings);

export default (order: TaskOrder) => carryOut(services, tasks, order);
