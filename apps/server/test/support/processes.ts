import { onTestFinished } from 'vitest';
import { spawnServer, type Variables } from '../../../../bench/support/server';
import { firstRunSettings } from './network';

export { runCommand } from '../../../../bench/support/server';

/** The built server as an operator runs it, until the test ends. */
export async function serve(variables: Variables) {
  const server = await spawnServer({ ...firstRunSettings, DMS_PROCESSES: '1', ...variables });
  onTestFinished(async () => void (await server.stop()));
  return server;
}
