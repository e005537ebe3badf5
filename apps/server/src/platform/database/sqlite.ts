import { EventEmitter } from 'node:events';
import { Db } from './db';
import type { Database } from './engine';
import { SqliteConnection } from './sqlite-connection';
import { SqliteWriter, whenFree } from './sqlite-writer';

/** How soon a commit by another process reaches this one's sockets. */
const FOLLOW_EVERY_MS = 25;

/** Trade writes the same pages again and again, and a checkpoint copies each only once. */
const CHECKPOINT_AFTER_PAGES = 8_000;

export async function openSqlite(file: string): Promise<Database> {
  const writing = new SqliteConnection(file);
  // better-sqlite3 is built with a weaker default for WAL, which can lose the last commits in a power cut.
  for (const pragma of [
    'busy_timeout = 0',
    'journal_mode = wal',
    'synchronous = full',
    'foreign_keys = on',
    `wal_autocheckpoint = ${CHECKPOINT_AFTER_PAGES}`,
  ]) {
    await whenFree(() => writing.sqlite.pragma(pragma));
  }
  const reading = new SqliteConnection(file, { readonly: true });
  const commits = new EventEmitter();
  const writer = new SqliteWriter(writing, () => commits.emit('commit'));

  return {
    reader: new Db(reading),
    write: (work) => writer.write(work),

    async snapshot(work) {
      const own = new SqliteConnection(file, { readonly: true });
      try {
        // `verify` sorts whole ledgers, which would take gigabytes of memory.
        own.sqlite.pragma('temp_store = file');
        own.runNow('begin');
        return await work(new Db(own));
      } finally {
        own.sqlite.close();
      }
    },

    async follow(listener, onError) {
      let seen = reading.runNow<{ seq: number }>('select max(seq) as seq from changes').rows[0]?.seq ?? 0;
      const catchUp = () => {
        try {
          const { rows } = reading.runNow<{ seq: number; payload: unknown }>(
            'select seq, payload from changes where seq > ? order by seq',
            [seen],
          );
          seen = rows.at(-1)?.seq ?? seen;
          if (rows.length > 0) listener(rows.map((row) => row.payload));
        } catch (error) {
          onError(error);
        }
      };
      const timer = setInterval(catchUp, FOLLOW_EVERY_MS);
      commits.on('commit', catchUp);
      return async () => {
        clearInterval(timer);
        commits.off('commit', catchUp);
      };
    },

    async close() {
      await writer.finish();
      reading.sqlite.close();
      writing.sqlite.close();
    },
  };
}
