import * as z from 'zod';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isBlank = (value: unknown): boolean =>
  value == null ||
  (typeof value === 'string' && value.trim() === '') ||
  (isRecord(value) && Object.values(value).every(isBlank));

function unwrapped(schema: z.ZodType): z.ZodType {
  const wraps = schema instanceof z.ZodOptional || schema instanceof z.ZodNullable || schema instanceof z.ZodDefault;
  return wraps ? unwrapped(schema.unwrap() as z.ZodType) : schema;
}

/** Inputs hold empty text. This turns each blank into whichever of null, '' and "absent" its schema means by it. */
export function settleBlanks(schema: z.ZodType, value: unknown): unknown {
  if (value === undefined && schema.safeParse(undefined).success) return undefined;
  if (isBlank(value)) {
    for (const blank of [null, '', undefined]) if (schema.safeParse(blank).success) return blank;
  }
  const inner = unwrapped(schema);
  if (inner instanceof z.ZodArray && Array.isArray(value)) {
    return value.map((item) => settleBlanks(inner.element as z.ZodType, item));
  }
  if (inner instanceof z.ZodObject) {
    const typed = isRecord(value) ? value : {};
    const settled = Object.entries(inner.shape).map(([name, field]) => [name, settleBlanks(field, typed[name])]);
    return { ...typed, ...Object.fromEntries(settled) };
  }
  return isBlank(value) ? undefined : value;
}
