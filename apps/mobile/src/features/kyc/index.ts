import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Kyc: undefined;
    KycQueue: undefined;
    KycReview: { orgId: string };
  }
}

export const kycFeature = defineFeature({ screens: {} });
