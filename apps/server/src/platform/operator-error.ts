import { Refusal } from '@dms/domain/core';

/** Something that the operator can put right. The command line prints its message, without a stack. */
export class OperatorError extends Error {}

/** Drivers and the system give their errors a code: a port in use, a wrong password, no such database. */
export function explainToOperator(error: unknown): string | undefined {
  if (error instanceof OperatorError || error instanceof Refusal) return error.message;
  const { code, message } = error as { code?: unknown; message?: string };
  return typeof code === 'string' && !code.startsWith('ERR_') ? message || code : undefined;
}
