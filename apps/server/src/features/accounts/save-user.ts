import { userRefusals, userRoutes, type User } from '@dms/domain/accounts';
import type { Input, OrgType, Role } from '@dms/domain/core';
import { preparedCommand, type Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { findOrg } from '../access';
import { claimSignInNames, keepAnAdmin, lockDirectory, lockUser } from './logins';
import { hashPassword } from './passwords';
import { userChanged } from './read-users';
import { endSessions } from './sessions';
import { withKnownTerritory } from './territories';

const orgTypeFor = (role: Role): OrgType => (role === 'admin' || role === 'salesRep' ? 'company' : role);

export const createUser = preparedCommand(
  userRoutes.create,
  (_call, { password }) => hashPassword(password),
  async (tx, { password: _, ...details }, passwordHash) => {
    const org = await findOrg(tx.db, details.orgId);
    if (org.type !== orgTypeFor(details.role)) throw userRefusals.wrongRole().at('role');
    const id = newId();
    await lockDirectory(tx);
    await claimSignInNames(tx, id, details);
    const issued = { id, passwordHash, mustChangePassword: true, active: true, createdAt: tx.now };
    await tx.db.insertRows('users', [{ ...(await withKnownTerritory(tx.db, details)), ...issued }]);
    return userChanged(tx, id);
  },
);

export async function updateUser(tx: Command, changes: Input<typeof userRoutes.update>): Promise<User> {
  const { id, active, staff } = changes;
  await lockDirectory(tx);
  const user = await lockUser(tx, id);
  if (user.erasedAt) throw userRefusals.userErased();
  if (active === false || staff) await keepAnAdmin(tx, user);
  await claimSignInNames(tx, id, changes);

  const deletionRequestedAt = active ? null : user.deletionRequestedAt;
  await tx.db.updateRows('users', ['id'], [{ ...(await withKnownTerritory(tx.db, changes)), deletionRequestedAt }]);
  if (active === false) await endSessions(tx, id);
  return userChanged(tx, id);
}
