import { addressOf, type Request, type Route } from '@dms/domain/core';
import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from './base64';
import { useState } from 'react';
import { deliverFile } from '../files/deliver';
import type { Delivery, FetchedFile } from '../files/types';
import { toast } from '../toast';
import { messageOf, offlineError } from './errors';
import { isOnline } from './online';
import { exchange, FILE_TIMEOUT_MS } from './transport';

function fetchFile(method: string, { url, json }: { url: string; json?: string }): Promise<FetchedFile> {
  if (!isOnline()) return Promise.reject(offlineError());
  const content = json === undefined ? {} : { body: json, headers: { 'Content-Type': 'application/json' } };
  return exchange({ method, url, timeoutMs: FILE_TIMEOUT_MS, ...content }, async (response) => {
    const [, name = 'download'] = /filename="?([^";]+)/.exec(response.headers.get('content-disposition') ?? '') ?? [];
    return {
      name: name.replace(/[\\/]/g, '-'),
      type: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
      bytes: new Uint8Array(await response.arrayBuffer()),
    };
  });
}

/** Saves or prints a route's file in a browser. A phone offers its share sheet, which does both. */
export async function download<R extends Route>(route: R, request: Request<R>, how: Delivery = 'save') {
  await deliverFile(await fetchFile(route.method, addressOf(route, request)), how);
}

export function useDownload<R extends Route>(route: R) {
  const [pending, setPending] = useState(false);
  async function run(request: Request<R>, how?: Delivery) {
    setPending(true);
    await download(route, request, how).catch((error) => toast.error(messageOf(error)));
    setPending(false);
  }
  return { run, pending };
}

function useProtectedFile<R extends Route, Shown>(
  form: string,
  route: R,
  request: Request<R>,
  enabled: boolean,
  convert: (file: FetchedFile) => Shown,
) {
  const address = addressOf(route, request);
  return useQuery({
    enabled,
    queryKey: [form, address.url],
    staleTime: Infinity,
    meta: { persist: false, refetchAfterCommands: false, topics: route.topics },
    queryFn: async () => convert(await fetchFile(route.method, address)),
  });
}

/** A protected picture as a data URI, since an image tag cannot carry the token. */
export const useImageUri = <R extends Route>(route: R, request: Request<R>, { enabled = true } = {}) =>
  useProtectedFile(
    'image',
    route,
    request,
    enabled,
    ({ type, bytes }) => `data:${type};base64,${fromByteArray(bytes)}`,
  );

export const useFileBytes = <R extends Route>(route: R, request: Request<R>) =>
  useProtectedFile('bytes', route, request, true, ({ bytes }) => bytes);
