import { pino } from 'pino';
import type { Settings } from './settings';

/** Drivers hang rows, parameters and connection settings on their errors, so only these parts are logged. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as { code?: unknown }).code,
    stack: error.stack,
    cause: error.cause && describeError(error.cause),
    errors: error instanceof AggregateError ? error.errors.map(describeError) : undefined,
  };
}

/** One JSON object to a line, on standard output. */
export const openLog = ({ logLevel }: Settings) =>
  pino({
    level: logLevel,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: describeError },
  });
