import { who } from '@dms/domain/core';
import { mdiSaleOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Schemes: undefined;
    Scheme: { id: string };
  }
}

export const schemesFeature = defineFeature({
  screens: {
    Schemes: {
      path: 'schemes',
      title: ['Schemes', 'स्कीम'],
      roles: who.everyone,
      menu: { group: 'growth', icon: mdiSaleOutline },
      load: () => import('./SchemesScreen'),
    },
    Scheme: {
      path: 'schemes/:id',
      title: ['Scheme', 'स्कीम'],
      roles: who.everyone,
      parent: 'Schemes',
      load: () => import('./SchemeScreen'),
    },
  },
});
