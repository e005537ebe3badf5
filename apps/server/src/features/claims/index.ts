import type { Feature } from '../../platform/commands';

export const claims: Feature = {};
