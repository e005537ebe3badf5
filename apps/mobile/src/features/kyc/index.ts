import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Kyc: undefined;
  }
}

export const kycFeature = defineFeature({ screens: {} });
