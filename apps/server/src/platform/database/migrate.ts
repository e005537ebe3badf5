import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db } from './db';
import { quoted, type Database, type EngineName } from './engine';
import type { Column, ColumnKind, Table } from './table';

export type Migration = (db: Db) => Promise<void>;

// "C" sorts bytes as SQLite does, so that both page alike. SQLite's type names tell its driver what to decode.
const typeNames: Record<EngineName, Record<ColumnKind, string>> = {
  sqlite: { text: 'text', bigint: 'bigint', boolean: 'boolean', json: 'json_text' },
  postgres: { text: 'text collate "C"', bigint: 'bigint', boolean: 'boolean', json: 'json' },
};

const FIRST_SERIAL = 1001;

const engineTables: Record<EngineName, string[]> = {
  sqlite: [
    'create table changes (seq integer primary key autoincrement, at text not null, payload json_text not null)',
    'create table serial (last bigint not null)',
    `insert into serial values (${FIRST_SERIAL - 1})`,
  ],
  postgres: [
    'create table changes (seq bigserial, xid xid8 not null default pg_current_xact_id(), at text collate "C" not null, payload json not null)',
    'create index changes_xid on changes (xid)',
    `create sequence serial start ${FIRST_SERIAL}`,
  ],
};

function columnSql(engine: EngineName, name: string, { kind, isNullable, initial, references }: Column<unknown>) {
  return [
    quoted(name),
    typeNames[engine][kind],
    !isNullable && 'not null',
    initial !== undefined && `default ${typeof initial === 'string' ? `'${initial}'` : initial}`,
    references && `references ${quoted(references)} deferrable`,
  ]
    .filter(Boolean)
    .join(' ');
}

function tableSql(engine: EngineName, name: string, { columns, key = ['id'], checks = [], wide }: Table) {
  const parts = [
    ...Object.entries(columns).map(([columnName, column]) => columnSql(engine, columnName, column)),
    `primary key (${key.map(quoted).join(', ')})`,
    ...checks.map((check) => `check (${check})`),
  ];
  return `create table ${quoted(name)} (${parts.join(', ')})${engine === 'sqlite' && !wide ? ' without rowid' : ''}`;
}

export const indexesOf = (table: string, { indexes = [] }: Table) =>
  indexes.map(({ on, unique, where }) => {
    const name = quoted([table, ...on, ...(where ? ['partial'] : [])].join('_'));
    const target = `${quoted(table)} (${on.map(quoted).join(', ')})`;
    return {
      name,
      create: `create ${unique ? 'unique ' : ''}index ${name} on ${target}${where ? ` where ${where}` : ''}`,
    };
  });

async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await db.link.run(statement, []);
}

export const createEngineTables = (db: Db): Promise<void> => runAll(db, engineTables[db.link.engine]);

export const createTables = (db: Db, tables: Record<string, Table>): Promise<void> =>
  runAll(
    db,
    Object.entries(tables).flatMap(([name, table]) => [
      tableSql(db.link.engine, name, table),
      ...indexesOf(name, table).map(({ create }) => create),
    ]),
  );

/** Brings a database to the last format in one transaction. Servers that start together take turns. */
export function migrate(database: Database, migrations: readonly Migration[]): Promise<void> {
  return database.write(async (db) => {
    await db.lockName('migrate');
    await sql`create table if not exists formats (version bigint primary key)`.execute(db);
    const { rows } = await sql<{ version: number | null }>`select max(version) as version from formats`.execute(db);
    let version = rows[0]?.version ?? 0;
    if (version > migrations.length) {
      throw new OperatorError(
        `This database has format ${version}, but this release reads up to format ${migrations.length}. Install the newer release.`,
      );
    }
    for (const migration of migrations.slice(version)) {
      await migration(db);
      await sql`insert into formats values (${++version})`.execute(db);
    }
  });
}
