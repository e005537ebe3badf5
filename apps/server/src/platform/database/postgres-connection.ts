import { PostgresAdapter, PostgresQueryCompiler, type QueryResult } from 'kysely';
import { quoted, ValueList, type Connection, type RowBatch } from './engine';
import { compilerWithLists, type ListSpelling } from './list-condition';
import type { Ask } from './postgres-pipeline';

const lists: ListSpelling = {
  alone: (column, list) => [column, ' = any(', list, ')'],
  under: (column, list, ownerColumn, owner) => [
    '(',
    ownerColumn,
    ', ',
    column,
    ') in (select ',
    owner,
    '::text, unnest(',
    list,
    '::text[]))',
  ],
};

function toStored(value: unknown): unknown {
  if (value instanceof ValueList) return value.values;
  // The driver would send an array as a PostgreSQL array, but every array column is JSON.
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

// Each connection keeps the plans of named statements for good, so their number is bounded.
const MAX_NAMED_STATEMENTS = 500;
const statementNames = new Map<string, string>();

function nameOf(sql: string): string | undefined {
  if (!statementNames.has(sql) && statementNames.size < MAX_NAMED_STATEMENTS)
    statementNames.set(sql, `s${statementNames.size}`);
  return statementNames.get(sql);
}

const queryOf = (text: string, parameters: readonly unknown[]) => ({
  name: parameters.length > 0 ? nameOf(text) : undefined,
  text,
  values: parameters.map(toStored),
});

function batchSql({ table, rows, onConflict = '', updateBy }: RowBatch, parameter: number): string {
  const columns = Object.keys(rows[0] ?? {});
  const given = `json_populate_recordset(null::${quoted(table)}, $${parameter}) given`;
  if (!updateBy) {
    const list = columns.map(quoted).join();
    return `insert into ${quoted(table)} (${list}) select ${list} from ${given} ${onConflict}`;
  }
  const changes = columns
    .filter((column) => !updateBy.includes(column))
    .map(quoted)
    .map((column) => `${column} = given.${column}`);
  const same = updateBy.map(quoted).map((column) => `stored.${column} = given.${column}`);
  return `update ${quoted(table)} stored set ${changes.join()} from ${given} where ${same.join(' and ')}`;
}

/** A larger batch is waited for, so that a long copy cannot pile up unsent. */
const MAX_ROWS_UNAWAITED = 500;

export class PostgresConnection implements Connection {
  readonly engine = 'postgres';
  readonly compiler = compilerWithLists(PostgresQueryCompiler, lists);
  readonly adapter = new PostgresAdapter();

  /** The first failure among the statements that nobody waited for. It aborts the transaction, and so explains the rest. */
  private failure: unknown;

  constructor(
    private readonly ask: Ask,
    private readonly askQuickly = ask,
  ) {}

  async run<Row>(sql: string, parameters: readonly unknown[], ask = this.ask): Promise<QueryResult<Row>> {
    try {
      const { rows, rowCount } = await ask(queryOf(sql, parameters));
      if (!this.failure) return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
    } catch (error) {
      throw this.failure ?? error;
    }
    throw this.failure;
  }

  runQuick<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
    return this.run(sql, parameters, this.askQuickly);
  }

  // The database carries statements out in order, so a lock or a write need not be waited for before the next is sent.
  async send(sql: string, parameters: readonly unknown[]): Promise<void> {
    this.ask(queryOf(sql, parameters)).catch((error: unknown) => (this.failure ??= error));
  }

  async begin(statement: string): Promise<void> {
    this.failure = undefined;
    await this.send(statement, []);
  }

  async commit(): Promise<void> {
    const { command } = await this.ask({ text: 'commit' });
    if (command !== 'COMMIT' || this.failure)
      throw this.failure ?? new Error('The transaction had failed before its commit');
  }

  async writeBatches(batches: readonly RowBatch[]): Promise<void> {
    const filled = batches.filter(({ rows }) => rows.length > 0);
    if (filled.length === 0) return;
    const steps = filled.map((batch, index) => `step${index} as (${batchSql(batch, index + 1)})`);
    const [sql, lists] = [`with ${steps.join()} select`, filled.map(({ rows }) => rows)];
    await (lists.some(({ length }) => length > MAX_ROWS_UNAWAITED) ? this.run(sql, lists) : this.send(sql, lists));
  }

  // Plain FOR UPDATE would deadlock against the share locks that foreign keys take.
  async lockRows(table: string, ids: readonly string[], isShared: boolean): Promise<void> {
    const strength = isShared ? 'share' : 'no key update';
    await this.send(`select from ${quoted(table)} where id = any($1) order by id for ${strength}`, [
      new ValueList(ids),
    ]);
  }

  async lockName(name: string): Promise<void> {
    await this.send('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
  }

  async nextSerial(): Promise<number> {
    return Number((await this.run<{ next: number }>("select nextval('serial') as next", [])).rows[0]?.next);
  }

  async lastSerial(): Promise<number> {
    return Number((await this.run<{ last: number }>('select last_value as last from serial', [])).rows[0]?.last);
  }

  async resumeSerialAfter(last: number): Promise<void> {
    await this.run("select setval('serial', $1)", [last]);
  }

  async deferReferences(isDeferred: boolean): Promise<void> {
    await this.run(`set constraints all ${isDeferred ? 'deferred' : 'immediate'}`, []);
  }
}
