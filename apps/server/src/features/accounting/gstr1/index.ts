import type { bookRoutes } from '@dms/domain/accounting';
import type { Input } from '@dms/domain/core';
import { Zip, ZipDeflate } from 'fflate';
import Papa from 'papaparse';
import { Download, type Reader } from '../../../platform/commands';
import type { WithLines } from '../../documents';
import { outwardDocuments, rangeLabel, rereadable } from '../postings';
import { sections, type Section } from './sections';

type Pages = AsyncIterable<WithLines[]>;

/** What a spreadsheet would run. A negative amount is only a number. */
const FORMULA = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;
const CHUNK_LENGTH = 64_000;

async function* csvOf(pages: Pages, { header, takes, rows }: Section) {
  async function* documents() {
    for await (const page of pages) yield* page.filter(takes);
  }
  let chunk = `${header}\r\n`;
  for await (const row of rows(documents())) {
    chunk += `${Papa.unparse([row], { escapeFormulae: FORMULA })}\r\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

async function* zipOf(pages: Pages) {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  for (const section of Object.values(sections)) {
    const file = new ZipDeflate(`${section.fileName}.csv`);
    zip.add(file);
    for await (const chunk of csvOf(pages, section)) {
      file.push(Buffer.from(chunk));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}

export async function exportGstr1(reader: Reader, { section, ...range }: Input<typeof bookRoutes.gstr1>) {
  const days = rangeLabel(reader, range);
  const pages = rereadable(() => outwardDocuments(reader, range));
  return section
    ? new Download(`GSTR-1 ${section} ${days}.csv`, 'text/csv; charset=utf-8', csvOf(pages, sections[section]))
    : new Download(`GSTR-1 ${days}.zip`, 'application/zip', zipOf(pages));
}
