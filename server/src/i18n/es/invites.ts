import type { Translation } from '@shiftlark/domain/messages/translation';
import type { invites as source } from '../en/invites';

export const invites: Translation<typeof source> = {
  subject: 'Únete a {{companyName}} en Shiftlark',
  body: 'Hola, {{displayName}}:\n\n{{inviterName}} te ha invitado a unirte a {{companyName}} en Shiftlark, la aplicación de fichajes, solicitudes y horarios.\n\nAbre la aplicación, o entra en {{appUrl}}, e inicia sesión como {{email}}. Después escribe este código de invitación:\n\n{{code}}\n\nSirve una vez, hasta el {{expiry}}. Si no lo esperabas, ignora este correo.',
};
