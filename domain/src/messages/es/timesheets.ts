import type { Translation } from '../translation';
import type { timesheets as source } from '../en/timesheets';

export const timesheets: Translation<typeof source> = {
  errors: {
    export_empty: 'Nadie coincide. Elige otro periodo u otro equipo.',
    timesheet_too_large:
      'Para un periodo tan largo, el límite es de {{maximum}} personas. Elige un periodo más corto o un equipo.',
  },
  terms: {},
};
