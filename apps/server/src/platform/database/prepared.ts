import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './db';
import { ValueList, type EngineName } from './engine';

class Slot {
  constructor(readonly name: string) {}
}

const slots = new Proxy({}, { get: (_, name: string) => new Slot(name) });

function bind(parameter: unknown, values: Record<string, unknown>): unknown {
  if (parameter instanceof Slot) return values[parameter.name];
  if (parameter instanceof ValueList && parameter.values instanceof Slot) {
    return new ValueList(values[parameter.values.name] as string[]);
  }
  return parameter;
}

/**
 * A query that is built once, for paths that run on every request: building costs more than SQLite takes to answer.
 * `build` gets stand-ins for the values, so it can pass them on but not look at them.
 */
export function prepared<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const compiled: Partial<Record<EngineName, CompiledQuery<Row>>> = {};
  return async (db: Db, values: Values): Promise<Row[]> => {
    const { sql, parameters, query } = (compiled[db.link.engine] ??= build(db, slots as Values).compile());
    const bound = parameters.map((parameter) => bind(parameter, values as Record<string, unknown>));
    if (query.kind === 'SelectQueryNode' || ('returning' in query && query.returning))
      return (await db.link.runQuick<Row>(sql, bound)).rows;
    await db.link.send(sql, bound);
    return [];
  };
}
