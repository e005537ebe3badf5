import { phrase } from '@dms/domain/core';
import { notificationRoutes } from '@dms/domain/notifications';
import { action, listExport, query, type Feature } from '../../platform/commands';
import { listNotifications, markAllRead, markRead, readUnread } from './inbox';

export { notify, notifyAdmins, notifyUsers } from './notify';

export const notifications: Feature = {
  endpoints: [
    query(notificationRoutes.list, listNotifications),
    query(notificationRoutes.unread, readUnread),
    action(notificationRoutes.markRead, markRead),
    action(notificationRoutes.markAllRead, markAllRead),
  ],
  listExports: [
    listExport('notifications', notificationRoutes.list, listNotifications, [
      { header: phrase('Time', 'समय'), kind: 'instant', value: ({ at }) => at },
      { header: phrase('Subject', 'विषय'), kind: 'text', value: ({ title }) => title },
      { header: phrase('Notification', 'सूचना'), kind: 'text', value: ({ text }) => text },
    ]),
  ],
};
