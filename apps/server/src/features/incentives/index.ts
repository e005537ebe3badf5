import type { Feature } from '../../platform/commands';

export const incentives: Feature = {};
