import { importChoices, importRoutes, type ImportChoices } from '@dms/domain/imports';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call, useCommand, useRead } from '../../platform';

/** A large file takes longer than the usual wait for an answer. */
const LONG_WORK_MS = 5 * 60_000;
const POLL_MS = 500;

/** An uploaded file: the user's corrections, the preview that follows them, and applying it. */
export function useImport(id: string) {
  const [choices, setChoices] = useState(() => importChoices.parse({}));
  const preview = useQuery({
    queryKey: ['import', id, choices],
    queryFn: ({ signal }) =>
      call(importRoutes.preview, { id, ...choices }, { signal, refetch: false, timeoutMs: LONG_WORK_MS }),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false, refetchAfterCommands: false },
  });
  const command = useCommand(importRoutes.apply);
  const isBusy = preview.isFetching || command.pending;
  const progress = useRead(
    importRoutes.progress,
    { id },
    { enabled: isBusy, refetchInterval: POLL_MS, persist: false },
  );

  async function apply() {
    const applied = await command.run({ id, ...choices }, { timeoutMs: LONG_WORK_MS });
    if (!applied) void preview.refetch();
    return applied;
  }

  return {
    choices,
    choose: (changes: Partial<ImportChoices>) => setChoices((earlier) => ({ ...earlier, ...changes })),
    preview,
    apply,
    isApplying: command.pending,
    progress: isBusy ? (progress.data ?? { stage: 'checking' as const, done: 0, total: 0 }) : undefined,
  };
}
