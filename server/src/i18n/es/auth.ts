import type { Translation } from '@shiftlark/domain/messages/translation';
import type { auth as source } from '../en/auth';

export const auth: Translation<typeof source> = {
  codeSubject: '{{code}} es tu código de Shiftlark',
  codeBody:
    'Escribe este código en Shiftlark para iniciar sesión:\n\n{{code}}\n\nSirve una vez, durante {{minutes}} minutos. Si no lo has pedido, ignora este correo.',
};
