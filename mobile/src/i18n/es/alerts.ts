import type { Translation } from '@shiftlark/domain/messages/translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  title: 'Alertas',
  unreadCount_one: '{{count}} alerta sin leer',
  unreadCount_other: '{{count}} alertas sin leer',
  newCount_one: '{{count}} alerta nueva',
  newCount_other: '{{count}} alertas nuevas',
  filters: {
    all: 'Todas',
    unread: 'Sin leer',
  },
  markRead: 'Marcar como leída: {{title}}',
  markAllRead: 'Marcar todas como leídas',
  todayAt: 'Hoy, {{time}}',
  yesterdayAt: 'Ayer, {{time}}',
  moduleOff: 'Función desactivada',
  empty: {
    all: {
      title: 'Aún no hay alertas',
      hint: 'Aquí verás las decisiones, las respuestas y las fechas clave.',
    },
    unread: {
      title: 'Estás al día',
      hint: 'Las alertas que ya has leído están en Todas.',
    },
  },
  notification: 'Notificación',
  dismiss: 'Descartar',
  kinds: {
    request_new: 'Solicitud por decidir',
    request_decided: 'Solicitud resuelta',
    reply: 'Nuevo comentario',
    inconsistency: 'Asistencia',
    doc_expiry: 'Fecha de caducidad',
    key_date: 'Próximas vacaciones',
  },
  decision: {
    failedTitle: 'Revisa esta solicitud',
    reasonMissing: 'Escribe un motivo para rechazar. La solicitud sigue pendiente.',
    unconfirmed:
      'Puede que tu decisión no se haya guardado. Comprueba la conexión e inténtalo de nuevo.',
  },
  preferences: {
    open: 'Preferencias de notificación',
    channels: {
      push: 'En la aplicación',
      email: 'Por correo',
    },
    bannerDescription:
      'Un aviso en cuanto ocurre algo, mientras Shiftlark está abierto. Si está cerrado, no aparece nada.',
    pushDescription:
      'Una notificación en cuanto ocurre algo. Si Shiftlark está cerrado, puede que no llegue hasta que lo abras.',
    emailDescription:
      'Las alertas sin leer tras {{minutes}} minutos se envían a {{email}} en un solo mensaje, sin motivos ni importes.',
    permissionMissing:
      'Las notificaciones de Shiftlark están desactivadas en este teléfono, así que solo verás avisos mientras esté abierto.',
    listNote: 'Elijas lo que elijas, todas las alertas aparecen en Alertas.',
    kinds: {
      request_new: 'Solicitudes por decidir',
      request_decided: 'Decisiones sobre tus solicitudes',
      reply: 'Respuestas y comentarios',
      inconsistency: 'Asistencia de tu equipo',
      doc_expiry: 'Fechas de caducidad',
      key_date: 'Próximas vacaciones',
    },
  },
};
