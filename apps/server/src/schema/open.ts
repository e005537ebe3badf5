import { migrate, openDatabase, type Database, type Place } from '../platform/database';
import { migrations } from '.';

/** Opens a database in this release's format. */
export async function openMigrated(place: Place): Promise<Database> {
  const database = await openDatabase(place);
  await migrate(database, migrations).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  return database;
}
