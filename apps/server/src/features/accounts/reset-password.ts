import { userRefusals, userRoutes } from '@dms/domain/accounts';
import { preparedCommand, system, type Services } from '../../platform/commands';
import { findBySignInName, lockUser } from './logins';
import { hashPassword, makeUpPassword } from './passwords';
import { userChanged } from './read-users';
import { endSessions } from './sessions';
import { forgetAttempts } from './throttle';

export const issueNewPassword = preparedCommand(
  userRoutes.resetPassword,
  async () => {
    const password = makeUpPassword();
    return { password, passwordHash: await hashPassword(password) };
  },
  async (tx, { id }, { password, passwordHash }) => {
    // It would end the caller's session before the new password could be read.
    if (id === tx.caller.userId) throw userRefusals.ownPassword();
    const user = await lockUser(tx, id);
    if (user.erasedAt) throw userRefusals.userErased();
    await tx.db.updateRows('users', ['id'], [{ id, passwordHash, mustChangePassword: true }]);
    await endSessions(tx, id);
    await forgetAttempts(tx.db, user);
    return { ...(await userChanged(tx, id)), password };
  },
);

/** For the operator's command line. Gives the new password, which must be changed at first use. */
export async function resetPassword(services: Services, login: string): Promise<string> {
  const user = await findBySignInName(services.database.reader, login.trim().toLowerCase());
  if (!user?.active) throw userRefusals.noActiveUser();
  const { password } = await issueNewPassword.run({ services, caller: system, language: 'en' }, { id: user.id });
  // Only the repeat of an idempotency key lacks it.
  return password!;
}
