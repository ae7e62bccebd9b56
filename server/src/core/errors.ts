import type { ErrorCode, ErrorDetail } from '@shiftlark/domain/messages/catalog';
import type { MessageParams } from '@shiftlark/domain/messages/translator';
import type { FieldErrors } from '@shiftlark/domain/schemas/issues';

type ErrorStatus = 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503;

/** A failure that the client is told about, in its language. `code` is the key of the message. */
export class ApiError extends Error implements ErrorDetail {
  constructor(
    readonly status: ErrorStatus,
    readonly code: ErrorCode,
    readonly params?: MessageParams,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(code);
  }
}

/** For a record that is missing or out of scope. The client cannot tell which. */
export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found');
}

/** A validation error that forms show under `field`. */
export function createFieldError(field: string, code: ErrorCode, params?: MessageParams): ApiError {
  return new ApiError(422, code, params, { [field]: { code, params } });
}
