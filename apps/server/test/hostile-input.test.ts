import { once } from 'node:events';
import { request } from 'node:http';
import { takesJsonBody } from '@dms/domain/core';
import { expect, it } from 'vitest';
import { checks } from '../src/features';
import { expectationsFor, routeNameOf } from './support/expectations';
import { malformedBodies, spoilings } from './support/hostile';
import { attemptOf, rollBackWrites, send } from './support/rehearsal';
import { openScene, routes } from './support/scene';

/** These count a wrong password, which is a write that a refusal must make. */
const countsFailures = ['POST /sessions', 'POST /me/password'];

it(
  'answers every spoiled request without a fault, writes nothing when it refuses, and keeps the books when it accepts',
  { timeout: 600_000 },
  async () => {
    const scene = await openScene();
    const faults: string[] = [];
    let writes = 0;
    let trying = '';
    rollBackWrites(scene.world, async (db) => {
      writes++;
      for (const { holds, breaches } of checks)
        if ((await breaches(db)).length > 0) faults.push(`${trying} breaks "${holds}"`);
    });

    for (const [line, [[part], good = {}]] of Object.entries(expectationsFor(scene))) {
      const route = routes.get(routeNameOf(line))!;
      const usual = attemptOf(route, good);
      const attempts = [
        ...spoilings(route.input, route.path, good).map((spoiled) => attemptOf(route, spoiled)),
        ...(route.method === 'GET'
          ? [`${usual.url}?%zz=%`, `${usual.url}?limit=1&limit=2&cursor=W3t9XQ`].map((url) => ({ url }))
          : []),
        ...(takesJsonBody(route) || route.upload ? malformedBodies.map((body) => ({ ...usual, body })) : []),
      ];
      for (const attempt of attempts) {
        writes = 0;
        trying = `${route.method} ${attempt.url.slice(0, 150)} ${String(attempt.body ?? '').slice(0, 250)}`;
        const { status, text } = await send(scene.cast[part], route, attempt);
        if (status >= 500) faults.push(`${trying} gives ${status}`);
        if (status >= 400 && writes > 0 && !countsFailures.includes(line))
          faults.push(`${trying} writes, though refused: ${text}`);
      }
    }
    expect(faults).toEqual([]);
  },
);

it('refuses a body past its limit from the headers alone', async () => {
  const scene = await openScene();
  const statuses = new Set<string>();
  for (const [line, [[part], good = {}]] of Object.entries(expectationsFor(scene))) {
    const route = routes.get(routeNameOf(line))!;
    if (!takesJsonBody(route) && !route.upload) continue;
    const { url, token } = scene.cast[part];
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', 'content-length': 1e9 };
    const sending = request(url + attemptOf(route, good).url, { method: route.method, headers }).on(
      'error',
      () => undefined,
    );
    sending.write('{');
    const [{ statusCode }] = await once(sending, 'response');
    statuses.add(statusCode === 413 ? 'too large' : `${line}: ${statusCode}`);
    sending.destroy();
  }
  expect([...statuses]).toEqual(['too large']);
});
