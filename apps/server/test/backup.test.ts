import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { orderingRoutes } from '@dms/domain/orders';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { Client } from '../src/client';
import { readSettings } from '../src/platform/settings';
import { withDatabase } from '../src/transfer/copy-company';
import { withHistory } from './support/company';
import { Network } from './support/network';
import { runCommand, serve } from './support/processes';
import { emptyStorage } from './support/storage';

async function backedUp() {
  const variables = await emptyStorage();
  const { url } = await serve(variables);
  const network = await Network.on(url);
  const read = await withHistory(network);
  const file = join((await emptyStorage()).DMS_DATA_DIR, 'company.backup');
  await runCommand(variables, ['backup', file]);
  return { variables, network, file, read, before: await read(url) };
}

describe('a backup', () => {
  it('brings back the trade, the sessions and the files, and numbering goes on', async () => {
    const { network, file, read, before } = await backedUp();
    const variables = await emptyStorage();
    await runCommand(variables, ['restore', file]);
    const { url } = await serve(variables);
    expect(await read(url)).toEqual(before);
    const next = await new Client(url, network.retailer.token).call(orderingRoutes.place, {
      lines: network.lines({ tea: 1 }),
    });
    expect(next.number).toBe('ORD-1002');
    await runCommand(variables, ['verify']);
  });

  it('holds one moment of a server that is trading', async () => {
    const { variables, network, file } = await backedUp();
    let isBackingUp = true;
    const backup = runCommand(variables, ['backup', `${file}.2`]).finally(() => (isBackingUp = false));
    for (let orders = 0; isBackingUp && orders < 900; orders++) await network.delivered({ soap: 1 });
    await backup;
    const restored = await emptyStorage();
    await runCommand(restored, ['restore', `${file}.2`]);
    expect(await runCommand(restored, ['verify'])).not.toContain('BROKEN');
  });

  it('overwrites nothing, and a file that is not whole restores nothing', async () => {
    const { variables, network, file, read, before } = await backedUp();
    await expect(runCommand(variables, ['backup', file])).rejects.toThrow('exists. Name a new file');
    await expect(runCommand(variables, ['restore', file])).rejects.toThrow('already holds Sahyadri Foods');
    expect(await read(network.url)).toEqual(before);

    const empty = await emptyStorage();
    const bytes = readFileSync(file);
    for (const content of [bytes.subarray(0, bytes.length / 2), 'sku,name']) {
      writeFileSync(file, content);
      await expect(runCommand(empty, ['restore', file])).rejects.toThrow('is not a whole backup');
    }
    expect(readdirSync(empty.DMS_DATA_DIR)).toEqual([]);
    await expect(runCommand(empty, ['backup', `${file}.empty`])).rejects.toThrow('There is no company here');
    expect(existsSync(`${file}.empty`)).toBe(false);
  });
});

it('refuses a database from a newer release, and leaves it as it was', async () => {
  const { DMS_DATA_DIR } = await emptyStorage();
  const settings = readSettings({ DMS_DATA_DIR });
  await withDatabase(settings, (database) => database.write((db) => sql`insert into formats values (99)`.execute(db)));
  const before = readFileSync(settings.sqliteFile);
  for (const command of ['serve', 'verify'])
    await expect(runCommand({ DMS_DATA_DIR, PORT: '0' }, [command])).rejects.toThrow('has format 99');
  expect(readFileSync(settings.sqliteFile).equals(before)).toBe(true);
});
