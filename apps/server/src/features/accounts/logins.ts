import { userRefusals } from '@dms/domain/accounts';
import { found } from '@dms/domain/core';
import type { Command } from '../../platform/commands';
import type { Db, Row } from '../../platform/database';

export type UserRow = Row<'users'>;

export const findUserRow = async (db: Db, id: string): Promise<UserRow> =>
  found(await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());

export async function lockUser(tx: Command, id: string): Promise<UserRow> {
  await tx.db.lock('users', [id]);
  return findUserRow(tx.db, id);
}

/** Taken before a user's own lock, by changes that depend on the other users: unique names, and the last admin. */
export const lockDirectory = (tx: Command): Promise<void> => tx.db.lockName('users');

export const findBySignInName = (db: Db, name: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where((eb) => eb.or([eb('login', '=', name), eb('email', '=', name)]))
    .executeTakeFirst();

/** User IDs and e-mails share one space, since either signs in. */
export async function claimSignInNames(
  { db }: Command,
  userId: string,
  names: { login?: string; email?: string | null },
): Promise<void> {
  for (const field of ['login', 'email'] as const) {
    const name = names[field];
    const holder = name ? await findBySignInName(db, name) : undefined;
    if (holder && holder.id !== userId) throw userRefusals.loginTaken().at(field);
  }
}

/** Refuses to take away the powers of the only user who can issue accounts. */
export async function keepAnAdmin({ db }: Command, leaving: UserRow): Promise<void> {
  if (leaving.role !== 'admin') return;
  const successor = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('staff', '=', false)
    .where('id', '!=', leaving.id)
    .executeTakeFirst();
  if (!successor) throw userRefusals.lastAdmin();
}
