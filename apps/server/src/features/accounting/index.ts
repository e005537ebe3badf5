import type { Feature } from '../../platform/commands';

export const accounting: Feature = {};
