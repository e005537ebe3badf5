import { createWriteStream } from 'node:fs';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { nameOf, type Input, type Language, type Output, type Route } from '@dms/domain/core';
import { readerFor, type Caller, type Reader, type Task } from './context';
import type { Call, Endpoint } from './endpoint';

type Content = Uint8Array | string | AsyncIterable<Uint8Array | string>;

export class Download {
  constructor(
    readonly fileName: string,
    readonly contentType: string,
    readonly content: Content,
  ) {}
}

/** Sends a file that already exists. */
export const storedDownload = <R extends Route>(
  route: R,
  find: (call: Call, input: Input<R>) => Promise<Download>,
): Endpoint<R> => ({
  route,
  run: (call, input) => find(call, input) as Promise<Output<R>>,
});

/**
 * Writes a file in the background, from one moment of the database. It goes to disk first, so that a slow phone holds
 * neither memory nor a snapshot, and a refusal halfway is still a proper error.
 */
export function download<R extends Route>(
  route: R,
  write: (reader: Reader, input: Input<R>) => Promise<Download>,
): Endpoint<R> {
  interface Order {
    caller: Caller;
    language: Language;
    input: Input<R>;
    path: string;
  }
  const task: Task<Order, Omit<Download, 'content'>> = {
    name: nameOf(route),
    run: (services, { caller, language, input, path }) =>
      services.database.snapshot(async (db) => {
        const { content, fileName, contentType } = await write(readerFor(services, caller, language, db), input);
        await pipeline(
          typeof content === 'string' || content instanceof Uint8Array ? [content] : content,
          createWriteStream(path),
        );
        return { fileName, contentType };
      }),
  };
  const endpoint = storedDownload(route, async ({ services, caller, language }, input) => {
    const folder = await mkdtemp(join(tmpdir(), 'dms-download-'));
    try {
      const path = join(folder, 'content');
      const { fileName, contentType } = await services.inBackground(task, { caller, language, input, path });
      return new Download(fileName, contentType, (await open(path)).createReadStream());
    } finally {
      await rm(folder, { recursive: true });
    }
  });
  return { ...endpoint, task };
}
