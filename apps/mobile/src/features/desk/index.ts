import { who } from '@dms/domain/core';
import { mdiPrinterPosOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Desk: { status?: string } | undefined;
    DeskRun: undefined;
  }
}

export const deskFeature = defineFeature({
  screens: {
    Desk: {
      path: 'desk',
      title: ['Billing desk', 'बिलिंग डेस्क'],
      roles: who.sellers,
      menu: { group: 'trade', icon: mdiPrinterPosOutline },
      load: () => import('./DeskScreen'),
    },
    DeskRun: {
      path: 'desk/last-run',
      title: ['Last run', 'पिछला दौर'],
      roles: who.sellers,
      parent: 'Desk',
      load: () => import('./DeskRunScreen'),
    },
  },
});
