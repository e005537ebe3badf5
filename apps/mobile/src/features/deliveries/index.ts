import { who } from '@dms/domain/core';
import { mdiScaleBalance, mdiTruckOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

export { NoteShield } from './NoteShield';
export { useGoodsColumns } from './useGoodsColumns';
export { lineKey, lineName, useKeepTyped, usePieceCounts } from './usePieceCounts';

declare global {
  interface Screens {
    Deliveries: { status?: string; direction?: string } | undefined;
    Delivery: { id: string };
    Dispatch: { orderId: string };
    Grn: { id: string };
    Contest: { id: string };
    Disputes: { status?: string } | undefined;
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
    Disputes: {
      path: 'disputes',
      title: ['Shortage disputes', 'कमी के विवाद'],
      roles: who.traders,
      menu: { group: 'trade', icon: mdiScaleBalance, roles: who.sellers },
      load: () => import('./DisputesScreen'),
    },
    Dispute: {
      path: 'disputes/:id',
      title: ['Shortage dispute', 'कमी का विवाद'],
      roles: who.traders,
      parent: 'Disputes',
      load: () => import('./DisputeScreen'),
    },
    Contest: {
      path: 'deliveries/:id/contest',
      title: ['Contest the shortage', 'कमी पर आपत्ति करें'],
      roles: who.sellers,
      parent: 'Deliveries',
      load: () => import('./ContestScreen'),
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
