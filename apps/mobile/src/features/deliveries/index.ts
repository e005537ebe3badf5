import { who } from '@dms/domain/core';
import { mdiTruckOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

export { NoteShield } from './NoteShield';

declare global {
  interface Screens {
    Deliveries: { status?: string; direction?: string } | undefined;
    Delivery: { id: string };
    Dispatch: { orderId: string };
    Grn: { id: string };
    Disputes: undefined;
    Dispute: { id: string };
  }
}

export const deliveriesFeature = defineFeature({
  screens: {
    Deliveries: {
      path: 'deliveries',
      title: ['Deliveries', 'डिलीवरी'],
      roles: who.traders,
      menu: { group: 'trade', icon: mdiTruckOutline },
      load: () => import('./DeliveriesScreen'),
    },
    Delivery: {
      path: 'deliveries/:id',
      title: ['Delivery note', 'डिलीवरी नोट'],
      roles: who.everyone,
      parent: 'Deliveries',
      load: () => import('./DeliveryScreen'),
    },
    Dispatch: {
      path: 'orders/:orderId/dispatch',
      title: ['Create delivery note', 'डिलीवरी नोट बनाएँ'],
      roles: who.sellers,
      parent: 'Orders',
      load: () => import('./DispatchScreen'),
    },
    Grn: {
      path: 'deliveries/:id/grn',
      title: ['Receive goods', 'माल प्राप्त करें'],
      roles: who.traders,
      parent: 'Deliveries',
      load: () => import('./GrnScreen'),
    },
  },
});
