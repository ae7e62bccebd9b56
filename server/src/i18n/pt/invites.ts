import type { Translation } from '@shiftlark/domain/messages/translation';
import type { invites as source } from '../en/invites';

export const invites: Translation<typeof source> = {
  subject: 'Junte-se a {{companyName}} no Shiftlark',
  body: 'Olá, {{displayName}},\n\n{{inviterName}} enviou-lhe um convite para se juntar a {{companyName}} no Shiftlark, a aplicação de ponto, pedidos e horários.\n\nAbra a aplicação, ou aceda a {{appUrl}}, e inicie sessão como {{email}}. Depois, introduza este código do convite:\n\n{{code}}\n\nFunciona uma vez, até {{expiry}}. Se não o esperava, ignore este e-mail.',
};
