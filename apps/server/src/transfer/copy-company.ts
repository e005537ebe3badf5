import { sql } from 'kysely';
import { findCompany } from '../features/accounts';
import { copyTables, type Database, type Db, type Place } from '../platform/database';
import { OperatorError } from '../platform/operator-error';
import { tables } from '../schema';
import { openMigrated } from '../schema/open';

export async function withDatabase<Result>(
  place: Place,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openMigrated(place);
  return work(database).finally(() => database.close());
}

export async function refuseIfInUse(db: Db): Promise<void> {
  const company = await findCompany(db);
  if (!company) return;
  throw new OperatorError(
    `That database already holds ${company.name || 'a company'}, and nothing is overwritten. Name an empty data folder or database.`,
  );
}

export async function refuseIfEmpty(db: Db): Promise<void> {
  if (!(await findCompany(db)))
    throw new OperatorError('There is no company here. Check DMS_DATA_DIR and DATABASE_URL.');
}

/** Copies one moment of a company into an empty database, all or nothing. */
export const copyCompany = (from: Database, to: Place): Promise<void> =>
  withDatabase(to, async (target) => {
    await target.write(async (db) => {
      await db.lockName('company');
      await refuseIfInUse(db);
      await from.snapshot((snapshot) => copyTables(snapshot, db, tables));
    });
    if (to.databaseUrl) await sql`analyze`.execute(target.reader);
  });
