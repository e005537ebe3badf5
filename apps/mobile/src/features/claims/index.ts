import { who } from '@dms/domain/core';
import { mdiCashRefund } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Claims: { status?: string } | undefined;
    Claim: { id: string };
  }
}

export const claimsFeature = defineFeature({
  screens: {
    Claims: {
      path: 'claims',
      title: ['Scheme claims', 'स्कीम क्लेम'],
      roles: who.sellers,
      menu: { group: 'money', icon: mdiCashRefund },
      load: () => import('./ClaimsScreen'),
    },
    Claim: {
      path: 'claims/:id',
      title: ['Claim', 'क्लेम'],
      roles: who.sellers,
      parent: 'Claims',
      load: () => import('./ClaimScreen'),
    },
  },
});
