import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Stock: { level?: string } | undefined;
    StockItem: { productId: string };
  }
}

export const stockFeature = defineFeature({ screens: {} });
