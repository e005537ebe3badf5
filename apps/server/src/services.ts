import { reactions } from './features';
import type { Services } from './platform/commands';
import { commandScanner, openFiles } from './platform/files';
import type { Settings } from './platform/settings';
import { openMigrated } from './schema/open';

export interface ServiceOptions {
  clock?: () => Date;
  /** Without it, long work runs on the calling thread, which suits a command line. */
  inBackground?: Services['inBackground'];
}

export async function openServices(settings: Settings, options: ServiceOptions = {}): Promise<Services> {
  const database = await openMigrated(settings);
  const services: Services = {
    database,
    files: await openFiles(settings),
    scan: settings.scanCommand ? commandScanner(settings.scanCommand) : undefined,
    clock: options.clock ?? (() => new Date()),
    reactions,
    inBackground: options.inBackground ?? ((task, input) => task.run(services, input)),
  };
  return services;
}
