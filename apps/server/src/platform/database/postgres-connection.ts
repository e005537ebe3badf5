import { PostgresAdapter, PostgresQueryCompiler, type FunctionNode, type QueryResult } from 'kysely';
import type pg from 'pg';
import { quoted, ValueList, type Connection, type RowBatch } from './engine';

class Compiler extends PostgresQueryCompiler {
  protected override visitFunction(node: FunctionNode): void {
    const [column, list] = node.arguments;
    if (node.func !== 'anyOf' || !column || !list) return super.visitFunction(node);
    this.visitNode(column);
    this.append(' = any(');
    this.visitNode(list);
    this.append(')');
  }
}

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

export class PostgresConnection implements Connection {
  readonly engine = 'postgres';
  readonly compiler = new Compiler();
  readonly adapter = new PostgresAdapter();

  constructor(private readonly client: pg.Pool | pg.PoolClient) {}

  async run<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
    const name = parameters.length > 0 ? nameOf(sql) : undefined;
    const { rows, rowCount } = await this.client.query({ name, text: sql, values: parameters.map(toStored) });
    return { rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  async writeBatches(batches: readonly RowBatch[]): Promise<void> {
    const filled = batches.filter(({ rows }) => rows.length > 0);
    if (filled.length === 0) return;
    const steps = filled.map((batch, index) => `step${index} as (${batchSql(batch, index + 1)})`);
    await this.run(
      `with ${steps.join()} select`,
      filled.map(({ rows }) => rows),
    );
  }

  // Plain FOR UPDATE would deadlock against the share locks that foreign keys take.
  async lockRows(table: string, ids: readonly string[]): Promise<void> {
    await this.run(`select from ${quoted(table)} where id = any($1) order by id for no key update`, [
      new ValueList(ids),
    ]);
  }

  async lockName(name: string): Promise<void> {
    await this.run('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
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
