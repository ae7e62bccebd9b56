import type { Language } from '../enums';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';
import type { Translation } from './translation';
import { createTranslator, type MessageParams } from './translator';

/** The words that both the app and the server show. */
export const SHARED_CATALOGS: Record<Language, Translation<typeof en>> = { en, pt, es };

export const translateShared = createTranslator(SHARED_CATALOGS);

export type ErrorCode = keyof typeof en.errors;

export interface ErrorDetail {
  code: ErrorCode;
  params?: MessageParams;
}

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(en.errors, text);
}

export function translateError({ code, params }: ErrorDetail, language: Language): string {
  return translateShared(language, `errors.${code}`, params);
}
