import type { Translation } from '../translation';
import type { records as source } from '../en/records';

export const records: Translation<typeof source> = {
  errors: {
    percent_not_integer: 'Escribe un número entero, como 50.',
    record_already_saved:
      'Ya se guardó una versión anterior. Ábrela desde la lista para cambiarla.',
  },
  terms: {
    expiryStatuses: {
      valid: 'Vigente',
      expiring: 'Caduca pronto',
      expired: 'Ha caducado',
    },
    allocationStatuses: {
      current: 'En curso',
      upcoming: 'Próximo',
      ended: 'Finalizado',
    },
    overallocationWarning: 'Los proyectos suman un {{percent}} % el {{date}}.',
  },
};
