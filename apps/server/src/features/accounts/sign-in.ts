import { sessionRefusals, type sessionRoutes } from '@dms/domain/accounts';
import type { Input } from '@dms/domain/core';
import { audit, transact, type Call } from '../../platform/commands';
import { findBySignInName, lockUser } from './logins';
import { findMe } from './me';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';
import { throttled } from './throttle';

export async function signIn(
  { services, caller, address = '', userAgent }: Call,
  { login, password }: Input<typeof sessionRoutes.signIn>,
) {
  const holder = await findBySignInName(services.database.reader, login);
  const user = holder?.active ? holder : undefined;
  const isRight = await throttled(services, { name: login, address }, () =>
    passwordMatches(user?.passwordHash, password),
  );
  if (!isRight || !user) throw sessionRefusals.accountNotFound();

  return transact(services, { ...caller, userId: user.id, orgId: user.orgId }, async (tx) => {
    // A reset or a deactivation may have landed while the password was being checked.
    const { active, passwordHash } = await lockUser(tx, user.id);
    if (!active || passwordHash !== user.passwordHash) throw sessionRefusals.accountNotFound();
    audit(tx, 'POST /sessions', {});
    return { token: await openSession(tx, user.id, userAgent), user: await findMe(tx.db, user.id) };
  });
}
