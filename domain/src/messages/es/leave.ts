import type { Translation } from '../translation';
import type { leave as source } from '../en/leave';

export const leave: Translation<typeof source> = {
  errors: {
    vacation_adjustment_zero: 'Indica los días que quieres añadir o descontar.',
    too_many_vacation_adjustments:
      'Cada persona puede tener como máximo {{maximum}} ajustes al año.',
  },
  terms: {},
};
