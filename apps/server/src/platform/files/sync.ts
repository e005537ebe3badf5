import { open } from 'node:fs/promises';

/** Puts a file's bytes on disk or, given a folder, the names in it. */
export async function sync(path: string): Promise<void> {
  const entry = await open(path);
  await entry.sync().finally(() => entry.close());
}
