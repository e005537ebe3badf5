import { parseDecimal, parsePieces, phrase, type Phrase } from '../core';

/** Why a cell is refused. A reader gives this rather than a guess. */
export class Unreadable {
  constructor(readonly sentence: Phrase) {}
}

export const unreadable = (en: string, hi: string) => new Unreadable(phrase(en, hi));

/** How a file writes its numbers. */
export interface Spelling {
  /** True of a file with semicolons between its cells. */
  decimalComma: boolean;
  inPaise: boolean;
}

const IS_PLAIN = /^(?:\w[!-~]*(?: [!-~]+)*)?$/;

/** A cell without stray spaces, and without the wrappings that keep a spreadsheet from changing it. */
export const tidy = (cell: string): string =>
  IS_PLAIN.test(cell)
    ? cell
    : cell
        .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^="(.*)"$|^'([=+\-@].*|\d+)$/, '$1$2');

/** What two spellings of one name have in common. */
export const nameKeyOf = (name: string): string => tidy(name).normalize().toLowerCase();

export function readText(text: string): string | Unreadable {
  if (/^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#+)$/.test(text))
    return unreadable(`The spreadsheet shows the error ${text} here`, `स्प्रेडशीट में यहाँ ${text} त्रुटि है`);
  if (/\?{3}|\ufffd/.test(text))
    return unreadable(
      'Letters were lost when the file was saved. Save it as XLSX or CSV UTF-8',
      'फ़ाइल सहेजते समय अक्षर खो गए। इसे XLSX या CSV UTF-8 में सहेजें',
    );
  return text;
}

/** An SKU, barcode or phone number, whose every digit matters. */
export const readCode = (text: string): string | Unreadable =>
  /^\d([.,]\d+)?E\+\d+$|^\d[.,]\d+E\d\d$/i.test(text)
    ? unreadable(
        `Excel has shortened this to ${text}. Format the column as text and type it again`,
        `Excel ने इसे ${text} बना दिया है। कॉलम को टेक्स्ट बनाकर फिर से लिखें`,
      )
    : readText(text);

const notANumber = (text: string) => unreadable(`${text} is not a number`, `${text} संख्या नहीं है`);
const ambiguous = (text: string) =>
  unreadable(
    `${text} can be read in two ways. Write decimals with a point and thousands without a mark`,
    `${text} दो तरह पढ़ा जा सकता है। दशमलव के लिए बिंदु लगाएँ, हज़ार के लिए कुछ नहीं`,
  );

/** "1.23450E+03" is 1234.50. One whose digits stop short of the units, such as "1.2E+03", has been rounded. */
function withoutExponent(text: string): string {
  const [, lead, digits = '', exponent] = /^(-?\d)(?:\.(\d+))?E\+(\d\d?)$/i.exec(text) ?? [];
  const places = Number(exponent);
  return lead && digits.length >= places ? `${lead}${digits.slice(0, places)}.${digits.slice(places)}` : text;
}

function readHundredths(text: string, { decimalComma }: Spelling): number | Unreadable {
  if (/^\d{1,13}$/.test(text)) return Number(text) * 100;
  let figure = withoutExponent(text.normalize('NFKC'))
    .replace(/[०-९]/g, (digit) => String('०१२३४५६७८९'.indexOf(digit)))
    .replace(/^[−–]/, '-')
    .replace(/^\+/, '')
    .replace(/^([\d.,]+)-$/, '-$1')
    .replace(/(\d)[ '’](?=(\d\d[ '’])*\d{3}(\D|$))/g, '$1');
  if (!/^-?[\d.,]*\d\.?$/.test(figure)) return notANumber(text);
  if (decimalComma && /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(figure)) return ambiguous(text);
  if (decimalComma && /^-?(\d{1,3}(\.\d{2,3})*\.\d{3}|\d+),\d+$/.test(figure))
    figure = figure.replace(/\./g, '').replace(',', '.');
  const hundredths = parseDecimal(figure);
  if (hundredths !== undefined) return hundredths;
  if (/^-?[\d,]*\.\d{3,}$/.test(figure))
    return unreadable(`${text} has more than two decimals`, `${text} में दशमलव के बाद दो से ज़्यादा अंक हैं`);
  return figure.includes(',') ? ambiguous(text) : notANumber(text);
}

const PIECE = /\s*\/?\s*(nos?|pcs?|pieces?|units?|each|ea|नग)\.?$/i;
// A file saved as Windows-1252 has "?" where the rupee sign was.
const CURRENCY = /(^|^[-−–(])\s*(?:₹|\?|rs\.?|inr|रु\.?)\s*|\s*(?:₹|rs\.?|inr|\/-)$/gi;

/** Rupees as paise. Brackets, or Tally's "Cr", make them negative. */
export function readMoney(text: string, spelling: Spelling): number | Unreadable {
  const figure = text
    .replace(/\s*[cd]r\.?$/i, '')
    .replace(PIECE, '')
    .replace(CURRENCY, '$1');
  const hundredths = readHundredths(figure.replace(/^\((.*)\)$/, '-$1'), spelling);
  if (hundredths instanceof Unreadable) return hundredths;
  const signed = /cr\.?$/i.test(text) ? -Math.abs(hundredths) : hundredths;
  if (!spelling.inPaise) return signed;
  return signed % 100 === 0 ? signed / 100 : unreadable(`${text} is finer than a paisa`, `${text} एक पैसे से भी छोटा है`);
}

/** GST's rates as fractions, which is how a percent cell looks once it has lost its format. */
const FRACTIONS_BPS = [3, 5, 12, 18, 28, 40];

/** A percent as basis points. */
export function readPercent(text: string, spelling: Spelling): number | Unreadable {
  if (/^(exempt(ed)?|nil( rated)?)$/i.test(text)) return 0;
  const rateBps = readHundredths(text.replace(/^i?gst\s*@?\s*|\s*%$/gi, ''), spelling);
  if (rateBps instanceof Unreadable || text.endsWith('%') || !FRACTIONS_BPS.includes(rateBps)) return rateBps;
  return unreadable(
    `${text} may mean ${rateBps}%. Write it with a percent sign`,
    `${text} का मतलब ${rateBps}% भी हो सकता है। इसे % के साथ लिखें`,
  );
}

export function readCount(text: string, spelling: Spelling): number | Unreadable {
  // Marg writes a case of ten as "1*10".
  const hundredths = readHundredths(text.replace(/^1\s*[*x×]\s*|\s*days?$/gi, '').replace(PIECE, ''), spelling);
  if (hundredths instanceof Unreadable) return hundredths;
  return hundredths % 100 === 0
    ? hundredths / 100
    : unreadable(`${text} is not a whole number`, `${text} पूरी संख्या नहीं है`);
}

/** "40", "3 cs + 4", or a number with the product's own unit, as Tally writes it. */
export function readPieces(text: string, { unit, caseSize }: { unit: string; caseSize: number }, spelling: Spelling) {
  const figure = text.toLowerCase().endsWith(unit.toLowerCase()) ? text.slice(0, -unit.length).trim() : text;
  const count = readCount(figure, spelling);
  return count instanceof Unreadable
    ? ((/\+|cs?|पेटी/i.test(text) ? parsePieces(text, caseSize) : undefined) ?? count)
    : count;
}

export function readFlag(text: string): boolean | Unreadable {
  if (/^(y|yes|true|1|active|हाँ|हां)$/i.test(text)) return true;
  if (/^(n|no|false|0|inactive|नहीं)$/i.test(text)) return false;
  return unreadable(`Write yes or no, not ${text}`, `${text} की जगह हाँ या नहीं लिखें`);
}
