import { isDateInRange } from '../time/dates';
import { getEnclosingRange, padRange } from '../time/ranges';
import { SECOND_MS, type DateRange, type LocalDate } from '../time/units';
import { toLocalDate } from '../time/zones';
import { getScheduledSeconds, type Interval } from './shift-times';
import {
  compareClocks,
  createPeriod,
  listPeriodClocks,
  type ClockTimes,
  type Period,
  type TimedShift,
  type Timeline,
} from './timeline';

/** A 24-hour shift that starts late on its date has clocks two dates later. */
const INFLUENCE_DAY_COUNT = 2;

export interface WorkDay<Clock = ClockTimes> {
  date: LocalDate;
  shifts: TimedShift[];
  periods: Period<Clock>[];
  /** The day's history in order, including voided clocks. */
  events: Clock[];
  /** Exact, so it may have a fraction. Sum it first and round only what is shown. */
  workedSeconds: number;
  scheduledSeconds: number;
}

/**
 * Adds the neighboring dates whose clocks and shifts can change the work days of `range`. They are
 * also the work days that a clock or shift within `range` can change.
 */
export function expandRange(range: DateRange): DateRange {
  return padRange(range, INFLUENCE_DAY_COUNT);
}

/** The calendar dates that `clocks`, which must not be empty, were made on. */
export function getCalendarRange(
  clocks: readonly Pick<ClockTimes, 'at' | 'timezone'>[],
): DateRange {
  return getEnclosingRange(clocks.map(({ at, timezone }) => toLocalDate(Date.parse(at), timezone)));
}

export function getDurationSeconds({ startTime, endTime }: Interval): number {
  return (endTime - startTime) / SECOND_MS;
}

export function createEmptyWorkDay<Clock>(date: LocalDate): WorkDay<Clock> {
  return { date, shifts: [], periods: [], events: [], workedSeconds: 0, scheduledSeconds: 0 };
}

/** The days of `range` that have a shift or a clock, in order. */
export function listWorkDays<Clock extends ClockTimes>(
  timeline: Timeline<Clock>,
  range: DateRange,
): WorkDay<Clock>[] {
  const daysByDate = new Map<LocalDate, WorkDay<Clock>>();
  function getDay(date: LocalDate): WorkDay<Clock> {
    const day = daysByDate.get(date) ?? createEmptyWorkDay(date);
    daysByDate.set(date, day);
    return day;
  }

  for (const shift of timeline.shifts) {
    const day = getDay(shift.date);
    day.shifts.push(shift);
    day.scheduledSeconds += getScheduledSeconds(shift);
  }
  for (const period of timeline.periods) {
    const day = getDay(period.date);
    day.periods.push(period);
    day.events.push(...listPeriodClocks(period));
    day.workedSeconds += getDurationSeconds(period);
  }
  for (const clock of timeline.voidedClocks) {
    const { events } = getDay(createPeriod(clock, timeline.shifts).date);
    events.push(clock);
    events.sort(compareClocks);
  }
  return [...daysByDate.values()]
    .filter((day) => isDateInRange(day.date, range))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}
