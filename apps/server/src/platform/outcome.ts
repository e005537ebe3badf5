import { Refusal } from '@dms/domain/core';

/** An error loses its class between threads and processes, so it travels as data. */
export type Outcome =
  { result: unknown } | { refusal: Refusal } | { fault: { message: string; stack?: string; code?: unknown } };

export async function outcomeOf(work: () => Promise<unknown>): Promise<Outcome> {
  try {
    return { result: await work() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: { ...error } as Refusal };
    const { message, stack, code } = error as Error & { code?: unknown };
    return { fault: { message, stack, code } };
  }
}

export function resultOf(outcome: Outcome): unknown {
  if ('fault' in outcome) throw Object.assign(new Error(), outcome.fault);
  if (!('refusal' in outcome)) return outcome.result;
  const { status, code, sentence } = outcome.refusal;
  throw Object.assign(new Refusal(status, code, sentence), outcome.refusal);
}
