import { API_PREFIX, type ErrorBody } from '@dms/domain/core';
import { useCommonText } from '../i18n/common';
import { currentLanguage } from '../i18n/language';
import { ApiError } from './errors';
import { serverAddress } from './serverAddress';
import { currentToken, endRefusedSession } from './session';

const TIMEOUT_MS = 15_000;
/** Files cross weak networks slowly. */
export const FILE_TIMEOUT_MS = 180_000;

export interface Exchange {
  method: string;
  url: string;
  server?: string;
  headers?: Record<string, string>;
  body?: BodyInit;
  signal?: AbortSignal;
  timeoutMs?: number;
}

async function errorOf(response: Response, fallback: string): Promise<ApiError> {
  const body = (await response.json().catch(() => null)) as ErrorBody | null;
  // Anything but the server's own error body comes from a proxy that could not reach it.
  return body?.code && body.message
    ? new ApiError(response.status, body)
    : new ApiError(0, { code: 'unreachable', message: fallback });
}

/** One authorized request. The timeout covers the body too, and every failure is an `ApiError`. */
export async function exchange<Result>(
  { method, url, server = serverAddress(), headers, body, signal, timeoutMs = TIMEOUT_MS }: Exchange,
  read: (response: Response) => Promise<Result>,
): Promise<Result> {
  const token = currentToken();
  const unanswered = useCommonText.now(method === 'GET' ? 'couldNotLoad' : 'noAnswer');
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(server + url, {
      method,
      body,
      signal: controller.signal,
      headers: { 'Accept-Language': currentLanguage(), ...(token && { Authorization: `Bearer ${token}` }), ...headers },
    });
    if (response.ok) return await read(response);
    const error = await errorOf(response, unanswered);
    if (error.status === 401 && token) endRefusedSession(token, error.code);
    throw error;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(0, { code: controller.signal.aborted ? 'timeout' : 'unreachable', message: unanswered });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

export const answersAt = (server: string) =>
  exchange({ method: 'GET', url: `${API_PREFIX}/health`, server }, (response) => response.json()).then(
    () => true,
    () => false,
  );
