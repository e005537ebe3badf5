import { HEADER_SEARCH_ROWS, importRefusals, type ImportKind } from '@dms/domain/imports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { bestReading, rowCollector, type Sheet } from './sheet';

const DELIMITERS = [',', '\t', ';', '|'];
const includeEncodings = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

const textOf = (bytes: Uint8Array): string =>
  iconv.decode(bytes, String(chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length }).encoding));

export function readCsv(kind: ImportKind, bytes: Uint8Array): Sheet {
  const text = textOf(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.\n/i, '')
    .replace(/\u001a\n?$/, '');
  const read = (
    delimiter: string,
    onRow: (number: number, step: Papa.ParseStepResult<string[]>, parser: Papa.Parser) => void,
  ) => {
    let number = 0;
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      fastMode: false,
      step: (step, parser) => onRow(++number, step, parser),
    });
  };

  const tops = DELIMITERS.map((delimiter) => {
    const { rows, add } = rowCollector(kind);
    read(delimiter, (number, { data }, parser) =>
      rows.length < HEADER_SEARCH_ROWS ? add(number, data) : parser.abort(),
    );
    return { delimiter, rows };
  });
  const { delimiter = ',' } = bestReading(kind, tops) ?? {};

  const { rows, add } = rowCollector(kind);
  read(delimiter, (number, { data, errors }) => {
    if (errors.length > 0) throw importRefusals.brokenQuotes(number);
    add(number, data);
  });
  return { rows, delimiter };
}
