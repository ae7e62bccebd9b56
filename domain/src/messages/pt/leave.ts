import type { Translation } from '../translation';
import type { leave as source } from '../en/leave';

export const leave: Translation<typeof source> = {
  errors: {
    vacation_adjustment_zero: 'Indique os dias a acrescentar ou a descontar.',
    too_many_vacation_adjustments: 'Cada pessoa pode ter no máximo {{maximum}} ajustes por ano.',
  },
  terms: {},
};
