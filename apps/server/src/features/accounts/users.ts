import { userRefusals, userRoutes } from '@dms/domain/accounts';
import type { OrgType, Role } from '@dms/domain/core';
import { preparedCommand, type Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { findOrg } from '../access';
import { hashPassword } from './passwords';

const orgTypeFor = (role: Role): OrgType => (role === 'admin' || role === 'salesRep' ? 'company' : role);

/** User IDs and e-mails share one space, since either signs in. */
async function claimSignInNames(tx: Command, names: { login: string; email: string | null }): Promise<void> {
  await tx.db.lockName('logins');
  for (const [field, name] of Object.entries(names)) {
    if (!name) continue;
    const holder = await tx.db
      .selectFrom('users')
      .select('id')
      .where((eb) => eb.or([eb('login', '=', name), eb('email', '=', name)]))
      .executeTakeFirst();
    if (holder) throw userRefusals.loginTaken().at(field);
  }
}

export const createUser = preparedCommand(
  userRoutes.create,
  (_call, { password }) => hashPassword(password),
  async (tx, { password: _, email = null, territory = null, ...details }, passwordHash) => {
    const org = await findOrg(tx.db, details.orgId);
    if (org.type !== orgTypeFor(details.role)) throw userRefusals.wrongRole().at('role');
    await claimSignInNames(tx, { login: details.login, email });

    const user = { ...details, id: newId(), email, territory, active: true };
    await tx.db.insertRows('users', [{ ...user, passwordHash, mustChangePassword: true, createdAt: tx.now }]);
    tx.concerns({ id: user.id, label: org.name, sellerOrgId: org.id });
    tx.changed('partners', ['admins', `org:${org.id}`]);
    return user;
  },
);
