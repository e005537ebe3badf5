import { sessionRefusals, type sessionRoutes } from '@dms/domain/accounts';
import type { Input } from '@dms/domain/core';
import { audit, transact, type Call } from '../../platform/commands';
import { findMe } from './me';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';

export async function signIn({ services, caller }: Call, { login, password }: Input<typeof sessionRoutes.signIn>) {
  const user = await services.database.reader
    .selectFrom('users')
    .select(['id', 'orgId', 'name', 'passwordHash'])
    .where((eb) => eb.or([eb('login', '=', login), eb('email', '=', login)]))
    .where('active', '=', true)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) throw sessionRefusals.accountNotFound();

  return transact(services, { ...caller, userId: user.id, orgId: user.orgId }, async (tx) => {
    audit(tx, 'POST /sessions', {});
    return { token: await openSession(tx, user.id), user: await findMe(tx.db, user.id) };
  });
}
