import type { Translation } from '@shiftlark/domain/messages/translation';
import type { alerts as source } from '../en/alerts';

export const alerts: Translation<typeof source> = {
  unreadCount_one: '{{count}} aviso sin leer',
  unreadCount_other: '{{count}} avisos sin leer',
  newCount_one: '{{count}} aviso nuevo',
  newCount_other: '{{count}} avisos nuevos',
  filters: {
    all: 'Todos',
    unread: 'Sin leer',
  },
  markRead: 'Marcar como leído: {{title}}',
  markAllRead: 'Marcar todos como leídos',
  todayAt: 'Hoy, {{time}}',
  yesterdayAt: 'Ayer, {{time}}',
  moduleOff: 'Función desactivada',
  empty: {
    all: {
      title: 'Aún no hay avisos',
      hint: 'Aquí verás las decisiones, las respuestas y las fechas clave.',
    },
    unread: {
      title: 'Estás al día',
      hint: 'Los avisos que ya has leído están en Todos.',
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
      'Puede que tu decisión no se haya guardado. Comprueba la conexión y vuelve a intentarlo.',
  },
  preferences: {
    open: 'Preferencias de notificación',
    channels: {
      push: 'En la aplicación',
      email: 'Por correo',
    },
    bannerDescription:
      'Un mensaje en pantalla en cuanto ocurre algo, mientras Shiftlark está abierto. Si está cerrado, no aparece nada.',
    pushDescription:
      'Una notificación en cuanto ocurre algo. Si Shiftlark está cerrado, puede que no llegue hasta que lo abras.',
    emailDescription:
      'Los avisos sin leer tras {{minutes}} minutos se envían a {{email}} en un solo mensaje, sin motivos ni importes.',
    permissionMissing:
      'Las notificaciones de Shiftlark están desactivadas en este móvil, así que solo verás mensajes en pantalla mientras esté abierto.',
    listNote: 'Elijas lo que elijas, todo queda en la lista de Avisos.',
    kinds: {
      request_new: 'Solicitudes por decidir',
      request_decided: 'Decisiones sobre tus solicitudes',
      reply: 'Respuestas y comentarios',
      inconsistency: 'Asistencia de tu equipo',
      doc_expiry: 'Fechas de caducidad',
      key_date: 'Próximas vacaciones',
    },
    emptyTitle: 'Nada que notificar',
    emptyHint: 'Tu empresa ha desactivado todos los módulos que envían avisos.',
  },
};
