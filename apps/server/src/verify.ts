import { checks } from './features';
import type { Database } from './platform/database';

/** Runs every check on one moment of the database, so that it can run beside a busy server. */
export function verify(database: Database) {
  return database.snapshot(async (db) => {
    const results = [];
    for (const { holds, breaches } of checks) results.push({ holds, breaches: await breaches(db) });
    return results;
  });
}
