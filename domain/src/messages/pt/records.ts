import type { Translation } from '../translation';
import type { records as source } from '../en/records';

export const records: Translation<typeof source> = {
  errors: {
    percent_not_integer: 'Introduza um número inteiro, como 50.',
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
