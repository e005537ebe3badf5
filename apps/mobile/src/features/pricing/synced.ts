import type { Topic } from '@dms/domain/core';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { cacheShelf, KEPT_FOR_MS, queryClient, type ReadState } from '../../platform';

interface Source<Value> {
  /** Includes the user's id. */
  name: string;
  topics?: readonly Topic[];
  /** Brings what is held up to date. Giving `held` itself back says that nothing changed. */
  sync(held: Value | undefined, signal: AbortSignal): Promise<Value>;
}

const apart = { gcTime: KEPT_FOR_MS, structuralSharing: false } as const;

/**
 * A large copy that is brought up to date by its changes. It is stored apart from the query cache, which is written
 * whole at every change and read whole before the first screen.
 */
export function syncedCopy<Value>({ name, topics, sync }: Source<Value>) {
  const meta = { persist: false, refetchAfterCommands: false };
  const stored = queryOptions({
    ...apart,
    meta,
    queryKey: ['stored', name],
    networkMode: 'always',
    staleTime: 'static',
    async queryFn() {
      const [json, at] = await Promise.all([cacheShelf.getItem(name), cacheShelf.getItem(`${name}/at`)]);
      return json ? { value: JSON.parse(json) as Value, at: Number(at) } : null;
    },
  });
  const live = queryOptions({
    ...apart,
    meta: { ...meta, topics },
    queryKey: ['synced', name],
    async queryFn({ queryKey, signal }): Promise<Value> {
      const held = queryClient.getQueryData<Value>(queryKey) ?? (await queryClient.fetchQuery(stored))?.value;
      const value = await sync(held, signal);
      // Signing out aborts it, and must not be followed by a write.
      if (!signal.aborted) {
        if (value !== held) await cacheShelf.setItem(name, JSON.stringify(value));
        await cacheShelf.setItem(`${name}/at`, String(Date.now()));
      }
      return value;
    },
  });
  return { stored, live };
}

/** Shows what the device holds at once. With `follow`, it also keeps it up to date while its screen is in view. */
export function useCopy<Value>(
  { stored, live }: ReturnType<typeof syncedCopy<Value>>,
  { enabled = true, follow = true } = {},
): ReadState<Value> {
  const isInView = useIsFocused();
  const kept = useQuery({ ...stored, enabled }).data;
  const { data, error, fetchStatus, dataUpdatedAt, refetch } = useQuery({
    ...live,
    enabled: enabled && follow && isInView,
  });
  return { data: data ?? kept?.value, dataUpdatedAt: dataUpdatedAt || (kept?.at ?? 0), error, fetchStatus, refetch };
}
