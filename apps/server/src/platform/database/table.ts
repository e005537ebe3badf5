import type { Generated } from 'kysely';

export type ColumnKind = 'text' | 'bigint' | 'boolean' | 'json';

export interface Column<Value> {
  kind: ColumnKind;
  isNullable?: true;
  references?: string;
  initial?: string | number | boolean;
  /** Carries the type only. */
  value?: Value;
}

export const text: Column<string> = { kind: 'text' };
/** Paise, basis points or pieces. */
export const int: Column<number> = { kind: 'bigint' };
export const bool: Column<boolean> = { kind: 'boolean' };
/** ISO 8601 in UTC, which sorts as text. */
export const instant = text;
/** `YYYY-MM-DD` in India. */
export const date = text;
export const json = <Value>(): Column<Value> => ({ kind: 'json' });
export const oneOf = <Value extends string>(): Column<Value> => ({ kind: 'text' });
export const idOf = (tableName: string): Column<string> => ({ kind: 'text', references: tableName });
export const nullable = <Value>(column: Column<Value>): Column<Value | null> => ({ ...column, isNullable: true });
export const initially = <Value>(initial: Value & Column<Value>['initial'], column: Column<Value>) =>
  ({ ...column, initial }) as Column<Generated<Value>>;

export interface Index<Name> {
  on: Name[];
  unique?: true;
  where?: string;
}

export interface TableShape<Name = string> {
  /** The primary key; `id` unless given. */
  key?: Name[];
  indexes?: Index<Name>[];
  /** SQL conditions that repeat the invariants. */
  checks?: string[];
  /** Rows of more than a few hundred bytes, which SQLite stores better apart from their key. */
  wide?: true;
}

export interface Table<Columns = Record<string, Column<unknown>>> extends TableShape {
  columns: Columns;
}

/** One definition gives both the table on either database and its rows' type. */
export const table = <Columns extends Record<string, Column<unknown>>>(
  columns: Columns,
  shape: TableShape<keyof Columns & string> = {},
): Table<Columns> => ({ columns, ...shape });

export type RowsOf<Definitions extends Record<string, Table>> = {
  [Name in keyof Definitions]: {
    [Key in keyof Definitions[Name]['columns']]: Definitions[Name]['columns'][Key] extends Column<infer Value>
      ? Value
      : never;
  };
};
