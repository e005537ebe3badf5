import type { Me } from '@dms/domain/accounts';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { wipeDrafts } from '../storage/drafts';
import { deviceShelf, tokenVault } from '../storage/shelves';
import { wipeCache } from './cache';

interface Session {
  token: string;
  user: Me;
}

function restore(): Session | null {
  const token = tokenVault.read();
  const user = deviceShelf.getItem('user');
  return token && user ? { token, user: JSON.parse(user) as Me } : null;
}

type Ending = 'signedOut' | 'expired' | 'revoked';

export const useSession = create<{ session: Session | null; ended?: Ending }>(() => ({
  session: restore(),
}));

export const currentToken = () => useSession.getState().session?.token;

export function startSession(session: Session) {
  if (deviceShelf.getItem('draftsOwner') !== session.user.id) wipeDrafts();
  deviceShelf.setItem('draftsOwner', session.user.id);
  deviceShelf.setItem('user', JSON.stringify(session.user));
  tokenVault.write(session.token);
  useSession.setState({ session, ended: undefined });
}

export function updateUser(user: Me) {
  const { session } = useSession.getState();
  if (session?.user.id !== user.id) return;
  deviceShelf.setItem('user', JSON.stringify(user));
  useSession.setState({ session: { ...session, user } });
}

/** Drafts outlive an expired session, until someone else signs in. */
export function endSession(ended: Ending) {
  tokenVault.write(null);
  deviceShelf.removeItem('user');
  useSession.setState({ session: null, ended });
  wipeCache();
  if (ended !== 'expired') wipeDrafts();
}

/** A late refusal of an earlier session must not end the present one. */
export function endRefusedSession(token: string, code: string) {
  if (token === currentToken()) endSession(code === 'sessionRevoked' ? 'revoked' : 'expired');
}

export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}
