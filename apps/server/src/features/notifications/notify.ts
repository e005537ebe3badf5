import type { Command } from '../../platform/commands';
import { prepared } from '../../platform/database';
import { newId } from '../../platform/ids';
import type { Notice } from '../../platform/live/changes';

const readersAt = prepared((db, { orgId }: { orgId: string }) =>
  db
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('active', '=', true)
    .where('role', '!=', 'salesRep'),
);

export function notifyUsers(tx: Command, userIds: string[], ...notices: Notice[]): void {
  for (const notice of notices) {
    const recipients = userIds.map((userId) => ({ id: newId(), userId }));
    tx.append(
      'notifications',
      recipients.map(({ id, userId }) => ({ id, userId, read: false, at: tx.now, ...notice })),
    );
    tx.publish({ notice, recipients });
  }
}

/** Puts notices in the inbox of each of an organisation's users, and on their sockets after the commit. */
export async function notify(tx: Command, orgId: string, ...notices: Notice[]): Promise<void> {
  if (notices.length === 0) return;
  tx.alongside(
    readersAt(tx.db, { orgId }).then((users) =>
      notifyUsers(
        tx,
        users.map(({ id }) => id),
        ...notices,
      ),
    ),
  );
}

export async function notifyAdmins(tx: Command, ...notices: Notice[]): Promise<void> {
  const company = await tx.db.selectFrom('orgs').select('id').where('type', '=', 'company').executeTakeFirstOrThrow();
  await notify(tx, company.id, ...notices);
}
