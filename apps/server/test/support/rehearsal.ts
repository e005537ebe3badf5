import { addressOf, type Route } from '@dms/domain/core';
import type { Db } from '../../src/platform/database';
import type { World } from './world';

/**
 * From now on each of the server's transactions runs to its end, is shown to `inspect`, and is rolled back. So any
 * number of callers can try the same move on the same record.
 */
export function rollBackWrites({ services: { database } }: World, inspect: (db: Db) => Promise<void>): void {
  const { write } = database;
  const undo = new Error('Rolled back');
  database.write = async (work) => {
    let result;
    await write(async (db) => {
      result = await work(db);
      await inspect(db);
      throw undo;
    }).catch((error) => (error === undo ? undefined : Promise.reject(error)));
    return result as never;
  };
}

export interface Attempt {
  url: string;
  body?: string | Uint8Array;
}

export function attemptOf(route: Route, { bytes, ...request }: { bytes?: Uint8Array }): Attempt {
  const { url, json } = addressOf(route, request);
  return { url, body: json ?? bytes };
}

export async function send(caller: { url: string; token?: string }, route: Route, { url, body }: Attempt) {
  const response = await fetch(caller.url + url, {
    method: route.method,
    headers: {
      authorization: `Bearer ${caller.token}`,
      ...(body !== undefined && { 'content-type': route.upload ? 'application/octet-stream' : 'application/json' }),
    },
    body,
  });
  return { status: response.status, text: await response.text() };
}
