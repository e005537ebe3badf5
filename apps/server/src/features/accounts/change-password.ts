import { sessionRefusals, sessionRoutes } from '@dms/domain/accounts';
import { refuse } from '@dms/domain/core';
import { preparedCommand } from '../../platform/commands';
import { findUserRow, lockUser } from './logins';
import { findMe } from './me';
import { hashPassword, passwordMatches } from './passwords';
import { endSessions } from './sessions';
import { ownPasswordOf, throttled } from './throttle';

export const changePassword = preparedCommand(
  sessionRoutes.changePassword,
  async ({ services, caller }, { current, next }) => {
    const { passwordHash: checkedHash } = await findUserRow(services.database.reader, caller.userId);
    const name = ownPasswordOf(caller.userId);
    if (!(await throttled(services, { name, address: name }, () => passwordMatches(checkedHash, current))))
      throw sessionRefusals.wrongPassword().at('current');
    return { checkedHash, passwordHash: await hashPassword(next) };
  },
  async (tx, _input, { checkedHash, passwordHash }) => {
    const { userId, sessionId } = tx.caller;
    // A reset or a deactivation that landed during the hashing must not be undone.
    const user = await lockUser(tx, userId);
    if (!user.active) throw refuse.notSignedIn();
    if (user.passwordHash !== checkedHash) throw sessionRefusals.wrongPassword().at('current');
    await tx.db.updateRows('users', ['id'], [{ id: userId, passwordHash, mustChangePassword: false }]);
    await endSessions(tx, userId, { except: sessionId });
    tx.changed('partners', ['admins']);
    return findMe(tx.db, userId);
  },
);
