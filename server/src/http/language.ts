import { LANGUAGES, type Language } from '@shiftlark/domain/enums';
import type { FastifyRequest } from 'fastify';

/** The first language of `Accept-Language`, or English if that is not a supported one. */
export function getRequestLanguage(request: FastifyRequest): Language {
  const header = request.headers['accept-language'];
  return LANGUAGES.find((language) => header?.startsWith(language)) ?? 'en';
}
