import { sumBy } from '../collections';
import { sumByCurrency, type Money } from '../money';
import type { Hours, TimesheetTotals } from '../schemas/timesheets';
import { HOUR_MS, SECOND_MS } from '../time/units';
import type { Payment, PaymentType, TimesheetDay } from './timesheet-days';

const DECIMAL_HOURS_SCALE = 1_000_000;

function sumPayments(payments: readonly Payment[], type: PaymentType): Money[] {
  if (payments.length === 0) return [];
  return sumByCurrency(payments.filter((payment) => payment.type === type));
}

/** Neither leave nor time that can still be worked counts as missing. */
export function getDayHours({ work, leave, isUnfinished }: TimesheetDay): Hours {
  const { scheduledSeconds, workedSeconds } = work;
  const unworkedSeconds = Math.max(0, scheduledSeconds - workedSeconds);
  const leaveSeconds = leave ? unworkedSeconds : 0;
  const upcomingSeconds = !leave && isUnfinished ? unworkedSeconds : 0;
  const differenceSeconds = workedSeconds - scheduledSeconds + leaveSeconds + upcomingSeconds;
  return { scheduledSeconds, workedSeconds, differenceSeconds, leaveSeconds, upcomingSeconds };
}

export function sumHours(items: readonly Hours[]): Hours {
  return {
    scheduledSeconds: sumBy(items, (item) => item.scheduledSeconds),
    workedSeconds: sumBy(items, (item) => item.workedSeconds),
    differenceSeconds: sumBy(items, (item) => item.differenceSeconds),
    leaveSeconds: sumBy(items, (item) => item.leaveSeconds),
    upcomingSeconds: sumBy(items, (item) => item.upcomingSeconds),
  };
}

export function getDayTotals(day: TimesheetDay): TimesheetTotals {
  const { work, leave, inconsistencies, payments } = day;
  return {
    workedDays: Number(work.workedSeconds > 0),
    vacationDays: leave?.type === 'vacation' ? leave.costDays : 0,
    absenceDays: leave?.type === 'absence' ? leave.costDays : 0,
    inconsistencyCount: inconsistencies.length,
    openInconsistencyCount: inconsistencies.filter(({ status }) => status === 'open').length,
    expenses: sumPayments(payments, 'expense'),
    allowances: sumPayments(payments, 'allowance'),
    ...getDayHours(day),
  };
}

export function sumTotals(items: readonly TimesheetTotals[]): TimesheetTotals {
  return {
    ...sumHours(items),
    workedDays: sumBy(items, (item) => item.workedDays),
    vacationDays: sumBy(items, (item) => item.vacationDays),
    absenceDays: sumBy(items, (item) => item.absenceDays),
    inconsistencyCount: sumBy(items, (item) => item.inconsistencyCount),
    openInconsistencyCount: sumBy(items, (item) => item.openInconsistencyCount),
    expenses: sumByCurrency(items.flatMap((item) => item.expenses)),
    allowances: sumByCurrency(items.flatMap((item) => item.allowances)),
  };
}

export function sumDays(days: readonly TimesheetDay[]): TimesheetTotals {
  return sumTotals(days.map(getDayTotals));
}

/**
 * Hours with six decimals, so that a year of daily values sums to within a second of the exact
 * total. With the customary two, a month of 7 h 20 min days would be six minutes short.
 */
export function toDecimalHours(seconds: number): number {
  return Math.round(((seconds * SECOND_MS) / HOUR_MS) * DECIMAL_HOURS_SCALE) / DECIMAL_HOURS_SCALE;
}
