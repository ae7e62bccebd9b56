import type { Translation } from '@shiftlark/domain/messages/translation';
import type { clocks as source } from '../en/clocks';

export const clocks: Translation<typeof source> = {
  myTitle: 'Mis fichajes',
  subtitle: 'Fichajes y horas',
  worked: '{{duration}} de trabajo',
  noClocks: 'Sin fichajes',
  now: 'ahora',
  shift: 'Turno {{times}}',
  emptyTitle: 'No hay fichajes este mes',
  askCorrection: 'Pedir una corrección',
  pendingSync: 'Pendiente de sincronizar',
  needsAttention: 'Requiere atención',
  voided: 'Anulado',
  manual: 'Manual',
  photo: 'Foto del fichaje',
  addedBy: 'Añadido por {{name}}',
  voidedBy: 'Anulado por {{name}}',
  clockAt: {
    in: 'Entrada a las {{time}}',
    out: 'Salida a las {{time}}',
  },
  failures: {
    location_denied:
      'Aún no puedes fichar: tu empresa exige la ubicación y Shiftlark no tiene permiso para usarla.',
    location_unavailable:
      'Aún no puedes fichar: no se ha encontrado tu ubicación. Comprueba que está activada o acércate a una ventana.',
    not_stored:
      'No se ha podido guardar el fichaje en este dispositivo. Libera espacio y vuelve a intentarlo.',
    camera_unavailable:
      'La cámara no se ha iniciado. Cierra otras aplicaciones que la usen y vuelve a intentarlo.',
    camera_denied:
      'Tu empresa exige una foto en cada fichaje y Shiftlark no tiene permiso para usar la cámara.',
  },
  queue: {
    duplicateDropped:
      'Se ha descartado tu fichaje de las {{time}}: ya hay otro a menos de un minuto.',
    refused: 'No se ha aceptado tu fichaje de las {{time}}.',
    pending_one:
      '{{count}} fichaje pendiente de sincronizar. Está guardado en este dispositivo y conserva su hora.',
    pending_other:
      '{{count}} fichajes pendientes de sincronizar. Están guardados en este dispositivo y conservan su hora.',
    syncNow: 'Enviar ya',
    unreadable:
      'No se puede leer un fichaje guardado en este dispositivo. Revisa tus fichajes y pide una corrección si falta alguno.',
    parked_one: '{{count}} fichaje requiere atención',
    parked_other: '{{count}} fichajes requieren atención',
    notCounted: 'Este fichaje no se ha aceptado, así que no cuenta.',
    discard: 'Descartar',
    discardTitle: '¿Descartar este fichaje?',
    discardMessage:
      'Solo existe en este dispositivo. Si trabajaste ese tiempo, pide antes una corrección.',
    signOutWarning_one:
      '{{count}} fichaje no se ha enviado. Se queda en este dispositivo y no cuenta hasta que vuelvas a iniciar sesión aquí.',
    signOutWarning_other:
      '{{count}} fichajes no se han enviado. Se quedan en este dispositivo y no cuentan hasta que vuelvas a iniciar sesión aquí.',
  },
  capture: {
    faceHint: 'Mantén la cara dentro del marco',
    shutter: 'Hacer foto',
    locating: 'Buscando tu ubicación…',
    located: 'Ubicación encontrada',
    deniedTitle: 'Permite la cámara para fichar',
  },
  detail: {
    title: 'Fichaje',
    workDay: 'Cuenta para la jornada',
    location: 'Ubicación',
    locationErased: 'Borrada tras el plazo de conservación',
    source: 'Origen',
    selfSource: 'Fichado en la aplicación',
    received: 'Recibido',
    confirmedBy: 'Confirmado por {{name}}',
    markHints: {
      synced_later:
        'El móvil lo envió más de 2 minutos después, normalmente por falta de cobertura.',
      clock_skew: 'La hora del móvil tenía más de 2 minutos de desfase al enviarlo.',
      future_dated: 'Su hora es más de 2 minutos posterior a la de recepción.',
      past_deadline: 'Se hizo mucho después del final previsto de la jornada.',
    },
    needsConfirmation: 'Un responsable debe confirmar o anular este fichaje antes de la nómina.',
    confirm: 'Confirmar',
    confirmed: 'Fichaje confirmado',
    void: 'Anular',
    voidTitle: '¿Anular este fichaje?',
    voidMessage: 'Deja de contar y queda en el historial con tu nombre y el motivo.',
    voided: 'Fichaje anulado',
  },
  emptyHint: 'Los días con fichajes aparecen aquí, con sus horas.',
  addMissingDay: 'Añadir un día que falta',
  todaySoFar: 'Hoy hasta ahora',
};
