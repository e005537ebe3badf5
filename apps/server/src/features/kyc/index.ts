import type { Feature } from '../../platform/commands';

export const kyc: Feature = {};
