import type { Feature } from '../../platform/commands';

export const imports: Feature = {};
