import * as z from 'zod';
import { done, field, listQuery, noInput, notificationKinds, pageOf, route, who } from '../core';

/** The badge reads "99+" from here on, so counting stops. */
export const MAX_UNREAD_COUNTED = 100;

const notification = z.object({
  id: z.string(),
  kind: z.enum(notificationKinds),
  refId: z.string(),
  title: z.string(),
  text: z.string(),
  read: z.boolean(),
  at: z.string(),
});
export type Notification = z.infer<typeof notification>;

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: 'Your inbox, newest first',
    roles: who.everyone,
    input: listQuery({ unread: field.flag.optional(), kind: z.enum(notificationKinds).optional() }),
    output: pageOf(notification),
    topics: ['notifications'],
  }),
  unread: route({
    method: 'GET',
    path: '/notifications/unread',
    summary: `How many notifications you have not read, up to ${MAX_UNREAD_COUNTED}, and the newest few`,
    roles: who.everyone,
    input: noInput,
    output: z.object({ count: z.int(), newest: z.array(notification) }),
    topics: ['notifications'],
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    roles: who.everyone,
    input: noInput,
    output: done,
  }),
  markAllRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark your notifications as read, all of them or those up to an id',
    roles: who.everyone,
    input: z.object({ upToId: field.id.optional() }),
    output: done,
  }),
};
