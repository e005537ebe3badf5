import { posix } from 'node:path';
import { HEADER_SEARCH_ROWS, importLimits, importRefusals, type ImportKind, type SheetRow } from '@dms/domain/imports';
import { SSF, utils } from '@e965/xlsx';
import { ERROR_CELL, spellerFor } from './number-cell';
import { bestReading, rowCollector, type Sheet } from './sheet';
import { openXmlZip, type VisitPart } from './xml-zip';

// The libraries that stream a workbook drop its cell formats, without which 18% is 0.18. Those that keep them hold
// every cell in memory. So the few parts that matter are streamed here.

const MAX_SHEETS_TRIED = 20;

const unescaped = (text: string) =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

async function readWorkbook(visit: VisitPart) {
  const paths = new Map<string | undefined, string>();
  await visit('xl/_rels/workbook.xml.rels', {
    open: (_, { Id, Target = '' }) => void paths.set(Id, posix.resolve('/xl', Target).slice(1)),
  });
  const book = { date1904: false, sheets: [] as { name: string; path: string }[] };
  await visit('xl/workbook.xml', {
    open(tag, attributes) {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (date1904 === '1' || date1904 === 'true') book.date1904 = true;
      const path = paths.get(Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1] ?? '');
      if (tag === 'sheet' && path && state === 'visible') book.sheets.push({ name, path });
    },
  });
  return book;
}

/** The number format of each cell style. */
async function readFormats(visit: VisitPart): Promise<string[]> {
  const codes: Record<string, string | undefined> = { ...SSF.get_table() };
  const formats: string[] = [];
  let list = '';
  await visit('xl/styles.xml', {
    open(tag, { numFmtId = '0', formatCode }) {
      if (['numFmts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(tag)) list = tag;
      else if (list === 'numFmts') codes[numFmtId] = formatCode;
      else if (list === 'cellXfs' && tag === 'xf') formats.push(codes[numFmtId] ?? 'General');
    },
  });
  return formats;
}

/** Gathers the text of a string or a cell: its `v` and `t` elements, but for pronunciation guides. */
function textGatherer() {
  let [text, isWanted, isGuide] = ['', false, false];
  return {
    open(tag: string) {
      isGuide ||= tag === 'rPh';
      isWanted = !isGuide && (tag === 't' || tag === 'v');
    },
    text: (piece: string) => void (text += isWanted ? piece : ''),
    close(tag: string) {
      isGuide &&= tag !== 'rPh';
      isWanted = false;
    },
    take(): string {
      const taken = text;
      text = '';
      return taken;
    },
  };
}

async function readSharedStrings(visit: VisitPart): Promise<string[]> {
  const strings: string[] = [];
  const gatherer = textGatherer();
  await visit('xl/sharedStrings.xml', {
    ...gatherer,
    close: (tag) => (tag === 'si' ? void strings.push(unescaped(gatherer.take())) : gatherer.close(tag)),
  });
  return strings;
}

export async function readXlsx(kind: ImportKind, bytes: Uint8Array): Promise<Sheet> {
  const visit = await openXmlZip(bytes);
  const { sheets, date1904 } = await readWorkbook(visit);
  if (sheets.length === 0) throw importRefusals.notASheet();
  const strings = await readSharedStrings(visit);
  const spellers = (await readFormats(visit)).map((format) => spellerFor(format, date1904));
  const plainly = spellerFor('General', date1904);

  function textOf(
    stored: string,
    { type, style, hasFormula }: { type: string; style: number; hasFormula: boolean },
  ): string {
    if (type === 'e' || (hasFormula && stored === '' && type !== 'str')) return ERROR_CELL;
    if (stored === '') return '';
    if (type === 's') return strings[Number(stored)] ?? ERROR_CELL;
    if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? (spellers[style] ?? plainly)(Number(stored)) : unescaped(stored);
  }

  async function rowsAt(path: string, enough = Infinity): Promise<SheetRow[]> {
    const { rows, add } = rowCollector(kind);
    const gatherer = textGatherer();
    let [number, column, cells] = [0, -1, [] as string[]];
    let cell = { type: 'n', style: 0, hasFormula: false };
    await visit(path, {
      open(tag, { r: place, t: type = 'n', s: style = '0' }) {
        if (tag === 'row') [number, column, cells] = [Number(place) || number + 1, -1, []];
        else if (tag === 'f') cell.hasFormula = true;
        else if (tag === 'c') {
          column = place ? utils.decode_cell(place).c : column + 1;
          cell = { type, style: Number(style), hasFormula: false };
        }
        gatherer.open(tag);
      },
      text: gatherer.text,
      close(tag) {
        gatherer.close(tag);
        if (tag === 'row') add(number, cells);
        if (tag !== 'c') return;
        const text = textOf(gatherer.take(), cell);
        if (column < importLimits.columns) cells[column] = text;
      },
      hasEnough: () => rows.length >= enough,
    });
    return rows;
  }

  const tops = [];
  // Sheets may share a part, which is then read only once.
  for (const sheet of new Map(sheets.slice(0, MAX_SHEETS_TRIED).map((listed) => [listed.path, listed])).values()) {
    const rows = await rowsAt(sheet.path, HEADER_SEARCH_ROWS);
    if (rows.length > 0) tops.push({ ...sheet, rows });
  }
  const { name, path = '' } = bestReading(kind, tops) ?? {};
  return { rows: await rowsAt(path), delimiter: null, chosenSheet: tops.length > 1 ? name : undefined };
}
