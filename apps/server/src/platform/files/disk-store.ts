import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';
import { sync } from './sync';

export const diskStore = (folder: string): FileStore => ({
  async put(key, bytes) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, key), bytes, { flush: true, mode: 0o600 });
    await sync(folder);
  },
  get: (key) => readFile(join(folder, key)),
  remove: (key) => rm(join(folder, key), { force: true }),
});
