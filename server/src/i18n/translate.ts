import { createTranslator } from '@shiftlark/domain/messages/translator';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

/** Translates e-mails, exports and the words shared with the app. */
export const translate = createTranslator({ en, pt, es });
