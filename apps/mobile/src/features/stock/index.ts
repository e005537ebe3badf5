import { who } from '@dms/domain/core';
import { mdiCalendarAlertOutline, mdiClipboardCheckOutline, mdiWarehouse } from '@mdi/js';
import { defineFeature } from '../../platform';
import { KeepStockOffline } from './offlineStock';

declare global {
  interface Screens {
    Stock: { level?: string; orgId?: string } | undefined;
    StockItem: { productId: string; orgId?: string };
    StockCount: { productId?: string; orgId?: string } | undefined;
    Expiry: { view?: string; orgId?: string } | undefined;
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
    Expiry: {
      path: 'batches',
      title: ['Batches and expiry', 'बैच और एक्सपायरी'],
      roles: who.traders,
      menu: { group: 'stock', icon: mdiCalendarAlertOutline },
      load: () => import('./ExpiryScreen'),
    },
    StockCount: {
      path: 'stock-count',
      title: ['Stock count', 'स्टॉक की गिनती'],
      roles: who.traders,
      when: (me) => !me.staff,
      menu: { group: 'stock', icon: mdiClipboardCheckOutline },
      load: () => import('./CountScreen'),
    },
  },
  Background: KeepStockOffline,
});
