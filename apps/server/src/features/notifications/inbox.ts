import { found, type Input, type Language } from '@dms/domain/core';
import { MAX_UNREAD_COUNTED, type notificationRoutes } from '@dms/domain/notifications';
import { sql, type SqlBool } from 'kysely';
import { transact, type Call, type Command, type Reader } from '../../platform/commands';
import { matches, pageBy } from '../../platform/database';

const NEWEST_SHOWN = 5;

/** Spelt as in the partial index, which is otherwise not used. */
const isUnread = sql<SqlBool>`read = false`;

const inLanguage = (column: string, language: Language) => sql<string>`${sql.ref(column)} ->> ${sql.lit(language)}`;

export async function listNotifications(reader: Reader, input: Input<typeof notificationRoutes.list>) {
  const { db, caller, language } = reader;
  let own = db
    .selectFrom('notifications')
    .select(['id', 'kind', 'refId', 'read', 'at'])
    .select([inLanguage('title', language).as('heading'), inLanguage('body', language).as('text')])
    .where('userId', '=', caller.userId);
  if (input.unread) own = own.where(isUnread);
  if (input.kind) own = own.where('kind', '=', input.kind);
  const inbox = db
    .selectFrom(own.as('inbox'))
    .selectAll()
    .where(matches(input.q, ['heading', 'text']));
  const page = await pageBy(inbox, input, ['id']);
  return { ...page, items: page.items.map(({ heading, ...item }) => ({ ...item, title: heading })) };
}

export async function readUnread(reader: Reader) {
  const { items } = await listNotifications(reader, { unread: true, limit: MAX_UNREAD_COUNTED });
  return { count: items.length, newest: items.slice(0, NEWEST_SHOWN) };
}

const markingRead = ({ db, caller }: Command) =>
  db.updateTable('notifications').set({ read: true }).where('userId', '=', caller.userId);

/** Reading is not a change to the business, so it leaves no audit entry. */
const inInbox = ({ services, caller }: Call, work: (tx: Command) => Promise<unknown>) =>
  transact(services, caller, async (tx) => {
    await work(tx);
    tx.changed('notifications', [`user:${caller.userId}`]);
    return {};
  });

export const markRead = (call: Call, { id }: { id: string }) =>
  inInbox(call, async (tx) => found(await markingRead(tx).where('id', '=', id).returning('id').executeTakeFirst()));

export const markAllRead = (call: Call, { upToId }: Input<typeof notificationRoutes.markAllRead>) =>
  inInbox(call, (tx) => {
    const unread = markingRead(tx).where(isUnread);
    return (upToId ? unread.where('id', '<=', upToId) : unread).execute();
  });
