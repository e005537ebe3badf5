import type { Feature } from '../../platform/commands';

export const sheets: Feature = {};
