import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Cart: { buyerOrgId?: string } | undefined;
  }
}

export const cartFeature = defineFeature({ screens: {} });
