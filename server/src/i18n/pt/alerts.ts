import type { Translation } from '@shiftlark/domain/messages/translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  mailSubject_one: '{{count}} alerta por ler no Shiftlark',
  mailSubject_other: '{{count}} alertas por ler no Shiftlark',
  mailIntroduction: 'Novidades para si em {{companyName}}:',
  mailRemainder: 'e mais {{count}}',
  mailFooter:
    'Abra o Shiftlark: {{url}}\n\nPara escolher os alertas que recebe por e-mail, vá a Perfil na aplicação.',
};
