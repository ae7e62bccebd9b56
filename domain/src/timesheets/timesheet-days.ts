import { findLeaveOnDate } from '../attendance/leave-dates';
import { findOpenPeriod, type ClockTimes } from '../attendance/timeline';
import { createEmptyWorkDay, type WorkDay } from '../attendance/work-days';
import type { RequestType } from '../enums';
import { listLeaveDays, type CostedLeave, type LeaveDay } from '../leave/leave-days';
import type { Money } from '../money';
import type { Inconsistency } from '../schemas/inconsistencies';
import type { EpochMs, LocalDate } from '../time/units';

export const PAYMENT_TYPES = ['expense', 'allowance'] as const satisfies RequestType[];
export type PaymentType = (typeof PAYMENT_TYPES)[number];

/** An approved expense or allowance. */
export interface Payment extends Money {
  requestId: string;
  type: PaymentType;
  /** The date of approval, so that a late claim never changes a month that was already paid. */
  date: LocalDate;
}

export type DayInconsistency = Pick<
  Inconsistency,
  'id' | 'date' | 'kind' | 'status' | 'archiveCause'
>;

/** One member's records within a period. */
interface TimesheetFacts<Clock> {
  workDays: readonly WorkDay<Clock>[];
  leave: readonly CostedLeave[];
  inconsistencies: readonly DayInconsistency[];
  payments: readonly Payment[];
}

export interface TimesheetDay<Clock = ClockTimes> {
  date: LocalDate;
  work: WorkDay<Clock>;
  /** A shift of the day has not ended, or an `in` is still open. */
  isUnfinished: boolean;
  /** `costDays` is 0 for a shift that was rostered after its vacation's cost was fixed. */
  leave: (Pick<LeaveDay, 'type' | 'requestId'> & { costDays: number }) | undefined;
  inconsistencies: DayInconsistency[];
  payments: Payment[];
}

export function createTimesheetDay<Clock>(work: WorkDay<Clock>): TimesheetDay<Clock> {
  return {
    date: work.date,
    work,
    isUnfinished: false,
    leave: undefined,
    inconsistencies: [],
    payments: [],
  };
}

export function compareByDate(first: { date: LocalDate }, second: { date: LocalDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/** The dates that have any of `facts`, in order. */
export function listTimesheetDays<Clock>(
  facts: TimesheetFacts<Clock>,
  now: EpochMs,
): TimesheetDay<Clock>[] {
  const daysByDate = new Map<LocalDate, TimesheetDay<Clock>>();
  const approvedLeave = facts.leave.filter(({ status }) => status === 'approved');
  for (const work of facts.workDays) {
    const day = createTimesheetDay(work);
    day.isUnfinished =
      work.shifts.some(({ endTime }) => endTime > now) || findOpenPeriod(work, now) !== undefined;
    const leave = work.shifts.length > 0 && findLeaveOnDate(approvedLeave, work.date);
    if (leave) day.leave = { type: leave.type, requestId: leave.id, costDays: 0 };
    daysByDate.set(work.date, day);
  }

  function getDay(date: LocalDate): TimesheetDay<Clock> {
    const day = daysByDate.get(date) ?? createTimesheetDay<Clock>(createEmptyWorkDay(date));
    daysByDate.set(date, day);
    return day;
  }

  for (const { date, type, requestId } of listLeaveDays(approvedLeave)) {
    getDay(date).leave = { type, requestId, costDays: 1 };
  }
  for (const item of facts.inconsistencies) getDay(item.date).inconsistencies.push(item);
  for (const payment of facts.payments) getDay(payment.date).payments.push(payment);
  return [...daysByDate.values()].sort(compareByDate);
}
