import type { Translation } from '@shiftlark/domain/messages/translation';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  codeSubject: '{{code}} é o seu código Shiftlark',
  codeBody:
    'Introduza este código no Shiftlark para iniciar sessão:\n\n{{code}}\n\nFunciona uma vez, durante {{minutes}} minutos. Se não o pediu, ignore este e-mail.',
};
