import type { User, userRoutes, UserStatus } from '@dms/domain/accounts';
import { found, type Input } from '@dms/domain/core';
import { sql } from 'kysely';
import type { Command, Reader } from '../../platform/commands';
import { matches, pageBy, unindexed, withRows, wordsOf, type Db } from '../../platform/database';

const statusOfUser = sql<UserStatus>`case
  when users.active then 'active'
  when "erasedAt" is not null then 'erased'
  when "deletionRequestedAt" is not null then 'deletionRequested'
  else 'deactivated' end`;

const allUsers = (db: Db) =>
  db
    .selectFrom('users')
    .innerJoin('orgs', 'orgs.id', 'users.orgId')
    .select(['users.id', 'orgId', 'orgs.name as orgName', 'role', 'users.name', 'login', 'email', 'users.territory'])
    .select(['staff', 'users.active', 'mustChangePassword', 'deletionRequestedAt', statusOfUser.as('status')]);

export const getUser = async ({ db }: Reader, { id }: { id: string }): Promise<User> =>
  found(await allUsers(db).where('users.id', '=', id).executeTakeFirst());

export async function listUsers({ db }: Reader, input: Input<typeof userRoutes.list>) {
  const { orgId, role, status, q } = input;
  let users = db.selectFrom('users').select(['name', 'id']);
  for (const word of wordsOf(q)) {
    const named = db
      .selectFrom('orgs')
      .select('id')
      .where(matches(word, ['name']));
    users = users.where((eb) =>
      eb.or([matches(word, ['name', 'login', 'email']), eb(unindexed('orgId'), 'in', named)]),
    );
  }
  if (orgId) users = users.where('orgId', '=', orgId);
  if (role) users = users.where('role', '=', role);
  if (status) users = users.where(statusOfUser, '=', status);
  return withRows(await pageBy(users, input, ['name', 'id'], 'asc'), allUsers(db), 'users.id');
}

/** Ends a command on an account. Its audit label is the organisation's name, which outlives an erasure. */
export async function userChanged(tx: Command, id: string): Promise<User> {
  const user = await getUser(tx, { id });
  tx.concerns({ id, label: user.orgName, sellerOrgId: user.orgId });
  tx.changed('partners', ['admins']);
  tx.publish({ reauthorize: [`user:${id}`] });
  return user;
}
