import { join } from 'node:path';
import { reactions } from './features';
import type { Services } from './platform/commands';
import { migrate, openDatabase } from './platform/database';
import { diskStore } from './platform/files/disk-store';
import type { Settings } from './platform/settings';
import { migrations } from './schema';

export interface ServiceOptions {
  clock?: () => Date;
  /** Without it, long work runs on the calling thread, which suits a command line. */
  inBackground?: Services['inBackground'];
}

export async function openServices(settings: Settings, options: ServiceOptions = {}): Promise<Services> {
  const database = await openDatabase(settings);
  await migrate(database, migrations).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  const services: Services = {
    database,
    files: diskStore(join(settings.dataDir, 'files')),
    clock: options.clock ?? (() => new Date()),
    reactions,
    inBackground: options.inBackground ?? ((task, input) => task.run(services, input)),
  };
  return services;
}
