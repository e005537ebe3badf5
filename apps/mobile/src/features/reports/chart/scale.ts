const LEAST_STEP_PAISE = 100_00;

/** Round amounts up to at or above the greatest value, zero among them. A small dip below zero gets none of its own. */
export function ticksFor(values: readonly number[], steps = 4): number[] {
  const [least, most] = [Math.min(0, ...values), Math.max(1, ...values)];
  const rough = Math.max(LEAST_STEP_PAISE, (most - least) / steps);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.ceil(least / step);
  return Array.from({ length: Math.ceil(most / step) - first + 1 }, (_, index) => (first + index) * step);
}

/** At most `most` evenly spaced positions among `count`, always with the last. */
export function labelledPositions(count: number, most: number): number[] {
  const every = Math.ceil(count / most);
  return Array.from({ length: count }, (_, index) => index).filter((index) => (count - 1 - index) % every === 0);
}
