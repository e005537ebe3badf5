import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { sessionRoutes } from '@dms/domain/accounts';
import { API_PREFIX, SOCKET_TOO_MANY } from '@dms/domain/core';
import { orderRoutes } from '@dms/domain/orders';
import { Agent, fetch as fetchWith } from 'undici';
import { describe, expect, it } from 'vitest';
import { freePort } from '../../../bench/support/postgres';
import { family } from '../../../bench/support/server';
import { signIn } from '../src/client';
import { SOCKETS_PER_USER } from '../src/platform/live/hub';
import { readSettings } from '../src/platform/settings';
import { Network, PASSWORD } from './support/network';
import { serve } from './support/processes';
import { emptyStorage } from './support/storage';
import { listenAs, openWorld } from './support/world';

describe('settings', () => {
  it.each([
    [{ PORT: 'eighty' }, 'PORT'],
    [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
    [{ DMS_COMPANY_STATE: '99' }, 'DMS_COMPANY_STATE'],
    [{ DMS_PROCESSES: '0' }, 'DMS_PROCESSES'],
    [{ DMS_S3_BUCKET: 'uploads' }, 'DMS_S3_SECRET_KEY'],
    [{ DMS_TLS_CERT: 'missing.pem', DMS_TLS_KEY: 'missing.pem' }, 'DMS_TLS_CERT'],
    [{ DMS_TRUST_PROXY: 'true' }, 'DMS_TRUST_PROXY'],
    [{ HOST: '0.0.0.0' }, 'Beyond loopback'],
  ])('refuses %o by name', (variables, name) => expect(() => readSettings(variables)).toThrow(name));

  it('allows any address behind a trusted proxy', () => {
    expect(readSettings({ HOST: '0.0.0.0', DMS_TRUST_PROXY: '10.0.0.0/8' }).host).toBe('0.0.0.0');
  });
});

describe('a server', () => {
  it('speaks TLS given a certificate, with a strict content policy', async () => {
    const storage = await emptyStorage();
    const [cert, key] = ['cert.pem', 'key.pem'].map((name) => join(storage.DMS_DATA_DIR, name));
    const options = '-x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
    execFileSync('openssl', ['req', ...options, '-out', cert, '-keyout', key], { stdio: 'ignore' });
    const { url } = await serve({ ...storage, DMS_TLS_CERT: cert, DMS_TLS_KEY: key });

    const dispatcher = new Agent({ connect: { ca: readFileSync(cert) } });
    const { status, headers } = await fetchWith(`${url}${API_PREFIX}/ready`, { dispatcher });
    expect([url.slice(0, 6), status]).toEqual(['https:', 200]);
    expect(headers.get('strict-transport-security')).toContain('max-age');
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
    await expect(fetch(url.replace('https', 'http'))).rejects.toThrow();
  });

  it('logs and counts requests without their secrets, and keeps the figures off the public port', async () => {
    const DMS_METRICS_PORT = String(await freePort());
    const server = await serve({
      ...(await emptyStorage()),
      DMS_LOG_LEVEL: 'info',
      DMS_METRICS_PORT,
      DMS_PROCESSES: '2',
    });
    const { retailer } = await Network.on(server.url);
    await retailer.call(orderRoutes.list, { q: 'Ganesh' });

    const lines = () => server.output.filter((line) => line.startsWith('{')).map((line) => JSON.parse(line));
    await expect
      .poll(lines)
      .toContainEqual(expect.objectContaining({ route: '/api/v1/orders', status: 200, userId: retailer.userId }));
    for (const secret of [PASSWORD, retailer.token, 'Ganesh', 'Mutha'])
      expect(server.output.join()).not.toContain(secret);
    const figures = await (await fetch(`http://127.0.0.1:${DMS_METRICS_PORT}/metrics`)).text();
    expect(figures).toContain('dms_request_seconds_count{method="POST",route="/api/v1/sessions",status="200"} 5');
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
  });

  it('finishes a request in flight when told to stop', async () => {
    const server = await serve(await emptyStorage());
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const signingIn = request(`${server.url}${API_PREFIX}/sessions`, { method: 'POST', headers });
    await once(signingIn, 'continue');
    const stopped = server.stop();
    await expect
      .poll(() =>
        fetch(`${server.url}${API_PREFIX}/ready`).then(
          ({ ok }) => ok,
          () => false,
        ),
      )
      .toBe(false);
    const [response] = await once(signingIn.end(JSON.stringify({ login: 'admin', password: PASSWORD })), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await stopped).toBe(0);
  });

  it('replaces a process that dies', async () => {
    const server = await serve({ ...(await emptyStorage()), PORT: String(await freePort()) });
    process.kill(family(server.pid)[1], 'SIGKILL');
    await setTimeout(100);
    await expect
      .poll(() => signIn(server.url, 'admin', PASSWORD).catch(() => null))
      .toMatchObject({ user: { role: 'admin' } });
  });

  it('compresses a large answer, and leaves a small one', async () => {
    const { url } = await openWorld();
    const encodingOf = async (path: string) => (await fetch(url + API_PREFIX + path)).headers.get('content-encoding');
    expect([await encodingOf('/openapi.json'), await encodingOf('/health')]).toEqual(['gzip', null]);
  });

  it('slows one runaway user or address, and nobody else', async () => {
    const world = await openWorld({ env: { DMS_REQUESTS_PER_MINUTE: '100' } });
    const statusesOf = async (token: string, count: number) => {
      const ask = () => fetch(`${world.url}${API_PREFIX}/me`, { headers: { authorization: `Bearer ${token}` } });
      return new Set((await Promise.all(Array.from({ length: count }, ask))).map(({ status }) => status));
    };
    expect(await statusesOf(world.retailer.token, 120)).toEqual(new Set([200, 429]));
    expect(await statusesOf('guess', 12)).toEqual(new Set([401, 429]));
    await expect(world.retailer.call(sessionRoutes.me, {})).rejects.toThrow('The limit is 100 requests a minute');
    expect(await statusesOf(world.distributor.token, 1)).toEqual(new Set([200]));
  });

  it("refuses a user's socket past the limit", async () => {
    const { retailer } = await openWorld();
    await Promise.all(Array.from({ length: SOCKETS_PER_USER }, () => listenAs(retailer)));
    expect(await (await listenAs(retailer)).closed).toBe(SOCKET_TOO_MANY);
  });
});
