export const WHOLE_BPS = 10_000;

/** `floor(a × b / divisor)` for whole numbers that are not negative, exact however large the product. */
export function shareFloor(a: number, b: number, divisor: number): number {
  const product = a * b;
  if (Number.isSafeInteger(product)) return (product - (product % divisor)) / divisor;
  return safe(Number((BigInt(a) * BigInt(b)) / BigInt(divisor)));
}

/** `round(a × b / divisor)`, half up. */
export const share = (a: number, b: number, divisor: number): number => Math.ceil(shareFloor(a, 2 * b, divisor) / 2);

export const percentOf = (paise: number, rateBps: number): number => share(paise, rateBps, WHOLE_BPS);

export function sumBy<T>(items: Iterable<T>, valueOf: (item: T) => number): number {
  let total = 0;
  for (const item of items) total += valueOf(item);
  return safe(total);
}

function safe(value: number): number {
  if (!Number.isSafeInteger(value)) throw new RangeError(`${value} is not an exact whole number`);
  return value;
}
