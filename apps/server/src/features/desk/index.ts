import type { Feature } from '../../platform/commands';

export const desk: Feature = {};
