import { who } from '@dms/domain/core';
import { mdiClipboardListOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Orders: { status?: string; direction?: string; kind?: string; buyerOrgId?: string } | undefined;
    Order: { id: string };
  }
}

export const ordersFeature = defineFeature({
  screens: {
    Orders: {
      path: 'orders',
      title: ['Orders', 'ऑर्डर'],
      roles: who.everyone,
      menu: { group: 'trade', icon: mdiClipboardListOutline },
      load: () => import('./OrdersScreen'),
    },
    Order: {
      path: 'orders/:id',
      title: ['Order', 'ऑर्डर'],
      roles: who.everyone,
      parent: 'Orders',
      load: () => import('./OrderScreen'),
    },
  },
});
