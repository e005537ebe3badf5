import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';

export const diskStore = (folder: string): FileStore => ({
  async put(key, bytes) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(join(folder, key), bytes, { flush: true, mode: 0o600 });
    // The file's name is durable only once its folder is.
    const entry = await open(folder);
    await entry.sync().finally(() => entry.close());
  },
  get: (key) => readFile(join(folder, key)),
  remove: (key) => rm(join(folder, key), { force: true }),
});
