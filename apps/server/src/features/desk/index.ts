import type { Feature } from '../../platform/commands';
import { runDesk } from './run-desk';
import { sendOrder } from './send-order';

export const desk: Feature = { endpoints: [sendOrder, runDesk] };
