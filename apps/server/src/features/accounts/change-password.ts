import { sessionRefusals, sessionRoutes } from '@dms/domain/accounts';
import { preparedCommand } from '../../platform/commands';
import { findMe } from './me';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions } from './sessions';

export const changePassword = preparedCommand(
  sessionRoutes.changePassword,
  async ({ services, caller }, { current, next }) => {
    const user = await services.database.reader
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', caller.userId)
      .executeTakeFirst();
    if (!(await passwordMatches(user?.passwordHash, current))) throw sessionRefusals.wrongPassword().at('current');
    return hashPassword(next);
  },
  async (tx, _input, passwordHash) => {
    const { userId, sessionId } = tx.caller;
    await tx.db.updateRows('users', ['id'], [{ id: userId, passwordHash, mustChangePassword: false }]);
    await endSessions(tx, userId, { except: sessionId });
    return findMe(tx.db, userId);
  },
);
