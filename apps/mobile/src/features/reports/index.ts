import { who } from '@dms/domain/core';
import { mdiChartLine, mdiHomeOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Home: undefined;
    Reports: { by?: string; from?: string; to?: string; tier?: string } | undefined;
  }
}

export const reportsFeature = defineFeature({
  screens: {
    Home: {
      path: 'home',
      title: ['Home', 'होम'],
      roles: who.everyone,
      menu: { group: 'trade', icon: mdiHomeOutline },
      load: () => import('./home/HomeScreen'),
    },
    Reports: {
      path: 'reports',
      title: ['Reports', 'रिपोर्ट'],
      roles: [...who.admin, ...who.rep],
      menu: { group: 'growth', icon: mdiChartLine },
      load: () => import('./sales/ReportsScreen'),
    },
  },
});
