import { DAY_MS, type Topic } from '@dms/domain/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import app from '../../../app.json';
import { cacheShelf } from '../storage/shelves';
import { ApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly Topic[]; persist?: boolean; refetchAfterCommands?: boolean };
  }
}

export const KEPT_FOR_MS = 14 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      retry: (failures, error) => failures < 1 && error instanceof ApiError && error.code === 'unreachable',
    },
    hydrate: { queries: { gcTime: KEPT_FOR_MS } },
  },
});

export const refetchAll = () => queryClient.invalidateQueries();

export const refetchTopics = (changed: ReadonlySet<Topic>) =>
  queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.topics?.some((topic) => changed.has(topic)) ?? false,
  });

export const refetchAfterCommand = () =>
  queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.refetchAfterCommands !== false });

let wipes = 0;

export function wipeCache() {
  wipes++;
  queryClient.clear();
  void cacheShelf.clear();
}

export function persistenceFor(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  const wipesAtStart = wipes;
  const storage = {
    ...cacheShelf,
    // Writes are throttled, and a late one must not bring back what a sign-out wiped.
    setItem: (key: string, value: string) => (wipes === wipesAtStart ? cacheShelf.setItem(key, value) : undefined),
  };
  return {
    persister: createAsyncStoragePersister({ storage }),
    buster: `${app.expo.version}/${userId}`,
    maxAge: KEPT_FOR_MS,
    dehydrateOptions: {
      // A read that failed to refresh still holds its last answer, which is what an offline user needs.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined &&
        meta?.persist !== false &&
        !(state.error instanceof ApiError && state.error.refused),
    },
  };
}
