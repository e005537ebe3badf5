import type { Feature } from '../../platform/commands';

export const suggestions: Feature = {};
