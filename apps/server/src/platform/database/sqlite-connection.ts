import Sqlite from 'better-sqlite3';
import {
  FunctionNode,
  OperatorNode,
  SqliteAdapter,
  SqliteQueryCompiler,
  type BinaryOperationNode,
  type QueryResult,
  type SelectModifierNode,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { quoted, ValueList, type Connection, type RowBatch } from './engine';
import { compilerWithLists, type ListSpelling } from './list-condition';

const lists: ListSpelling = {
  alone: (column, list) => [column, ' in (select value from json_each(', list, '))'],
  under: (column, list, ownerColumn, owner) => [ownerColumn, ' = ', owner, ' and ', ...lists.alone(column, list)],
};

class Compiler extends SqliteQueryCompiler {
  // SQLite has one writer at a time, which holds everything, and so has no row locks.
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForNoKeyUpdate') super.visitSelectModifier(node);
  }

  // SQLite's `like` ignores case, and lowering each value first is nearly half the cost of a search.
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { leftOperand: left, operator } = node;
    const isLike = OperatorNode.is(operator) && operator.operator === 'like';
    const lowered = isLike && FunctionNode.is(left) && left.func === 'lower' && left.arguments[0];
    super.visitBinaryOperation(lowered ? { ...node, leftOperand: lowered } : node);
  }
}

function toStored(value: unknown): unknown {
  // A JavaScript number would bind as a float, and make the arithmetic around it float too.
  if (typeof value === 'number') return Number.isInteger(value) ? BigInt(value) : value;
  if (typeof value === 'boolean') return value ? 1n : 0n;
  if (typeof value !== 'object' || value === null) return value ?? null;
  return JSON.stringify(value instanceof ValueList ? value.values : value);
}

type Decode = (stored: unknown) => unknown;
const decoders: Record<string, Decode> = { boolean: Boolean, json_text: (stored) => JSON.parse(stored as string) };

interface Statement {
  statement: Sqlite.Statement;
  columns: { name: string; decode: Decode | undefined }[];
}

function toRow(values: unknown[], columns: Statement['columns']) {
  const row: Record<string, unknown> = {};
  let index = 0;
  for (const { name, decode } of columns) {
    const value = values[index++];
    row[name] = decode && value !== null ? decode(value) : value;
  }
  return row;
}

function batchSql({ table, onConflict = '', updateBy }: RowBatch, columns: string[]): string {
  if (!updateBy) {
    return `insert into ${quoted(table)} (${columns.map(quoted).join()}) values (${columns.map(() => '?').join()}) ${onConflict}`;
  }
  const equals = columns.map((column) => `${quoted(column)} = ?`);
  return `update ${quoted(table)} set ${equals.slice(0, -updateBy.length).join()} where ${equals.slice(-updateBy.length).join(' and ')}`;
}

export class SqliteConnection implements Connection {
  readonly engine = 'sqlite';
  readonly compiler = compilerWithLists(Compiler, lists);
  readonly adapter = new SqliteAdapter();
  readonly sqlite: Sqlite.Database;
  private readonly statements = new LRUCache<string, Statement>({ max: 500 });

  constructor(file: string, options?: Sqlite.Options) {
    this.sqlite = new Sqlite(file, options);
    this.sqlite.pragma('temp_store = memory');
  }

  runNow<Row>(sql: string, parameters: readonly unknown[] = []): QueryResult<Row> {
    const { statement, columns } = this.prepare(sql);
    const bound = parameters.map(toStored);
    if (!statement.reader) return { rows: [], numAffectedRows: BigInt(statement.run(bound).changes) };
    return { rows: (statement.all(bound) as unknown[][]).map((values) => toRow(values, columns) as Row) };
  }

  async run<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
    return this.runNow(sql, parameters);
  }

  async runQuick<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>> {
    return this.runNow(sql, parameters);
  }

  async send(sql: string, parameters: readonly unknown[]): Promise<void> {
    this.runNow(sql, parameters);
  }

  // In process there is no round trip to save, so one cached statement runs for each row.
  async writeBatches(batches: readonly RowBatch[]): Promise<void> {
    for (const batch of batches) {
      const [first] = batch.rows;
      if (!first) continue;
      const key = batch.updateBy ?? [];
      const columns = [...Object.keys(first).filter((column) => !key.includes(column)), ...key];
      const { statement } = this.prepare(batchSql(batch, columns));
      for (const row of batch.rows as Record<string, unknown>[])
        statement.run(columns.map((column) => toStored(row[column])));
    }
  }

  async lockRows(): Promise<void> {}
  async lockName(): Promise<void> {}

  async nextSerial(): Promise<number> {
    return Number(this.runNow<{ last: number }>('update serial set last = last + 1 returning last').rows[0]?.last);
  }

  async lastSerial(): Promise<number> {
    return Number(this.runNow<{ last: number }>('select last from serial').rows[0]?.last);
  }

  async resumeSerialAfter(last: number): Promise<void> {
    this.runNow('update serial set last = ?', [last]);
  }

  // SQLite keeps only a count of what is pending, and would forget it if told to stop. The commit ends the wait.
  async deferReferences(isDeferred: boolean): Promise<void> {
    if (isDeferred) this.sqlite.pragma('defer_foreign_keys = on');
  }

  private prepare(sql: string): Statement {
    let cached = this.statements.get(sql);
    if (!cached) {
      const statement = this.sqlite.prepare(sql);
      const columns = statement.reader ? statement.raw().columns() : [];
      cached = { statement, columns: columns.map(({ name, type }) => ({ name, decode: decoders[type ?? ''] })) };
      this.statements.set(sql, cached);
    }
    return cached;
  }
}
