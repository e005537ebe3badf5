import { notificationRoutes } from '@dms/domain/notifications';
import { action, query, type Feature } from '../../platform/commands';
import { listNotifications, markAllRead, markRead, readUnread } from './inbox';

export { notify, notifyAdmins, notifyUsers } from './notify';

export const notifications: Feature = {
  endpoints: [
    query(notificationRoutes.list, listNotifications),
    query(notificationRoutes.unread, readUnread),
    action(notificationRoutes.markRead, markRead),
    action(notificationRoutes.markAllRead, markAllRead),
  ],
};
