import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Claims: undefined;
    Claim: { id: string };
  }
}

export const claimsFeature = defineFeature({ screens: {} });
