import { API_PREFIX, type Request } from '@dms/domain/core';
import { importRoutes, type ImportKind } from '@dms/domain/imports';
import { read, utils, write, type CellObject } from '@e965/xlsx';
import type { Actor } from './actor';

type Choices = Omit<Request<typeof importRoutes.preview>, 'id'>;
type Content = string | Uint8Array;

async function fetchAs({ url, token }: Actor, path: string, init: RequestInit = {}, language = 'en') {
  const headers = {
    authorization: `Bearer ${token}`,
    'accept-language': language,
    'content-type': 'application/octet-stream',
  };
  const response = await fetch(url + API_PREFIX + path, { ...init, headers });
  if (!response.ok) throw Object.assign(new Error(), { status: response.status }, await response.json());
  return response;
}

export const fileAt = async (actor: Actor, path: string, language?: string) =>
  new Uint8Array(await (await fetchAs(actor, path, {}, language)).arrayBuffer());

export async function send(actor: Actor, kind: ImportKind, content: Content) {
  const response = await fetchAs(actor, `/imports?kind=${kind}`, { method: 'POST', body: Buffer.from(content) });
  return (await response.json()) as { id: string };
}

export const previewOf = async (actor: Actor, kind: ImportKind, content: Content, choices: Choices = {}) =>
  actor.call(importRoutes.preview, { ...(await send(actor, kind, content)), ...choices });

export const imported = async (actor: Actor, kind: ImportKind, content: Content, choices: Choices = {}) =>
  actor.call(importRoutes.apply, { ...(await send(actor, kind, content)), ...choices });

export function workbookOf(rows: (string | number | CellObject)[][], bookType: 'xlsx' | 'xls'): Uint8Array {
  return write(utils.book_new(utils.aoa_to_sheet(rows)), { type: 'buffer', bookType, bookSST: true }) as Uint8Array;
}

export function cellsOf(bytes: Uint8Array): CellObject[][] {
  const { Sheets, SheetNames } = read(bytes, { dense: true, cellNF: true });
  return Sheets[SheetNames[0]!]!['!data']!;
}

export const HEADERS = 'sku,name,unit,price,tax rate';
export const onlyUnchanged = (unchanged: number) => ({ created: 0, changed: 0, unchanged, refused: 0 });
