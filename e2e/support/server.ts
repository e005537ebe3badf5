import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { firstRunSettings } from '../../apps/server/test/support/network';
import { launch, runToEnd } from '../../bench/support/launch';

const BUNDLE = 'dist/main.js';

/** Runs the checkout's server as its own process, on a free loopback port and an empty folder. */
export async function startRealServer(
  root: string,
  settings: Record<string, string> = {},
  command: 'serve' | 'demo' = 'serve',
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'dms-screens-'));
  const env = {
    ...process.env,
    ...firstRunSettings,
    HOST: '127.0.0.1',
    PORT: '0',
    DATABASE_URL: '',
    // Suites start a server for each test, side by side.
    DMS_PROCESSES: '1',
    DMS_DATA_DIR: dataDir,
    DMS_WEB_DIR: process.env.DMS_WEB_DIR ?? join(root, 'apps/mobile/dist/web'),
    ...settings,
  };
  const { url, stop, output } = await launch(BUNDLE, command, { cwd: root, env });

  return {
    url,
    stop,
    /** Stops the server, and fails unless stock and money add up. */
    async finish() {
      await stop();
      for (const logged of output.filter((line) => line.startsWith('{'))) process.stdout.write(`${logged}\n`);
      const DMS_DATA_DIR = command === 'demo' ? join(dataDir, 'demo') : dataDir;
      await runToEnd(BUNDLE, ['verify'], { cwd: root, env: { ...env, DMS_DATA_DIR } }).finally(() =>
        rm(dataDir, { recursive: true }),
      );
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
