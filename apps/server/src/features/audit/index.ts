import type { Feature } from '../../platform/commands';

export const audit: Feature = {};
