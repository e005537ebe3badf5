import { mdiSitemapOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Network: undefined;
    NetworkPartner: { orgId: string };
    NetworkList: { list: string; orgId: string };
  }
}

const roles = ['admin', 'superStockist'] as const;
const title = ['Network', 'नेटवर्क'] as const;

export const networkFeature = defineFeature({
  screens: {
    Network: {
      path: 'network',
      title,
      roles,
      menu: { group: 'growth', icon: mdiSitemapOutline },
      load: () => import('./NetworkScreen'),
    },
    NetworkPartner: { path: 'network/:orgId', title, roles, parent: 'Network', load: () => import('./NetworkScreen') },
    NetworkList: {
      path: 'network/:orgId/:list',
      title,
      roles,
      parent: 'Network',
      load: () => import('./NetworkListScreen'),
    },
  },
});
