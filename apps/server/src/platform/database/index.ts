import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Database } from './engine';

export type { Db, NewRow, Row, TableName } from './db';
export { isDiskFull, isOutage, isUniqueViolation, type Database } from './engine';
export { copyTables } from './copy';
export { matches, total, unindexed, wordsOf, type Operand } from './expressions';
export { anyOf } from './list-condition';
export { migrate } from './migrate';
export { pageBy, pageFrom, pageOfAll, readCursor, withRows } from './paging';
export { prepared } from './prepared';

/** A PostgreSQL, or else a SQLite file. */
export interface Place {
  databaseUrl?: string;
  sqliteFile: string;
}

export async function openDatabase({ databaseUrl, sqliteFile }: Place): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  mkdirSync(dirname(sqliteFile), { recursive: true, mode: 0o700 });
  return (await import('./sqlite')).openSqlite(sqliteFile);
}
