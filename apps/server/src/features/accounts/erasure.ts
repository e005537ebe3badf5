import { userRefusals, userRoutes } from '@dms/domain/accounts';
import { phrase } from '@dms/domain/core';
import { sql, type SqlBool } from 'kysely';
import { preparedCommand, type Command, type Services } from '../../platform/commands';
import { notifyAdmins } from '../notifications';
import { findUserRow, keepAnAdmin, lockDirectory, lockUser, type UserRow } from './logins';
import { userChanged } from './read-users';
import { endSessions } from './sessions';
import { forgetAttempts } from './throttle';

export async function requestDeletion(tx: Command) {
  const id = tx.caller.userId;
  await lockDirectory(tx);
  await keepAnAdmin(tx, await lockUser(tx, id));
  await tx.db.updateRows('users', ['id'], [{ id, active: false, deletionRequestedAt: tx.now }]);
  await endSessions(tx, id);
  const { orgName } = await userChanged(tx, id);
  // The notice outlives the erasure, so it does not name the person.
  await notifyAdmins(tx, {
    kind: 'user',
    refId: id,
    title: phrase('Deletion request', 'डेटा मिटाने का अनुरोध'),
    body: phrase(`A user at ${orgName} asks to be erased`, `${orgName} के एक यूज़र ने अपना डेटा मिटाने को कहा है`),
  });
  return {};
}

const anonymous = (id: string) => ({ name: 'Erased user', login: `erased ${id}`, email: null });

/** Answers name a person in their own record, or as the one who acted: `byName`, `proposedByName`, `repName`. */
function withoutPerson(answer: unknown, { id, name }: UserRow): unknown {
  return JSON.parse(JSON.stringify(answer), (key, value: unknown) => {
    if (value === name && /(by|user|rep)Name$/i.test(key)) return anonymous(id).name;
    const isOwnRecord = typeof value === 'object' && value !== null && 'id' in value && value.id === id;
    return isOwnRecord ? { ...value, ...anonymous(id) } : value;
  });
}

/** No index leads to these, so they are looked for in the background, before the transaction. */
export const findTraces = {
  name: 'find traces of a user',
  async run({ database: { reader } }: Services, id: string) {
    const user = await findUserRow(reader, id);
    const holds = (text: string) =>
      sql<SqlBool>`replace(cast(answer as text), ${JSON.stringify(text)}, '') != cast(answer as text)`;
    const keys = await reader
      .selectFrom('idempotencyKeys')
      .select(['userId', 'key', 'answer'])
      .where('userId', '!=', id)
      .where((eb) => eb.or([holds(id), holds(user.name)]))
      .execute();
    const entries = await reader
      .selectFrom('auditEntries')
      .select(['at', 'id'])
      .where('sellerOrgId', '=', user.orgId)
      .where('recordId', '=', id)
      .execute();
    return {
      answers: keys.map((key) => ({ ...key, answer: withoutPerson(key.answer, user) })),
      entries: entries.map((entry) => ({ ...entry, input: {} })),
    };
  },
};

export const eraseUser = preparedCommand(
  userRoutes.erase,
  ({ services }, { id }) => services.inBackground(findTraces, id),
  async (tx, { id }, { answers, entries }) => {
    const user = await lockUser(tx, id);
    if (user.erasedAt) throw userRefusals.userErased();
    if (user.active) throw userRefusals.stillActive();
    await tx.db.updateRows('users', ['id'], [{ id, ...anonymous(id), passwordHash: '', erasedAt: tx.now }]);
    await tx.db.updateRows('idempotencyKeys', ['userId', 'key'], answers);
    await tx.db.updateRows('auditEntries', ['at', 'id'], entries);
    await tx.db.deleteFrom('idempotencyKeys').where('userId', '=', id).execute();
    await tx.db.deleteFrom('notifications').where('userId', '=', id).execute();
    await forgetAttempts(tx.db, user);
    return userChanged(tx, id);
  },
);
