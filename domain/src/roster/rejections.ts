import type { Language } from '../enums';
import { formatDate } from '../format';
import type { ErrorDetail } from '../messages/catalog';
import type { NewShift } from '../schemas/shift';
import type { RejectedShift } from './shift-plan';

const FIELD_BY_CODE = {
  shift_in_skipped_hour: 'start',
  shift_break_too_long: 'breakMinutes',
  shift_after_leaving: 'date',
  own_shift_started: 'start',
} as const;

/** The error of a rejected shift, and the field that causes it. */
export function describeRejection(
  rejection: RejectedShift,
  language: Language,
): ErrorDetail & { field: keyof NewShift } {
  if (rejection.status === 'invalid') {
    return { field: FIELD_BY_CODE[rejection.code], code: rejection.code };
  }
  const { date, start, end } = rejection.clashingShift;
  return {
    field: 'start',
    code: 'shift_overlap',
    params: { date: formatDate(date, language), start, end },
  };
}
