import type { Feature } from '../../platform/commands';

export const housekeeping: Feature = {};
