import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { firstRunSettings } from '../../apps/server/test/support/network';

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
  const server = spawn(process.execPath, [BUNDLE, command], {
    cwd: root,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error('The server stopped before it listened')));
    createInterface(server.stdout).on('line', (line) => {
      const [, address] = /^Listening on (\S+)/.exec(line) ?? [];
      if (address) resolve(address);
      else process.stdout.write(`${line}\n`);
    });
  });

  async function stop() {
    server.kill();
    await exited;
  }

  return {
    url,
    stop,
    /** Stops the server, and fails unless stock and money add up. */
    async finish() {
      await stop();
      const DMS_DATA_DIR = command === 'demo' ? join(dataDir, 'demo') : dataDir;
      await promisify(execFile)(process.execPath, [BUNDLE, 'verify'], { cwd: root, env: { ...env, DMS_DATA_DIR } })
        .catch(({ stdout, stderr }) => Promise.reject(new Error(`The books do not add up\n${stdout}${stderr}`)))
        .finally(() => rm(dataDir, { recursive: true }));
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;
