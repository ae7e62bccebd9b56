import {
  compareClocks,
  createPeriod,
  findOpenPeriod,
  type Period,
} from '@shiftlark/domain/attendance/timeline';
import {
  createEmptyWorkDay,
  listWorkDays,
  type WorkDay,
} from '@shiftlark/domain/attendance/work-days';
import { groupBy, sumBy } from '@shiftlark/domain/collections';
import type { WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import { getWeekRange, listDates } from '@shiftlark/domain/time/dates';
import { intersectRanges } from '@shiftlark/domain/time/ranges';
import type { DateRange, EpochMs } from '@shiftlark/domain/time/units';
import type { Attendance } from '../../hooks/useAttendance';
import type { ClockEntry } from '../../services/clocks/clock-entry';

/** A work day whose `events` include parked clocks. */
export interface ClockDay
  extends WorkDay<ClockEntry>, Pick<WorkDayRecord, 'leaveType' | 'inconsistencies'> {
  /** The member's open period, whichever day it is on. */
  openPeriod: Period<ClockEntry> | undefined;
}

export interface ClockWeek {
  /** The part of the week that lies in the month. */
  range: DateRange;
  days: ClockDay[];
  workedSeconds: number;
}

/** A shift that has not started belongs to the schedule, not to the history. */
function hasHistory({ events, inconsistencies, shifts }: ClockDay, now: EpochMs): boolean {
  return (
    events.length > 0 ||
    inconsistencies.length > 0 ||
    shifts.some((shift) => shift.startTime <= now)
  );
}

function listClockDays(
  { days = [], timeline, parkedClocks }: Attendance,
  month: DateRange,
  now: EpochMs,
): ClockDay[] {
  const recordsByDate = new Map(days.map((record) => [record.date, record]));
  const workDaysByDate = new Map(listWorkDays(timeline, month).map((day) => [day.date, day]));
  const parkedByDate = groupBy(parkedClocks, (clock) => createPeriod(clock, timeline.shifts).date);
  const openPeriod = findOpenPeriod(timeline, now);

  return listDates(month).map((date) => {
    const workDay = workDaysByDate.get(date) ?? createEmptyWorkDay<ClockEntry>(date);
    const { leaveType = null, inconsistencies = [] } = recordsByDate.get(date) ?? {};
    return {
      ...workDay,
      events: [...workDay.events, ...(parkedByDate.get(date) ?? [])].sort(compareClocks),
      leaveType,
      inconsistencies,
      openPeriod,
    };
  });
}

/** The weeks and days of `month` that have a history at `now`, newest first. */
export function listClockWeeks(
  attendance: Attendance,
  month: DateRange,
  now: EpochMs,
): ClockWeek[] {
  const monthDays = listClockDays(attendance, month, now).filter((day) => hasHistory(day, now));
  const daysByMonday = groupBy(monthDays.reverse(), (day) => getWeekRange(day.date).from);
  return [...daysByMonday].map(([monday, days]) => ({
    range: intersectRanges(getWeekRange(monday), month),
    days,
    workedSeconds: sumBy(days, (day) => day.workedSeconds),
  }));
}
