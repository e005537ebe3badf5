import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './engine';

export type { Db, NewRow, Row, TableName } from './db';
export { isDiskFull, isOutage, isUniqueViolation, type Database } from './engine';
export { anyOf, matches, total } from './expressions';
export { migrate, NewerDatabaseError } from './migrate';
export { pageBy, pageFrom, readCursor } from './paging';
export { prepared } from './prepared';

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'dms.sqlite');

export async function openDatabase({
  dataDir,
  databaseUrl,
}: {
  dataDir: string;
  databaseUrl?: string;
}): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).openSqlite(sqliteFileIn(dataDir));
}
