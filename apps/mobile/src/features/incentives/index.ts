import { who } from '@dms/domain/core';
import { mdiStairsUp, mdiTrophyOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Incentives: { status?: string; due?: string } | undefined;
    Incentive: { id: string };
    IncentiveRules: undefined;
  }
}

export const incentivesFeature = defineFeature({
  screens: {
    Incentives: {
      path: 'incentives',
      title: ['Incentives', 'प्रोत्साहन'],
      roles: who.traders,
      menu: { group: 'growth', icon: mdiTrophyOutline },
      load: () => import('./IncentivesScreen'),
    },
    Incentive: {
      path: 'incentives/:id',
      title: ['Incentive', 'प्रोत्साहन'],
      roles: who.traders,
      parent: 'Incentives',
      load: () => import('./IncentiveScreen'),
    },
    IncentiveRules: {
      path: 'incentive-rules',
      title: ['Incentive rules', 'प्रोत्साहन नियम'],
      roles: who.admin,
      menu: { group: 'growth', icon: mdiStairsUp },
      load: () => import('./RulesScreen'),
    },
  },
});
