import { who } from '@dms/domain/core';
import { mdiClipboardListOutline } from '@mdi/js';
import { defineFeature } from '../../platform';
import { OrdersAhead } from './ordersCopy';

export { OrderView } from './OrderScreen';
export { useOrderColumns } from './useOrderColumns';

declare global {
  interface Screens {
    Orders: { status?: string; direction?: string; buyerOrgId?: string } | undefined;
    Order: { id: string };
    LowerOrder: { id: string };
  }
}

export const ordersFeature = defineFeature({
  Background: OrdersAhead,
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
    LowerOrder: {
      path: 'orders/:id/lower',
      title: ['Lower quantities', 'मात्रा घटाएँ'],
      roles: who.sellers,
      parent: 'Orders',
      load: () => import('./LowerOrderScreen'),
    },
  },
});
