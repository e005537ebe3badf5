import type { Feature } from '../../platform/commands';

export const returns: Feature = {};
