import { who } from '@dms/domain/core';
import { mdiWarehouse } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Stock: { level?: string; orgId?: string } | undefined;
    StockItem: { productId: string; orgId?: string };
    Expiry: undefined;
  }
}

export const stockFeature = defineFeature({
  screens: {
    Stock: {
      path: 'stock',
      title: ['Stock', 'स्टॉक'],
      roles: who.traders,
      menu: { group: 'stock', icon: mdiWarehouse },
      load: () => import('./StockScreen'),
    },
    StockItem: {
      path: 'stock/:productId',
      title: ['Stock ledger', 'स्टॉक खाता'],
      roles: who.traders,
      parent: 'Stock',
      load: () => import('./StockItemScreen'),
    },
  },
});
