import { found, Refusal } from '@dms/domain/core';
import { cellsOf, findHeader, importLimits, importRefusals, type ImportKind } from '@dms/domain/imports';
import type { Sheet } from './sheet';

export type { Sheet } from './sheet';

const ZIP = '504b0304';
const OLD_EXCEL = 'd0cf11e0';

async function readByContent(kind: ImportKind, bytes: Uint8Array): Promise<Sheet> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === ZIP) return (await import('./read-xlsx')).readXlsx(kind, bytes);
  if (signature === OLD_EXCEL) return (await import('./read-xls')).readXls(kind, bytes);
  return (await import('./read-csv')).readCsv(kind, bytes);
}

/** A file is judged by its content, never by its name. */
export async function readSheet(kind: ImportKind, bytes: Uint8Array): Promise<Sheet> {
  if (bytes.length > importLimits.fileBytes) throw importRefusals.sheetTooLarge();
  if (bytes.length === 0) throw importRefusals.emptySheet();
  const sheet = await readByContent(kind, bytes).catch((error: unknown) => {
    // The parsers throw plain errors at whatever is not a sheet.
    throw error instanceof Refusal ? error : importRefusals.notASheet();
  });
  if (findHeader(kind, sheet.rows).index + 1 >= sheet.rows.length) throw importRefusals.emptySheet();
  return sheet;
}

export const headersOf = (kind: ImportKind, { rows }: Sheet): string[] =>
  cellsOf(found(rows[findHeader(kind, rows).index]));
