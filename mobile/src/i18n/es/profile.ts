import type { Translation } from '@shiftlark/domain/messages/translation';
import type { profile as source } from '../en/profile';

export const profile: Translation<typeof source> = {
  manager: 'Responsable',
  employeeNumber: 'Número de empleado',
  preferences: 'Preferencias',
  appearance: 'Apariencia',
  appearances: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  systemLanguage: 'Igual que el dispositivo',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Necesitarás un código nuevo por correo para volver a entrar.',
  notifications: 'Notificaciones',
  notificationsHint: 'Qué te llega y cómo',
  privacy: 'Privacidad y cuenta',
  privacyHint: 'Tus datos y quién los ve',
};
