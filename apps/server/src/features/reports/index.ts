import type { Feature } from '../../platform/commands';

export const reports: Feature = {};
