import * as z from 'zod';
import { isGstin, isPan, isStateCode } from './gst';
import { limits } from './limits';
import { WHOLE_BPS } from './money';
import { because } from './problems';

// PostgreSQL cannot store NUL or half a surrogate pair, and XML cannot carry control characters.
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff\ufffe\uffff]/u;

/** Text that may be empty. */
const anyText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), because('Remove the hidden characters', 'छिपे हुए अक्षर हटाएँ'));

const text = (maxLength: number) => anyText(maxLength).min(1);

const inOurEra = (date: string) => date >= '2000' && date < '2100';
const outOfEra = because('The year must be between 2000 and 2099', 'साल 2000 और 2099 के बीच होना चाहिए');

const id = text(64);

const paise = z
  .int()
  .nonnegative()
  .refine((value) => value <= limits.documentPaise, because('The limit is ₹100 crore', 'सीमा ₹100 करोड़ है'));

const pieces = z.int().nonnegative().max(limits.piecesPerLine);

const lines = <Line extends z.ZodType>(line: Line) => z.array(line).min(1).max(limits.linesPerOrder);

const upperCased = z.string().trim().toUpperCase();

/** The inputs that many routes and forms share. */
export const field = {
  id,
  text,
  anyText,
  name: text(120),
  reason: text(500),
  search: anyText(100),
  paise,
  positivePaise: paise.positive(),
  rateBps: z
    .int()
    .nonnegative()
    .refine((value) => value <= WHOLE_BPS, because('The limit is 100%', 'सीमा 100% है')),
  pieces,
  lines,
  productLines: lines(z.object({ productId: id, qty: pieces.positive() })),
  date: z.iso.date().refine(inOurEra, outOfEra),
  period: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/),
  /** Kept in UTC, so that instants compare as text. */
  instant: z.iso
    .datetime({ offset: true, abort: true })
    .refine(inOurEra, { ...outOfEra, abort: true })
    .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString())),
  /** A yes or no in a query string. */
  flag: z.union([z.boolean(), z.stringbool()]),
  stateCode: z.string().refine(isStateCode, because('Choose a state', 'राज्य चुनें')),
  gstin: upperCased.refine(
    isGstin,
    because('This GSTIN is not valid. Check each character', 'यह GSTIN मान्य नहीं है। हर अक्षर जाँचें'),
  ),
  pan: upperCased.refine(isPan, because('A PAN looks like ABCDE1234F', 'PAN ऐसा होता है: ABCDE1234F')),
  address: z.object({
    line: text(200),
    city: text(60),
    pin: z
      .string()
      .trim()
      .refine((pin) => /^[1-9]\d{5}$/.test(pin), because('A PIN code has six digits', 'पिन कोड छह अंकों का होता है')),
  }),
};

export type Address = z.infer<typeof field.address>;
export interface ProductQty {
  productId: string;
  qty: number;
}

/** Lines for the same product become one, in the order in which they first came. */
export function mergeLines(entered: readonly ProductQty[]): ProductQty[] {
  const merged = new Map<string, number>();
  for (const { productId, qty } of entered) merged.set(productId, (merged.get(productId) ?? 0) + qty);
  return Array.from(merged, ([productId, qty]) => ({ productId, qty }));
}
