import type { Translation } from '../translation';
import type { attendance as source } from '../en/attendance';

export const attendance: Translation<typeof source> = {
  errors: {
    duplicate_clock: 'Ya hay un fichaje a menos de un minuto de este.',
    clock_member_mismatch:
      'Este fichaje lo hizo otra persona, que debe iniciar sesión para enviarlo.',
    clock_id_taken: 'No se ha podido guardar este fichaje. Hazlo de nuevo.',
    clock_in_future: 'Elige una hora que ya haya pasado.',
    clock_time_skipped: 'Esta hora no existe en esta fecha, porque se adelantaron los relojes.',
    clock_time_repeated:
      'Esta hora ocurrió dos veces, porque se atrasaron los relojes. Elige cuál de ellas.',
    clock_unchanged: 'Cambia el tipo, la fecha o la hora al valor correcto.',
    clock_too_far_ahead:
      'Este fichaje va más de un día adelantado. Revisa la fecha y la hora del móvil.',
    clock_photo_required: 'Tu empresa exige una foto en cada fichaje.',
    clock_photo_not_image: 'La foto del fichaje debe ser una imagen JPEG o PNG.',
    clock_location_required: 'Tu empresa exige tu ubicación en cada fichaje.',
    clock_position_incomplete: 'Una posición necesita latitud y longitud.',
    clock_already_voided: 'Este fichaje ya está anulado.',
    inconsistency_already_archived: 'Esta incidencia ya está archivada.',
  },
  terms: {
    clockMarks: {
      synced_later: 'Sincronizado más tarde',
      clock_skew: 'Hora del móvil incorrecta',
      future_dated: 'Con hora adelantada',
      past_deadline: 'Salida muy tardía',
    },
    memberStates: {
      in: 'Dentro',
      out: 'Fuera',
      absent: 'Ausente',
      not_yet_clocked: 'Sin fichar',
    },
    archiveCauses: {
      synced_clock: 'resuelta por un fichaje sincronizado',
      manual_clock: 'resuelta por un fichaje manual',
      void: 'resuelta por la anulación de un fichaje',
      leave: 'resuelta por una ausencia aprobada',
      roster: 'resuelta por un cambio de horario',
    },
  },
};
