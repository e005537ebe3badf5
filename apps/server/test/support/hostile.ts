import * as z from 'zod';

interface Shape {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: Shape[];
  properties?: Record<string, Shape>;
  items?: Shape;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
}

const MARKUP = `=1+1 '"; -- %_\\ <b>&\r\n हिं 😀`;
const MOST_ITEMS_TRIED = 2_001;

/** Values that break a field's type, and values at and just past each of its bounds. */
function* valuesFor(shape: Shape, usual: unknown): Generator<unknown> {
  if (shape.anyOf) {
    for (const option of shape.anyOf.filter(({ type }) => type !== 'null')) yield* valuesFor(option, usual);
  } else if (shape.enum) {
    yield* [...shape.enum.slice(0, 8), 'constructor'];
  } else if (shape.type === 'string' && shape.format?.startsWith('date')) {
    const time = shape.format === 'date' ? '' : 'T23:59:59Z';
    yield* ['2000-01-01', '2099-12-31', '2027-02-30', '0000-01-01', '9999-12-31'].map((date) => date + time);
  } else if (shape.type === 'string') {
    const most = shape.maxLength ?? 300;
    yield* ['', 'a\0', MARKUP, '__proto__', 'क'.repeat(most), 'x'.repeat(most + 1), 7];
  } else if (shape.type === 'integer' || shape.type === 'number') {
    yield* [0, -1, 0.5, 1e11, 2 ** 53, shape.maximum ?? 1e308, shape.minimum ?? -1e308, 'NaN'];
  } else if (shape.type === 'array') {
    const [item] = (usual ?? []) as unknown[];
    yield* [[], [item, item], Array(Math.min((shape.maxItems ?? Infinity) + 1, MOST_ITEMS_TRIED)).fill(item), {}];
    for (const value of valuesFor(shape.items ?? {}, item)) yield [value];
  } else if (shape.type === 'object') {
    yield* [[], 'x'];
    for (const [name, field] of Object.entries(shape.properties ?? {})) {
      const fields = (usual ?? {}) as Record<string, unknown>;
      for (const value of [null, ...valuesFor(field, fields[name])]) yield { ...fields, [name]: value };
    }
  } else {
    yield* [true, false, 'x'];
  }
}

/** A good request, spoiled in one place at a time, in every way that its schema suggests. */
export function spoilings(input: z.ZodType, path: string, good: object): object[] {
  const shape = z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' }) as Shape;
  const params = Array.from(path.matchAll(/:(\w+)/g), ([, name]) => [name, { type: 'string', maxLength: 64 }]);
  const whole = { ...shape, properties: { ...shape.properties, ...Object.fromEntries(params) } };
  return [...valuesFor(whole, good)].slice(2) as object[];
}

/** Bodies that no schema is needed to refuse. */
export const malformedBodies = [
  '{"lines":',
  '[]',
  '"text"',
  '{"__proto__":{"admin":true}}',
  `${'['.repeat(100_000)}${']'.repeat(100_000)}`,
];
