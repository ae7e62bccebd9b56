import type { Translation } from '@shiftlark/domain/messages/translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  mailSubject_one: '{{count}} aviso sin leer en Shiftlark',
  mailSubject_other: '{{count}} avisos sin leer en Shiftlark',
  mailIntroduction: 'Novedades para ti en {{companyName}}:',
  mailRemainder: 'y {{count}} más',
  mailFooter:
    'Abre Shiftlark: {{url}}\n\nPara elegir qué avisos recibes por correo, ve a Perfil en la aplicación.',
};
