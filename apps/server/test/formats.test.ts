import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { migrate, openDatabase } from '../src/platform/database';
import { readSettings } from '../src/platform/settings';
import { migrations } from '../src/schema';
import { emptyStorage } from './support/storage';

/** A digest of each format's tables and indexes. To change them, add a migration and its line here. */
const formats = ['020d99c770f98e92'];

it('leaves released formats as they are', async () => {
  const database = await openDatabase(readSettings({ DMS_DATA_DIR: (await emptyStorage()).DMS_DATA_DIR }));
  const digests: string[] = [];
  while (digests.length < migrations.length) {
    await migrate(database, migrations.slice(0, digests.length + 1));
    const { rows } = await sql`select sql from sqlite_schema order by name`.execute(database.reader);
    digests.push(createHash('sha256').update(JSON.stringify(rows)).digest('hex').slice(0, 16));
  }
  await database.close();
  expect(digests).toEqual(formats);
});
