import { who } from '@dms/domain/core';
import { mdiBackupRestore } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Recalls: undefined;
    Recall: { id: string };
    Batch: { productId: string; batchNo: string };
  }
}

export const recallsFeature = defineFeature({
  screens: {
    Recalls: {
      path: 'recalls',
      title: ['Recalls', 'बैच वापसी'],
      roles: who.traders,
      menu: { group: 'stock', icon: mdiBackupRestore },
      load: () => import('./RecallsScreen'),
    },
    Recall: {
      path: 'recalls/:id',
      title: ['Recall', 'बैच वापसी'],
      roles: who.traders,
      parent: 'Recalls',
      load: () => import('./RecallScreen'),
    },
    Batch: {
      path: 'trace/:productId',
      title: ['Batch', 'बैच'],
      roles: who.admin,
      parent: 'Recalls',
      load: () => import('./BatchScreen'),
    },
  },
});
