import type { Feature } from '../../platform/commands';

export const uploads: Feature = {};
