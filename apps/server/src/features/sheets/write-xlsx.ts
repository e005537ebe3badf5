import { columnLetter } from '@dms/domain/imports';
import { Zip, ZipDeflate } from 'fflate';
import type { Cell, SheetColumn } from './cells';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

export const XLSX_TYPE = `${TYPE}.sheet`;

const looks = {
  text: { format: '@', width: 24 },
  count: { format: '0', width: 12 },
  money: { format: '#,##0.00', width: 16 },
  percent: { format: '0.00%', width: 12 },
  date: { format: 'dd/mm/yyyy', width: 12 },
  instant: { format: 'dd/mm/yyyy hh:mm', width: 18 },
};
const kinds = Object.keys(looks);
const FIRST_CUSTOM_FORMAT = 164;
const HEADER_STYLE = 1;
const styleOf = ({ kind }: SheetColumn) => HEADER_STYLE + 1 + kinds.indexOf(kind);

const relations = (...links: [type: string, target: string][]) =>
  `<Relationships xmlns="${PACKAGE}/relationships">${links.map(([type, target]) => `<Relationship Id="${type}" Type="${RELATIONS}/${type}" Target="${target}"/>`).join('')}</Relationships>`;

const fixedParts = {
  '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPE}.worksheet+xml"/></Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/_rels/workbook.xml.rels': relations(['worksheet', 'worksheets/sheet1.xml'], ['styles', 'styles.xml']),
  'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets><sheet name="Sheet1" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
  'xl/styles.xml': `<styleSheet xmlns="${MAIN}">
    <numFmts>${Object.values(looks)
      .map(({ format }, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT + index}" formatCode="${format}"/>`)
      .join('')}</numFmts>
    <fonts><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
    <fills><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
    <borders><border/></borders><cellStyleXfs><xf numFmtId="0" fontId="0"/></cellStyleXfs>
    <cellXfs><xf numFmtId="0" fontId="0"/><xf numFmtId="0" fontId="1" applyFont="1"/>${kinds.map((_, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT + index}" fontId="0" applyNumberFormat="1"/>`).join('')}</cellXfs></styleSheet>`,
};

// Excel reads "_x0041_" in a cell as "A", unless its underscore is spelt that way too.
const escaped = (text: string) =>
  text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');

function cellXml(cell: Cell, place: string, style: number): string {
  if (cell === null || cell === '') return '';
  return typeof cell === 'number'
    ? `<c r="${place}" s="${style}"><v>${cell}</v></c>`
    : `<c r="${place}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escaped(cell)}</t></is></c>`;
}

async function* sheetXml(columns: SheetColumn[], pages: AsyncIterable<Cell[][]>) {
  let number = 0;
  const rowXml = (cells: Cell[], style?: number) => {
    const row = ++number;
    return `<row r="${row}">${columns.map((column, index) => cellXml(cells[index] ?? null, columnLetter(index) + row, style ?? styleOf(column))).join('')}</row>`;
  };
  // A column's style also covers what is typed into it later, so that a template keeps the zeros of "0017".
  const widths = columns.map(
    (column, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${looks[column.kind].width}" style="${styleOf(column)}" customWidth="1"/>`,
  );
  yield `<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>`;
  yield `<cols>${widths.join('')}</cols><sheetData>${rowXml(
    columns.map(({ header }) => header),
    HEADER_STYLE,
  )}`;
  for await (const rows of pages) yield rows.map((cells) => rowXml(cells)).join('');
  yield '</sheetData></worksheet>';
}

/** Holds one page at a time, however many there are. */
export async function* writeXlsx(columns: SheetColumn[], pages: AsyncIterable<Cell[][]>): AsyncIterable<Uint8Array> {
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    packed.push(chunk);
  });
  const parts = [
    ...Object.entries(fixedParts).map(([name, xml]) => ({ name, pieces: [xml] })),
    { name: 'xl/worksheets/sheet1.xml', pieces: sheetXml(columns, pages) },
  ];
  for (const { name, pieces } of parts) {
    const part = new ZipDeflate(name, { level: 3 });
    zip.add(part);
    part.push(Buffer.from(PROLOG));
    for await (const piece of pieces) {
      part.push(Buffer.from(piece));
      yield* packed.splice(0);
    }
    part.push(new Uint8Array(), true);
  }
  zip.end();
  yield* packed;
}
