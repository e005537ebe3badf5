import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Catalog: { buyerOrgId?: string } | undefined;
    Products: undefined;
    Product: { id?: string } | undefined;
    BuyerPrices: { orgId: string };
  }
}

export const catalogFeature = defineFeature({ screens: {} });
