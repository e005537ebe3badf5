import { Kysely, type DatabaseConnection, type Dialect, type Insertable, type Selectable } from 'kysely';
import type { Tables } from '../../schema';
import { quoted, type Connection } from './engine';

export type TableName = keyof Tables;
export type Row<Name extends TableName> = Selectable<Tables[Name]>;
export type NewRow<Name extends TableName> = Insertable<Tables[Name]>;
type ColumnOf<Name extends TableName> = keyof Tables[Name] & string;

interface Merge<Name extends TableName> {
  key: ColumnOf<Name>[];
  /** Columns that take the new value. */
  set?: ColumnOf<Name>[];
  /** Columns that grow by the new value. */
  add?: ColumnOf<Name>[];
}

function dialectOver(connection: Connection): Dialect {
  const nothing = () => Promise.resolve();
  const unsupported = (): never => {
    throw new Error('Use Database.write for transactions, and page by key instead of streaming');
  };
  const link: DatabaseConnection = {
    executeQuery: ({ sql, parameters }) => connection.run(sql, parameters),
    streamQuery: unsupported,
  };
  return {
    createAdapter: () => connection.adapter,
    createQueryCompiler: () => connection.compiler,
    createIntrospector: unsupported,
    createDriver: () => ({
      init: nothing,
      destroy: nothing,
      acquireConnection: () => Promise.resolve(link),
      releaseConnection: nothing,
      beginTransaction: unsupported,
      commitTransaction: unsupported,
      rollbackTransaction: unsupported,
    }),
  };
}

/** Kysely, with writes of many rows that cost one round trip however many there are. Rows must share their columns. */
export class Db extends Kysely<Tables> {
  constructor(readonly link: Connection) {
    super({ dialect: dialectOver(link) });
  }

  insertRows<Name extends TableName>(table: Name, rows: readonly NewRow<Name>[]): Promise<void> {
    return this.link.writeBatches([{ table, rows }]);
  }

  /** Checks apply to each row as given, also when it is then merged. A key may come only once. */
  upsertRows<Name extends TableName>(table: Name, rows: readonly NewRow<Name>[], merge: Merge<Name>): Promise<void> {
    const changes = [
      ...(merge.set ?? []).map(quoted).map((column) => `${column} = excluded.${column}`),
      ...(merge.add ?? []).map(quoted).map((column) => `${column} = ${quoted(table)}.${column} + excluded.${column}`),
    ];
    const action = changes.length > 0 ? `update set ${changes.join(', ')}` : 'nothing';
    const onConflict = `on conflict (${merge.key.map(quoted).join(', ')}) do ${action}`;
    return this.link.writeBatches([{ table, rows, onConflict }]);
  }

  /** Sets each row's other columns where its `key` columns match. */
  updateRows<Name extends TableName>(
    table: Name,
    key: ColumnOf<Name>[],
    rows: readonly Partial<Row<Name>>[],
  ): Promise<void> {
    return this.link.writeBatches([{ table, rows, updateBy: key }]);
  }

  /** Holds rows until the commit, taking them in id order. Read their state afterwards. */
  lock(table: TableName, ids: readonly string[], { shared = false } = {}): Promise<void> {
    return this.link.lockRows(table, ids, shared);
  }

  /** Holds a name until the commit, for rules that have no row to lock. */
  lockName(name: string): Promise<void> {
    return this.link.lockName(name);
  }

  /** A number used once in the installation. It may skip, so that sellers never wait for each other. */
  nextSerial(): Promise<number> {
    return this.link.nextSerial();
  }
}
