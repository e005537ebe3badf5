import type { Feature } from '../../platform/commands';

export const documents: Feature = {};
