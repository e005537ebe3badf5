import { who } from '@dms/domain/core';
import { mdiTrayArrowUp } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Import: { kind?: string } | undefined;
  }
}

export { FirstRunChecklist } from './FirstRunChecklist';

export const sheetsFeature = defineFeature({
  screens: {
    Import: {
      path: 'import',
      title: ['Import', 'इम्पोर्ट'],
      roles: who.everyone,
      menu: { group: 'company', icon: mdiTrayArrowUp },
      load: () => import('./ImportScreen'),
    },
  },
});
