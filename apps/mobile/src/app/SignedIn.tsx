import { sessionRoutes, type Me } from '@dms/domain/accounts';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { CompanySetupScreen, FirstPasswordScreen } from '../features/accounts';
import { queryClient, updateUser, useLanguage, useOnline, useRead, useSession } from '../platform';
import { persistenceFor } from '../platform/api/cache';
import { followChanges } from '../platform/api/live';
import { MeContext } from '../platform/api/session';
import { Shell } from './Shell';

function useFreshUser(token: string, user: Me) {
  const language = useLanguage();
  const listening = useOnline() && !user.mustChangePassword;
  const { data } = useRead(sessionRoutes.me, {}, { persist: false });
  useEffect(() => data && updateUser(data), [data]);
  useEffect(() => (listening ? followChanges(token, language) : undefined), [listening, token, language]);
}

function Gates({ token, user }: { token: string; user: Me }) {
  useFreshUser(token, user);
  if (user.mustChangePassword) return <FirstPasswordScreen />;
  if (user.role === 'admin' && user.org.stateCode === null) return <CompanySetupScreen />;
  return <Shell />;
}

export default function SignedIn() {
  const session = useSession((state) => state.session);
  const [persistOptions] = useState(() => persistenceFor(session?.user.id ?? ''));
  if (!session) return null;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <MeContext value={session.user}>
        <Gates {...session} />
      </MeContext>
    </PersistQueryClientProvider>
  );
}
