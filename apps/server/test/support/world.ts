import { once } from 'node:events';
import { API_PREFIX, LIVE_PATH, type LiveMessage } from '@dms/domain/core';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { jobs } from '../../src/features';
import { runDueJobs } from '../../src/platform/jobs/scheduler';
import { readSettings } from '../../src/platform/settings';
import { startServer } from '../../src/server';
import { verify } from '../../src/verify';
import type { Actor } from './actor';
import { firstRunSettings, Network } from './network';
import { emptyStorage } from './storage';

export { PASSWORD, rupees } from './network';

/** A real server and database for one test, with a clock that stands still until moved. The test ends with `verify`. */
export async function openWorld({ at = '2027-04-10T10:00:00+05:30', env = {} } = {}) {
  let now = new Date(at);
  const variables = { ...firstRunSettings, ...(await emptyStorage()), PORT: '0', DMS_LOG_LEVEL: 'error', ...env };
  const server = await startServer(readSettings(variables), { clock: () => now });
  onTestFinished(async () => {
    const results = await verify(server.services.database).finally(() => server.close());
    expect(results.filter(({ breaches }) => breaches.length > 0)).toEqual([]);
  });

  return Object.assign(await new Network(server.url, () => now).build(), {
    services: server.services,
    variables,
    /** Moves the clock. Those who are signed in stay so. */
    async travelTo(instant: string) {
      now = new Date(instant);
      await server.services.database.write((db) => db.updateTable('sessions').set({ expiresAt: '2099' }).execute());
    },
    runJobs: () => runDueJobs(server.services, jobs),
  });
}

export type World = Awaited<ReturnType<typeof openWorld>>;

/** Opens an actor's socket and gathers what arrives on it. */
export async function listenAs({ url, token }: Pick<Actor, 'url' | 'token'>) {
  const socket = new WebSocket(url.replace('http', 'ws') + API_PREFIX + LIVE_PATH);
  onTestFinished(() => socket.terminate());
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  const messages: LiveMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return {
    messages,
    closed,
    topics: () => messages.flatMap((message) => (message.type === 'changed' ? message.topics : [])),
  };
}
