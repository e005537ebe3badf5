import type { NotificationKind, Phrase } from '@dms/domain/core';
import { bool, instant, json, oneOf, table, text } from '../../platform/database/table';

export const notificationTables = {
  notifications: table(
    {
      userId: text,
      id: text,
      kind: oneOf<NotificationKind>(),
      refId: text,
      title: json<Phrase>(),
      body: json<Phrase>(),
      read: bool,
      at: instant,
    },
    { key: ['userId', 'id'], indexes: [{ on: ['userId', 'read', 'id'], where: 'read = false' }] },
  ),
};
