import { Refusal, type ErrorBody, type FieldProblem } from '@dms/domain/core';
import { useCommonText } from '../i18n/common';
import { currentLanguage } from '../i18n/language';

/** A request that failed, with a sentence to show. Its status is 0 when the server gave no answer. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: FieldProblem[];
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.details = body.details ?? {};
  }

  /** The server said no, so nothing changed. After any other failure a command may have been carried out. */
  get refused() {
    return this.status >= 400 && this.status < 500;
  }
}

export const offlineError = () => new ApiError(0, { code: 'offline', message: useCommonText.now('offline') });

export function messageOf(error: unknown): string {
  if (error instanceof Refusal) return error.sentence[currentLanguage()];
  return error instanceof ApiError ? error.message : useCommonText.now('fault');
}
