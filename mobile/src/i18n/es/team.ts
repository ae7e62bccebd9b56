import type { Translation } from '@shiftlark/domain/messages/translation';
import type { team as source } from '../en/team';

export const team: Translation<typeof source> = {
  overdueCount: '{{count}} con retraso',
  openInconsistencies_one: '{{count}} incidencia abierta',
  openInconsistencies_other: '{{count}} incidencias abiertas',
  notJoined: 'Aún no se ha unido',
  dayOff: 'Día libre',
  due: 'Entra a las {{time}}',
  overdue: '{{duration}} de retraso',
  stateCounts: { in: 'Dentro', out: 'Fuera', absent: 'Ausentes', not_yet_clocked: 'Sin fichar' },
  socketDown: 'Se ha cortado la conexión en directo. La lista se actualiza cada 5 segundos.',
  empty: {
    title: 'De momento, solo tú',
    adminHint: 'Invita a tu equipo para ver al momento quién está dentro, fuera o ausente.',
    managerHint: 'Las personas aparecerán aquí cuando un administrador las añada a tu equipo.',
    invite: 'Invitar a personas',
  },
  workDay: 'Jornada · {{date}}',
  form: {
    type: 'Tipo',
    date: 'Fecha',
    time: 'Hora',
    reasonPlaceholder: 'O escribe otro motivo',
    reasons: {
      forgot: 'Olvido',
      phone: 'Fallo del móvil',
      offSite: 'Trabajo externo',
      mistake: 'Fichaje por error',
      wrongTime: 'Hora incorrecta',
    },
    occurrence: {
      question: '¿A cuál de las {{time}} te refieres?',
      first: '{{time}}, la primera vez',
      firstHint: 'Antes del cambio de hora',
      second: '{{time}}, la segunda vez',
      secondHint: 'Después del cambio de hora',
    },
    suggestion: {
      in: 'Falta la entrada del {{date}}.',
      out: 'Falta la salida del {{date}}.',
      shift: 'Según el turno, sería a las {{time}}.',
      estimate: 'No había turno, así que {{time}} es solo una estimación.',
    },
    pairing: {
      in: 'Cuenta {{duration}} desde las {{time}}.',
      out: 'Cuenta {{duration}} hasta las {{time}}.',
      unpaired: 'Este fichaje no forma pareja con ningún otro, así que no cuenta horas.',
      long_pair: 'Son más de 16 horas seguidas.',
      splits_pair:
        'Divide una pareja que ya existe, así que el resto de ese tiempo deja de contar.',
      outMissing: 'Esta entrada no cuenta horas sin una salida.',
    },
  },
  addClock: {
    subtitle: 'Queda con tu nombre y el motivo',
    save: 'Guardar fichaje',
    confirmTitle: '¿Guardar este fichaje?',
    confirm: 'Guardar igualmente',
    saved: {
      in: 'Entrada a las {{time}} añadida',
      out: 'Salida a las {{time}} añadida',
    },
    cancel: 'Seguir editando',
  },
  correction: {
    subtitle: 'Cuenta cuando se apruebe',
    action: '¿Qué hacer con este fichaje?',
    actionHint: 'El original queda en tu historial, tachado.',
    change: 'Cambiarlo',
    remove: 'Quitarlo',
    send: 'Enviar para aprobación',
    sent: 'Corrección enviada para aprobación',
  },
};
