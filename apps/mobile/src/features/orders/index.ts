import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Orders: { status?: string; direction?: string; kind?: string; buyerOrgId?: string } | undefined;
    Order: { id: string };
  }
}

export const ordersFeature = defineFeature({ screens: {} });
