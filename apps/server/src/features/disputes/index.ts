import type { Feature } from '../../platform/commands';

export const disputes: Feature = {};
