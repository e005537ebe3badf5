import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Orders: { tab?: string; status?: string; buyerOrgId?: string } | undefined;
    Order: { id: string };
  }
}

export const ordersFeature = defineFeature({ screens: {} });
