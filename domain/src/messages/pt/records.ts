import type { Translation } from '../translation';
import type { records as source } from '../en/records';

export const records: Translation<typeof source> = {
  errors: {
    percent_not_integer: 'Introduza um número inteiro, como 50.',
    record_already_saved: 'Já foi guardada uma versão anterior. Abra-a na lista para a alterar.',
  },
  terms: {
    expiryStatuses: {
      valid: 'Em vigor',
      expiring: 'A expirar',
      expired: 'Expirou',
    },
    allocationStatuses: {
      current: 'Em curso',
      upcoming: 'Por começar',
      ended: 'Terminado',
    },
    overallocationWarning: 'Os projetos somam {{percent}}% a {{date}}.',
  },
};
