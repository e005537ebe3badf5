import type { Generated } from 'kysely';
import { createEngineTables, createTables, type Migration } from '../platform/database/migrate';
import type { RowsOf } from '../platform/database/table';
import { tables } from './format-1';

export type { BatchOnRecord, PartyOnRecord } from './format-1/receivables';
export { tables };

export type Tables = RowsOf<typeof tables> & { changes: { seq: Generated<number>; at: string; payload: unknown } };

/** One step for each format. A released format is never edited: a change is a new step. */
export const migrations: Migration[] = [
  async (db) => {
    await createEngineTables(db);
    await createTables(db, tables);
  },
];
