import { sql } from 'kysely';
import type { Db } from './db';
import type { Table } from './table';

const ROWS_AT_A_TIME = 2_000;

async function copyTable(from: Db, to: Db, table: string, { key = ['id'] }: Table): Promise<void> {
  const keyColumns = sql.join(key.map((column) => sql.ref(column)));
  let last: Record<string, unknown> | undefined;
  do {
    const after = last ? sql`where (${keyColumns}) > (${sql.join(key.map((column) => last?.[column]))})` : sql``;
    const { rows } = await sql<Record<string, unknown>>`
      select * from ${sql.table(table)} ${after} order by ${keyColumns} limit ${sql.lit(ROWS_AT_A_TIME)}`.execute(from);
    await to.link.writeBatches([{ table, rows }]);
    last = rows.at(-1);
  } while (last);
}

/** Copies every row from a snapshot into a transaction on an empty database of the same format, on either engine. */
export async function copyTables(from: Db, to: Db, tables: Record<string, Table>): Promise<void> {
  for (const [name, table] of Object.entries(tables)) {
    // A row may refer to a later one of its own table. Checks that wait are held in memory, so no others do.
    await to.link.deferReferences(Object.values(table.columns).some(({ references }) => references === name));
    await copyTable(from, to, name, table);
  }
  await to.link.resumeSerialAfter(await from.link.lastSerial());
}
