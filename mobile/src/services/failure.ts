import type { ErrorResponse } from '@shiftlark/domain/schemas/common';
import { i18n } from '../i18n/i18n';

/** A failed operation, with a message for the user. Plain data, so that the store can hold it. */
export interface Failure extends ErrorResponse {
  /** Absent unless the answer came from the Shiftlark server. */
  status?: number;
}

export function isFailure(value: unknown): value is Failure {
  return (
    typeof value === 'object' &&
    value !== null &&
    !(value instanceof Error) &&
    'code' in value &&
    'message' in value
  );
}

/** Any other error is a bug: it is logged, and the user gets a general message. */
export function toFailure(error: unknown): Failure {
  if (isFailure(error)) return error;
  console.error(error);
  return { code: 'unexpected', message: i18n.t('common.unexpected') };
}

/** Whether sending the same request again can succeed. */
export function isRetryable({ status }: Failure): boolean {
  return status === undefined || status === 408 || status === 429 || status >= 500;
}

/** The message to show where the failure's fields are not on screen. */
export function getFailureMessage(failure: Failure): string {
  return Object.values(failure.fields ?? {})[0] ?? failure.message;
}

/** Cached data stays visible through a network error, but not once it is deleted or out of scope. */
export function isNotFound(error: unknown): boolean {
  return isFailure(error) && error.status === 404;
}
