import { who } from '@dms/domain/core';
import { mdiBullseyeArrow, mdiCalendarWeekOutline, mdiMapMarkerPath, mdiTrayArrowUp } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Today: undefined;
    Visit: { id: string };
    Drafts: undefined;
    Beats: { weekday?: string; territory?: string } | undefined;
    FieldReport: { period?: string } | undefined;
    Visits: { territory?: string; period?: string; outcome?: string } | undefined;
  }
}

const planners = [...who.admin, ...who.rep];

export const fieldFeature = defineFeature({
  screens: {
    Today: {
      path: 'today',
      title: ['Today', 'आज'],
      roles: who.rep,
      menu: { group: 'trade', icon: mdiMapMarkerPath },
      load: () => import('./TodayScreen'),
    },
    Visit: {
      path: 'today/:id',
      title: ['Visit', 'विज़िट'],
      roles: who.rep,
      parent: 'Today',
      load: () => import('./VisitScreen'),
    },
    Drafts: {
      path: 'drafts',
      title: ['Drafts', 'ड्राफ़्ट'],
      roles: who.rep,
      menu: { group: 'trade', icon: mdiTrayArrowUp },
      load: () => import('./DraftsScreen'),
    },
    Beats: {
      path: 'beats',
      title: ['Beats', 'बीट'],
      roles: planners,
      menu: { group: 'growth', icon: mdiCalendarWeekOutline },
      load: () => import('./BeatsScreen'),
    },
    FieldReport: {
      path: 'field-report',
      title: ['Visits and targets', 'विज़िट और लक्ष्य'],
      roles: planners,
      menu: { group: 'growth', icon: mdiBullseyeArrow },
      load: () => import('./FieldReportScreen'),
    },
    Visits: {
      path: 'visits',
      title: ['Visits', 'विज़िट'],
      roles: planners,
      parent: 'FieldReport',
      load: () => import('./VisitsScreen'),
    },
  },
});
