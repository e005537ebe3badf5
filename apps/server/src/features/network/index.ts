import type { Feature } from '../../platform/commands';

export const network: Feature = {};
