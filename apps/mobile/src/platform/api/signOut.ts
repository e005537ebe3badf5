import { sessionRoutes } from '@dms/domain/accounts';
import { call } from './call';
import { endSession } from './session';

/** The device forgets the user at once, whether or not the server can be told. */
export function signOut() {
  call(sessionRoutes.signOut, {}, { refetch: false }).catch(() => undefined);
  endSession('signedOut');
}
