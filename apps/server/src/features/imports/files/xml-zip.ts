import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { importLimits, importRefusals } from '@dms/domain/imports';
import { Parser } from 'htmlparser2';
import yauzl from 'yauzl';

const MAX_ZIP_ENTRIES = 1_000;

/** Names come without their namespace's prefix. */
export interface XmlVisitor {
  open?(name: string, attributes: Record<string, string | undefined>): void;
  text?(text: string): void;
  close?(name: string): void;
  hasEnough?(): boolean;
}

/** Streams the part at a path through a visitor. A part that is not there has nothing in it. */
export type VisitPart = (path: string, visitor: XmlVisitor) => Promise<void>;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Holds a zip to the limit by the sizes that it states. A part that unpacks to more than it states is an error. */
export async function openXmlZip(bytes: Uint8Array): Promise<VisitPart> {
  const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  );
  if (zip.entryCount > MAX_ZIP_ENTRIES) throw importRefusals.notASheet();
  const entries = new Map<string, yauzl.Entry>();
  let unpacked = 0;
  for await (const [entry] of on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[yauzl.Entry]>) {
    unpacked += entry.uncompressedSize;
    entries.set(entry.fileName.toLowerCase(), entry);
  }
  if (unpacked > importLimits.unpackedBytes) throw importRefusals.unpacksTooLarge();
  const open = promisify<yauzl.Entry, Readable>(zip.openReadStream.bind(zip));

  return async (path, visitor) => {
    const entry = entries.get(path.toLowerCase());
    if (!entry) return;
    const parser = new Parser(
      {
        onopentag: (name, attributes) => visitor.open?.(localName(name), attributes),
        ontext: (text) => visitor.text?.(text),
        onclosetag: (name) => visitor.close?.(localName(name)),
      },
      { xmlMode: true },
    );
    for await (const chunk of (await open(entry)).setEncoding('utf8')) {
      parser.write(chunk as string);
      if (visitor.hasEnough?.()) return;
    }
    parser.end();
  };
}
