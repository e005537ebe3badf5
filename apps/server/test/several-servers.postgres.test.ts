import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { sessionRoutes, userRoutes } from '@dms/domain/accounts';
import { SOCKET_SIGNED_OUT } from '@dms/domain/core';
import { orderingRoutes, orderRoutes } from '@dms/domain/orders';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startBucket } from '../../../bench/support/bucket';
import { Client, signIn } from '../src/client';
import { allowedFailures } from '../src/features/accounts/throttle';
import { runDueJobs } from '../src/platform/jobs/scheduler';
import { readSettings } from '../src/platform/settings';
import { openServices } from '../src/services';
import { withDatabase } from '../src/transfer/copy-company';
import { withHistory } from './support/company';
import { Network } from './support/network';
import { runCommand, serve } from './support/processes';
import { emptyStorage } from './support/storage';
import { listenAs } from './support/world';

let bucket: Awaited<ReturnType<typeof startBucket>>;
beforeAll(async () => void (bucket = await startBucket()));
afterAll(() => bucket.stop());

/** They start together on an empty database, each with a data folder of its own. */
async function twoServers() {
  const storages = [await emptyStorage(), await emptyStorage()];
  const name = storages[0].DMS_DATA_DIR.slice(-15);
  const DATABASE_URL = `${storages[0].DATABASE_URL}&application_name=${name}`;
  const variables = storages.map((storage) => ({ ...storage, ...bucket.variables, DATABASE_URL }));
  const [one, other] = await Promise.all(variables.map(serve));
  return { network: await Network.on(one.url), other: other.url, variables, name };
}

describe('two servers', () => {
  it('serve the same trade and files, and keep nothing of their own', async () => {
    const { network, other, variables } = await twoServers();
    const read = await withHistory(network);
    expect(await read(other)).toEqual(await read(network.url));
    expect(variables.flatMap(({ DMS_DATA_DIR }) => readdirSync(DMS_DATA_DIR))).toEqual([]);
  });

  it('carry out a command once when both get it', async () => {
    const { network, other } = await twoServers();
    const place = (url: string) =>
      new Client(url, network.retailer.token).call(
        orderingRoutes.place,
        { lines: network.lines({ soap: 1 }) },
        { key: 'once' },
      );
    const [first, second] = await Promise.all([place(network.url), place(other)]);
    expect(second).toEqual(first);
    expect(await network.retailer.all(orderRoutes.list, {})).toHaveLength(1);
  });

  it("tell each other's sockets, also after the listening connection drops", async () => {
    const { network, other, variables, name } = await twoServers();
    const socket = await listenAs({ url: other, token: network.distributor.token });
    const notices = () => socket.messages.filter(({ type }) => type === 'notification').length;
    await network.retailer.place({ soap: 1 });
    await expect.poll(notices).toBe(1);

    await withDatabase(readSettings(variables[0]), async ({ reader }) => {
      const ears = sql`from pg_stat_activity where application_name = ${name} and query like 'listen %'`;
      expect((await sql`select pg_terminate_backend(pid, 5000) ${ears}`.execute(reader)).rows).toHaveLength(1);
      await network.retailer.place({ soap: 1 });
      await expect.poll(notices).toBe(2);
      await expect.poll(async () => (await sql`select pid ${ears}`.execute(reader)).rows).toHaveLength(1);
    });
  });

  it('share revocations and the count of failed sign-ins', async () => {
    const { network, other } = await twoServers();
    const elsewhere = new Client(other, network.retailer.token);
    const { closed } = await listenAs(elsewhere);
    await network.admin.call(userRoutes.update, { id: network.retailer.userId, active: false });
    await expect(elsewhere.call(sessionRoutes.me, {})).rejects.toMatchObject({ status: 401 });
    expect(await closed).toBe(SOCKET_SIGNED_OUT);

    for (let guess = 0; guess < allowedFailures.pair; guess++)
      await expect(signIn(guess % 2 ? other : network.url, 'rep', 'wrong')).rejects.toMatchObject({ status: 401 });
    await expect(signIn(other, 'rep', 'wrong')).rejects.toMatchObject({ status: 429 });
  });

  it('run scheduled work once', async () => {
    const settings = readSettings(await emptyStorage());
    const servers = await Promise.all([openServices(settings), openServices(settings)]);
    let runs = 0;
    const job = { name: 'count', every: 'day', run: async () => void runs++ } as const;
    const clock = () => new Date('2027-04-10T10:00:00Z');
    await Promise.all([...servers, ...servers].map((services) => runDueJobs({ ...services, clock }, [job])));
    await Promise.all(servers.map(({ database }) => database.close()));
    expect(runs).toBe(1);
  });
});

it('moves a company from SQLite and disk to PostgreSQL and a bucket, and back through a backup', async () => {
  const { DMS_DATA_DIR, DATABASE_URL = '' } = await emptyStorage();
  const old = await serve({ DMS_DATA_DIR });
  const read = await withHistory(await Network.on(old.url));
  const before = await read(old.url);
  const move = () => runCommand({ DMS_DATA_DIR, ...bucket.variables }, ['move-to-postgres', DATABASE_URL]);
  await expect(move()).rejects.toThrow('Stop the server first');
  await old.stop();
  await move();

  const moved = { ...(await emptyStorage()), ...bucket.variables, DATABASE_URL };
  expect(await read((await serve(moved)).url)).toEqual(before);
  await runCommand(moved, ['verify']);

  const file = join(DMS_DATA_DIR, 'backup');
  const back = { DMS_DATA_DIR: join(DMS_DATA_DIR, 'back') };
  await runCommand(moved, ['backup', file]);
  await runCommand(back, ['restore', file]);
  expect(await read((await serve(back)).url)).toEqual(before);
});
