import type { Feature } from '../../platform/commands';

export const schemeResults: Feature = {};
