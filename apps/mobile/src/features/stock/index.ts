import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Stock: { level?: string; orgId?: string } | undefined;
    StockItem: { productId: string; orgId?: string };
    Expiry: undefined;
  }
}

export const stockFeature = defineFeature({ screens: {} });
