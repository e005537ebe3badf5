import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

async function onPostgres(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty installation that lasts for this test: on PostgreSQL if `TEST_DATABASE_URL` is set. */
export async function emptyStorage(): Promise<{ DMS_DATA_DIR: string; DATABASE_URL?: string }> {
  const DMS_DATA_DIR = await mkdtemp(join(tmpdir(), 'dms-test-'));
  onTestFinished(() => rm(DMS_DATA_DIR, { recursive: true }));
  const server = process.env.TEST_DATABASE_URL;
  if (!server) return { DMS_DATA_DIR };

  const schema = `test_${randomBytes(8).toString('hex')}`;
  await onPostgres(server, `create schema ${schema}`);
  onTestFinished(() => onPostgres(server, `drop schema ${schema} cascade`));
  const url = new URL(server);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { DMS_DATA_DIR, DATABASE_URL: url.href };
}
