import type { DialectAdapter, QueryCompiler, QueryResult } from 'kysely';
import type { Db } from './db';

export type EngineName = 'sqlite' | 'postgres';

/** Many rows for one table, all with the same columns. */
export interface RowBatch {
  table: string;
  rows: readonly object[];
  /** An `on conflict` clause. */
  onConflict?: string;
  /** Updates the rows that these columns name, instead of inserting. */
  updateBy?: readonly string[];
}

/** What the two databases do differently, below the queries that are written once. */
export interface Connection {
  readonly engine: EngineName;
  readonly compiler: QueryCompiler;
  readonly adapter: DialectAdapter;
  run<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>>;
  /** A statement of a hot path, which takes little time and so may share its connection with other requests'. */
  runQuick<Row>(sql: string, parameters: readonly unknown[]): Promise<QueryResult<Row>>;
  /** A write whose outcome the caller does not read. Like the three below, it may fail a later step instead of itself. */
  send(sql: string, parameters: readonly unknown[]): Promise<void>;
  writeBatches(batches: readonly RowBatch[]): Promise<void>;
  lockRows(table: string, ids: readonly string[], isShared: boolean): Promise<void>;
  lockName(name: string): Promise<void>;
  nextSerial(): Promise<number>;
  lastSerial(): Promise<number>;
  resumeSerialAfter(last: number): Promise<void>;
  deferReferences(isDeferred: boolean): Promise<void>;
}

export interface Database {
  /** Sees all that is committed. */
  readonly reader: Db;
  /** One transaction. It resolves only once the commit is on disk. */
  write<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Many reads of one moment, for exports and checks. */
  snapshot<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Hands over each row of `changes` that any process commits from now on. Resolves to a function that stops it. */
  follow(listener: (payloads: unknown[]) => void, onError: (error: unknown) => void): Promise<() => Promise<void>>;
  close(): Promise<void>;
}

/** A list bound as one parameter, so that a statement is the same whatever the list's length. */
export class ValueList {
  constructor(readonly values: readonly string[]) {}
}

export const quoted = (name: string): string => `"${name}"`;

const OUTAGE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|57P|53300|SQLITE_BUSY|SQLITE_IOERR)/;

/** The database is down, restarting or overrun. The PostgreSQL driver gives a lost connection no code. */
export function isOutage(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return (
    OUTAGE.test(String(code)) ||
    /^(Connection terminated|timeout exceeded when|Client has encountered)/.test(String(message))
  );
}

export const isDiskFull = (error: unknown): boolean =>
  ['SQLITE_FULL', '53100', 'ENOSPC', 'EDQUOT'].includes(String((error as { code?: string }).code));

export function isUniqueViolation(error: unknown): boolean {
  const { code } = error as { code?: string };
  return code === '23505' || code === 'SQLITE_CONSTRAINT_UNIQUE' || code === 'SQLITE_CONSTRAINT_PRIMARYKEY';
}
