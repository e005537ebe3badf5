import { Writable } from 'node:stream';
import { on } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { HEADER_SEARCH_ROWS, importLimits, importRefusals, type ImportKind } from '@dms/domain/imports';
import { read, SSF, type CellObject } from '@e965/xlsx';
import yauzl from 'yauzl';
import { bestReading, rowCollector, type Sheet } from './sheet';

const MAX_ZIP_ENTRIES = 1_000;

/** Holds a zip to the limit by the sizes that it states, and then to those sizes, without keeping what it unpacks. */
export async function checkUnpackedSize(bytes: Uint8Array): Promise<void> {
  const zip = await promisify<Buffer, yauzl.ZipFile>(yauzl.fromBuffer)(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  );
  if (zip.entryCount > MAX_ZIP_ENTRIES) throw importRefusals.notASheet();
  const open = promisify<yauzl.Entry, NodeJS.ReadableStream>(zip.openReadStream.bind(zip));
  let unpacked = 0;
  for await (const [entry] of on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[yauzl.Entry]>) {
    unpacked += entry.uncompressedSize;
    if (unpacked > importLimits.unpackedBytes) throw importRefusals.unpacksTooLarge();
    await pipeline(await open(entry), new Writable({ write: (_chunk, _encoding, next) => next() }));
  }
}

/** Excel keeps 15 digits. What lies beyond them is the noise of binary fractions, or digits already lost. */
const figureOf = (value: number) =>
  Math.abs(value) >= 1e15 ? value.toExponential(2) : String(Number(value.toPrecision(15)));

/** A cell as text that says what the cell means, which is not always what it shows. */
function textOf({ t: type, v: value, z, f: formula }: CellObject, date1904: boolean): string {
  if (type === 'e' || (formula && value === undefined)) return '#VALUE!';
  if (typeof value !== 'number') return value === undefined ? '' : String(value);
  const format = String(z ?? 'General');
  const codes = format.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, '');
  if (SSF.is_date(format)) return SSF.format(/d/i.test(codes) ? 'yyyy-mm-dd' : 'mm/yyyy', value, { date1904 });
  if (codes.includes('%')) return `${figureOf(value * 100)}%`;
  const isPadded = /^00+$/.test(codes) && Number.isInteger(value);
  const isShortened = codes.includes('E+') && value % 10_000 === 0;
  if (isPadded || isShortened) return SSF.format(format, value);
  // Tally shows which side a balance is on in the cell's format alone.
  return /"\s*Cr\s*"/.test(format) && /Cr/.test(SSF.format(format, value)) ? `${figureOf(value)} Cr` : figureOf(value);
}

export function readWorkbook(kind: ImportKind, bytes: Uint8Array): Sheet {
  const { Sheets, SheetNames, Workbook } = read(bytes, { dense: true, cellNF: true, cellText: false, cellHTML: false });
  const date1904 = Workbook?.WBProps?.date1904 ?? false;
  const gridOf = (name: string): CellObject[][] => Sheets[name]?.['!data'] ?? [];
  const rowsOf = (grid: CellObject[][]) => {
    const { rows, add } = rowCollector(kind);
    grid.forEach((cells, index) => {
      add(
        index + 1,
        cells.slice(0, importLimits.columns).map((cell) => textOf(cell, date1904)),
      );
    });
    return rows;
  };
  const filled = SheetNames.filter((name, index) => !Workbook?.Sheets?.[index]?.Hidden && gridOf(name).length > 0);
  const name =
    bestReading(kind, filled, (candidate) => rowsOf(gridOf(candidate).slice(0, 2 * HEADER_SEARCH_ROWS))) ?? '';
  return { rows: rowsOf(gridOf(name)), delimiter: null, chosenSheet: filled.length > 1 ? name : undefined };
}
