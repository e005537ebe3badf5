import type { Output, Request, Route } from '@dms/domain/core';
import { useState } from 'react';
import type { PickedFile } from '../files/types';
import { toast } from '../toast';
import { call, upload, type CallOptions } from './call';
import { messageOf } from './errors';

export interface CommandOptions<Result> {
  /** The toast that confirms it. */
  success?: string | ((result: Result) => string);
  onDone?: (result: Result) => void;
}

export function announce<Result>(result: Result, { success, onDone }: CommandOptions<Result>) {
  if (success) toast.success(typeof success === 'string' ? success : success(result));
  onDone?.(result);
}

export function useCommand<R extends Route>(route: R, options: CommandOptions<Output<R>> = {}) {
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<unknown>();

  /** Throws on failure, for callers that show it themselves. */
  async function send(request: Request<R>, { file, ...how }: CallOptions & { file?: PickedFile } = {}) {
    setRunning((count) => count + 1);
    setError(undefined);
    try {
      const result = await (file ? upload(route, request, file, how) : call(route, request, how));
      announce(result, options);
      return result;
    } catch (failure) {
      setError(failure);
      throw failure;
    } finally {
      setRunning((count) => count - 1);
    }
  }

  /** Shows a failure as a toast and gives `undefined`. */
  const run = (...what: Parameters<typeof send>) =>
    send(...what).catch((failure) => void toast.error(messageOf(failure)));

  return { run, send, pending: running > 0, error };
}
