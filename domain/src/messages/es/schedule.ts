import type { Translation } from '../translation';
import type { schedule as source } from '../en/schedule';

export const schedule: Translation<typeof source> = {
  errors: {
    shift_overlap: 'Se solapa con el turno del {{date}}, {{start}}–{{end}}.',
    shift_break_too_long: 'La pausa debe ser más corta que el turno.',
    shift_in_skipped_hour: 'Ese día se adelanta la hora, así que este turno no tendría duración.',
    shift_after_leaving:
      'Esta persona dejó la empresa antes de este turno. Elige una fecha anterior.',
    pattern_empty: 'Añade al menos un turno al patrón.',
    pattern_not_a_week: 'Un patrón semanal tiene siete días, de lunes a domingo.',
    roster_too_large: 'Son más de {{maximum}} turnos. Elige menos personas o menos fechas.',
    week_copied_to_itself: 'Elige semanas distintas de la que estás copiando.',
    holiday_date_taken: 'Esta fecha ya es festivo: {{name}}.',
    holiday_country_unknown: 'Elige un país de la lista.',
    holiday_region_unknown: 'Elige una región de la lista.',
    own_shift_started:
      'Pasada la hora de inicio, solo tu responsable u otro administrador puede añadir, cambiar o quitar un turno tuyo.',
    rotation_too_long: 'Una rotación puede durar como máximo {{maximum}} días.',
  },
  terms: {},
};
