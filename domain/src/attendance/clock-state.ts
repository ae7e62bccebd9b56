import { sumBy } from '../collections';
import type { ClockType } from '../enums';
import { SECOND_MS, toInstant, type EpochMs, type LocalDate } from '../time/units';
import {
  createPeriod,
  findOpenPeriod,
  hasShiftStartedSince,
  OVERTIME_MS,
  PAIRING_WINDOW_MS,
  type ClockTimes,
  type TimedShift,
  type Timeline,
} from './timeline';
import { getDurationSeconds } from './work-days';

export interface ClockState<Clock> {
  nextType: ClockType;
  /** The `in` of "In since". */
  openClock: Clock | undefined;
  /** The `in` of "No clock-out since": past its deadline, but at most 24 h old. */
  expiredClock: Clock | undefined;
  /** The work day that `workedSeconds`, `firstIn` and `lastOut` describe. */
  date: LocalDate;
  /** The day's pairs plus the time since `openClock`. */
  workedSeconds: number;
  firstIn: Clock | undefined;
  /** Undefined when the day's last event is an `in`. */
  lastOut: Clock | undefined;
  /** The shift in progress, else the next one. */
  shift: TimedShift | undefined;
}

/** A night's total stays current for a few hours after its `out`, although the date has changed. */
function getCurrentWorkDate(timeline: Timeline, now: EpochMs, timezone: string): LocalDate {
  const last = timeline.periods.at(-1);
  const hasJustLeft =
    last?.clockOut &&
    now - last.endTime <= OVERTIME_MS &&
    !hasShiftStartedSince(timeline.shifts, last.endTime, now);
  if (hasJustLeft) return last.date;
  return createPeriod({ type: 'in', at: toInstant(now), timezone }, timeline.shifts).date;
}

/** What the clock card shows at `now`. `timezone` is the company's. */
export function getClockState<Clock extends ClockTimes>(
  timeline: Timeline<Clock>,
  now: EpochMs,
  timezone: string,
): ClockState<Clock> {
  const open = findOpenPeriod(timeline, now);
  const last = timeline.periods.at(-1);
  const isExpired = !open && last && !last.clockOut && now - last.startTime <= PAIRING_WINDOW_MS;
  const date = open?.date ?? getCurrentWorkDate(timeline, now, timezone);
  const periods = timeline.periods.filter((period) => period.date === date);
  const runningSeconds = open ? Math.max(0, now - open.startTime) / SECOND_MS : 0;

  return {
    nextType: open ? 'out' : 'in',
    openClock: open?.clockIn,
    expiredClock: isExpired ? last.clockIn : undefined,
    date,
    workedSeconds: sumBy(periods, getDurationSeconds) + runningSeconds,
    firstIn: periods.find((period) => period.clockIn)?.clockIn,
    lastOut: periods.at(-1)?.clockOut,
    shift: timeline.shifts.find((shift) => shift.endTime > now),
  };
}
