import { who } from '@dms/domain/core';
import { defineFeature } from '../../platform';
import { Bell } from './Bell';
import { DeviceNotices } from './DeviceNotices';

declare global {
  interface Screens {
    Inbox: undefined;
  }
}

export const notificationsFeature = defineFeature({
  screens: {
    Inbox: {
      path: 'inbox',
      title: ['Notifications', 'सूचनाएँ'],
      roles: who.everyone,
      load: () => import('./InboxScreen'),
    },
  },
  HeaderAction: Bell,
  Background: DeviceNotices,
});
