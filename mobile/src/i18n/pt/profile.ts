import type { Translation } from '@shiftlark/domain/messages/translation';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {
  manager: 'Gestor',
  employeeNumber: 'Número de colaborador',
  preferences: 'Preferências',
  appearance: 'Aspeto',
  appearances: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Escuro',
  },
  language: 'Idioma',
  systemLanguage: 'Igual ao dispositivo',
  signOut: 'Terminar sessão',
  signOutTitle: 'Terminar sessão?',
  signOutMessage: 'Vai precisar de um novo código por e-mail para voltar a entrar.',
  notifications: 'Notificações',
  notificationsHint: 'O que recebe e como',
  privacy: 'Privacidade e conta',
  privacyHint: 'Os seus dados e quem os vê',
};
