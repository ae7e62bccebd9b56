import type { Language } from '@shiftlark/domain/enums';
import { translateError } from '@shiftlark/domain/messages/catalog';
import type { ErrorResponse } from '@shiftlark/domain/schemas/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../core/errors';
import { getRequestLanguage } from './language';

/** Fastify and its plugins give their client errors a `statusCode`. */
type HttpError = Error & { statusCode?: number };

function toApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError(413, 'request_too_large');
  if (error.statusCode === 415) return new ApiError(415, 'unsupported_content_type');
  if (error.statusCode && error.statusCode < 500) return new ApiError(422, 'malformed_request');
  return new ApiError(500, 'internal_error');
}

export function buildErrorResponse(error: ApiError, language: Language): ErrorResponse {
  const body: ErrorResponse = { code: error.code, message: translateError(error, language) };
  if (error.fieldErrors) {
    const entries = Object.entries(error.fieldErrors);
    body.fields = Object.fromEntries(
      entries.map(([field, detail]) => [field, translateError(detail, language)]),
    );
  }
  return body;
}

export function sendError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error);
  if (apiError.status === 500) request.log.error({ err: error }, 'request failed');
  // A streamed download that fails before its first byte has already set these.
  reply.removeHeader('content-type').removeHeader('content-disposition');
  reply.status(apiError.status).send(buildErrorResponse(apiError, getRequestLanguage(request)));
}
