import { splitIntoChunks } from '../collections';
import type { LeaveType } from '../enums';
import type { ApprovedLeave } from '../schemas/approved-leave';
import { getIsoWeekday, isDateInRange, listDates } from '../time/dates';
import { DAYS_PER_WEEK, extendToWholeWeeks, intersectRanges } from '../time/ranges';
import type { DateRange, LocalDate } from '../time/units';

/** What decides the days on which one member would work. */
export interface WorkCalendar {
  /** Must cover whole Monday-to-Sunday weeks. */
  shiftDates: ReadonlySet<LocalDate>;
  workingWeekdays: readonly number[];
  holidayDates: ReadonlySet<LocalDate>;
}

export const ACTIVE_LEAVE_STATUSES = ['pending', 'approved'] as const;

/** An absence or vacation that is pending, or approved and not cancelled. */
export interface ActiveLeave extends ApprovedLeave {
  status: (typeof ACTIVE_LEAVE_STATUSES)[number];
  /** The costing dates that were stored at a vacation's approval. */
  fixedDates: LocalDate[] | null;
}

export interface CostedLeave extends ActiveLeave {
  costingDates: LocalDate[];
}

export interface LeaveDay {
  memberId: string;
  date: LocalDate;
  type: LeaveType;
  requestId: string;
}

export function getLeaveRange(leave: Pick<ApprovedLeave, 'startDate' | 'endDate'>): DateRange {
  return { from: leave.startDate, to: leave.endDate };
}

/**
 * The dates of `range` that cost a day of leave: in a week with shifts, those with a shift; in any
 * other week, the working weekdays that are not holidays.
 */
export function listCostingDates(range: DateRange, calendar: WorkCalendar): LocalDate[] {
  const { shiftDates, workingWeekdays, holidayDates } = calendar;
  const isWorkingDay = (date: LocalDate): boolean =>
    workingWeekdays.includes(getIsoWeekday(date)) && !holidayDates.has(date);

  return splitIntoChunks(listDates(extendToWholeWeeks(range)), DAYS_PER_WEEK)
    .flatMap((week) => {
      const rosteredDates = week.filter((date) => shiftDates.has(date));
      return rosteredDates.length > 0 ? rosteredDates : week.filter(isWorkingDay);
    })
    .filter((date) => isDateInRange(date, range));
}

/** Adds the costing dates of `leave` that are within `range` and not after its member's `leavingDate`. */
export function addCostingDates(
  leave: ActiveLeave,
  range: DateRange,
  calendar: WorkCalendar,
  leavingDate: LocalDate | null,
): CostedLeave {
  const dates =
    leave.fixedDates?.filter((date) => isDateInRange(date, range)) ??
    listCostingDates(intersectRanges(getLeaveRange(leave), range), calendar);
  return { ...leave, costingDates: dates.filter((date) => !leavingDate || date <= leavingDate) };
}

/**
 * One item for each member and date of approved leave, by date. A vacation takes precedence over an
 * absence on the same date, so that the count agrees with the vacation balance.
 */
export function listLeaveDays(leave: readonly CostedLeave[]): LeaveDay[] {
  const daysByKey = new Map<string, LeaveDay>();
  for (const { id, memberId, type, status, costingDates } of leave) {
    if (status !== 'approved') continue;
    for (const date of costingDates) {
      const key = `${memberId}:${date}`;
      if (type === 'vacation' || !daysByKey.has(key)) {
        daysByKey.set(key, { memberId, date, type, requestId: id });
      }
    }
  }
  return [...daysByKey.values()].sort((first, second) => first.date.localeCompare(second.date));
}
