import type { Feature } from '../../platform/commands';

export const recalls: Feature = {};
