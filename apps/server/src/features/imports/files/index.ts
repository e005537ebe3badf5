import { found, Refusal } from '@dms/domain/core';
import { cellsOf, findHeader, importLimits, importRefusals, type ImportKind } from '@dms/domain/imports';
import type { Sheet } from './sheet';

export type { Sheet } from './sheet';

async function readByContent(kind: ImportKind, bytes: Uint8Array): Promise<Sheet> {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  const isZip = signature === '504b0304';
  const isOldExcel = signature === 'd0cf11e0';
  if (!isZip && !isOldExcel) return (await import('./read-csv')).readCsv(kind, bytes);
  const { checkUnpackedSize, readWorkbook } = await import('./read-workbook');
  if (isZip) await checkUnpackedSize(bytes);
  return readWorkbook(kind, bytes);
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
