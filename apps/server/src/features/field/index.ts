import type { Feature } from '../../platform/commands';

export const field: Feature = {};
