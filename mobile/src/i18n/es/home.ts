import type { Translation } from '@shiftlark/domain/messages/translation';
import type { home as source } from '../en/home';

export const home: Translation<typeof source> = {
  greeting: 'Hola, {{name}}',
  clockButton: {
    in: 'Fichar entrada',
    out: 'Fichar salida',
  },
  clocked: {
    in: 'Entrada fichada a las {{time}}',
    out: 'Salida fichada a las {{time}}',
  },
  since: {
    in: 'Entraste a las {{time}}',
    out: 'Saliste a las {{time}}',
  },
  notClockedIn: 'Aún sin fichar',
  notLoaded: 'Tus fichajes aún no se han cargado',
  justStarted: 'Acabas de empezar',
  noHours: 'Hoy aún no hay horas',
  workedSoFar: '{{duration}} hasta ahora',
  noClockOut: 'Sin salida desde las {{time}}',
  correct: 'Corregir',
  noConnection: 'Sin conexión con el servidor. Puedes fichar igualmente.',
  shift: {
    none: 'No tienes turnos próximos',
    now: 'Turno en curso, {{times}}',
    today: 'Turno hoy, {{times}}',
    tomorrow: 'Turno mañana, {{times}}',
    later: 'Próximo turno: {{date}}, {{times}}',
  },
  location: {
    optional:
      'La ubicación está desactivada. Tu responsable tiene que revisar cada día que fiches sin ella.',
    required: 'La ubicación está desactivada y tu empresa la exige en cada fichaje.',
    turnOn: 'Activar',
    denied: 'Shiftlark no tiene permiso para usar tu ubicación.',
  },
  counts: {
    pendingApprovals: 'Por aprobar',
    pendingRequests: 'Pendientes',
    unreadAlerts: 'Avisos sin leer',
  },
};
