import { addressOf, type Output, type Request, type Route } from '@dms/domain/core';
import { randomUUID } from 'expo-crypto';
import type { PickedFile } from '../files/types';
import { useCommonText } from '../i18n/common';
import { refetchAfterCommand } from './cache';
import { ApiError, offlineError } from './errors';
import { isOnline } from './online';
import { currentToken } from './session';
import { exchange, FILE_TIMEOUT_MS, type Exchange } from './transport';

export interface CallOptions {
  /** An idempotency key that the caller keeps, for a command that must be safe across a restart. */
  key?: string;
  /** False for a POST that changes nothing, and for all but the last command of a batch. */
  refetch?: boolean;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export const newKey = (): string => randomUUID();

/** After this long, the same input is a new wish rather than another try. */
const SAME_ATTEMPT_MS = 30 * 60_000;
const RESEND_AFTER_MS = 600;
const unanswered = new Map<string, { key: string; until: number }>();

function keyFor(fingerprint: string): string {
  const earlier = unanswered.get(fingerprint);
  return earlier && earlier.until > Date.now() ? earlier.key : newKey();
}

const readJson = <Result>(response: Response) => response.json() as Promise<Result>;

async function command<Result>(request: Exchange, content: string, options: CallOptions): Promise<Result> {
  if (!isOnline()) throw offlineError();
  const fingerprint = [currentToken(), request.method, request.url, content].join(' ');
  const key = options.key ?? keyFor(fingerprint);
  const send = () =>
    exchange({ ...request, headers: { ...request.headers, 'Idempotency-Key': key } }, readJson<Result>);
  try {
    const result = await send().catch(async (error: ApiError) => {
      if (error.code !== 'unreachable' && error.code !== 'stockChanged') throw error;
      await new Promise((resolve) => setTimeout(resolve, RESEND_AFTER_MS));
      return send();
    });
    unanswered.delete(fingerprint);
    if (options.refetch !== false) void refetchAfterCommand();
    return result;
  } catch (error) {
    const { refused, status } = error as ApiError;
    if (refused) unanswered.delete(fingerprint);
    else if (currentToken()) unanswered.set(fingerprint, { key, until: Date.now() + SAME_ATTEMPT_MS });
    // A rule's refusal often means that the screen is behind.
    if (status === 409 && options.refetch !== false) void refetchAfterCommand();
    throw error;
  }
}

/** Sends a request and returns its answer, or throws an `ApiError`. */
export function call<R extends Route>(route: R, request: Request<R>, options: CallOptions = {}): Promise<Output<R>> {
  const { url, json } = addressOf(route, request);
  const { signal, timeoutMs } = options;
  const plain = { method: route.method, url, signal, timeoutMs };
  if (route.method === 'GET') return exchange(plain, readJson<Output<R>>);
  if (json === undefined) return command(plain, '', options);
  return command({ ...plain, body: json, headers: { 'Content-Type': 'application/json' } }, json, options);
}

export async function upload<R extends Route>(
  route: R,
  request: Request<R>,
  file: PickedFile,
  options: CallOptions = {},
): Promise<Output<R>> {
  const maxBytes = route.upload?.maxBytes ?? 0;
  if (file.size > maxBytes) {
    const message = useCommonText.now('fileTooLarge', { megabytes: Math.round(maxBytes / 2 ** 20) });
    throw new ApiError(413, { code: 'tooLarge', message });
  }
  return command(
    {
      method: route.method,
      url: addressOf(route, request).url,
      headers: { 'Content-Type': 'application/octet-stream' },
      body: await file.read(),
      timeoutMs: FILE_TIMEOUT_MS,
    },
    file.uri,
    options,
  );
}
