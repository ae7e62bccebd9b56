import type { VacationTotals } from '../schemas/vacation-balance';
import type { LocalDate } from '../time/units';
import type { CostedLeave } from './leave-days';

/** One member's records for one year. */
export interface VacationLedger {
  /** Null when neither the member nor the company has one. */
  allowanceDays: number | null;
  adjustmentDays: number;
  leave: readonly Pick<CostedLeave, 'type' | 'status' | 'costingDates'>[];
}

/** Null without an allowance. A date costs at most one day, however many requests cover it. */
export function computeVacationTotals(
  { allowanceDays, adjustmentDays, leave }: VacationLedger,
  today: LocalDate,
): VacationTotals | null {
  if (allowanceDays === null) return null;
  const vacations = leave.filter(({ type }) => type === 'vacation');
  const approvedVacations = vacations.filter(({ status }) => status === 'approved');
  const allDates = new Set(vacations.flatMap(({ costingDates }) => costingDates));
  const approvedDates = new Set(approvedVacations.flatMap(({ costingDates }) => costingDates));
  const takenDays = [...approvedDates].filter((date) => date <= today).length;

  return {
    allowanceDays,
    adjustmentDays,
    takenDays,
    bookedDays: approvedDates.size - takenDays,
    pendingDays: allDates.size - approvedDates.size,
    leftDays: allowanceDays + adjustmentDays - allDates.size,
  };
}
