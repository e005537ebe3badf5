import { who } from '@dms/domain/core';
import { mdiHistory } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Audit: { orgId?: string; userId?: string; recordId?: string } | undefined;
  }
}

export const auditFeature = defineFeature({
  screens: {
    Audit: {
      path: 'audit',
      title: ['Audit log', 'ऑडिट लॉग'],
      roles: who.traders,
      when: (me) => !me.staff,
      menu: { group: 'account', icon: mdiHistory },
      load: () => import('./AuditScreen'),
    },
  },
});
