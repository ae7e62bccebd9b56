import type { Translation } from '../translation';
import type { timesheets as source } from '../en/timesheets';

export const timesheets: Translation<typeof source> = {
  errors: {
    export_empty: 'Ninguém corresponde. Escolha outro período ou outra equipa.',
    timesheet_too_large:
      'Para um período tão longo, o limite é de {{maximum}} pessoas. Escolha um período mais curto ou uma equipa.',
  },
  terms: {},
};
