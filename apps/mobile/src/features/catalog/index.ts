import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Catalog: { buyerOrgId?: string } | undefined;
  }
}

export const catalogFeature = defineFeature({ screens: {} });
