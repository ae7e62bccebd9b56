import type { InconsistencyKind } from '../enums';
import type { Member } from '../schemas/members';
import { SECOND_MS, type LocalDate } from '../time/units';
import { findLeaveOnDate, type LeaveDates } from './leave-dates';
import {
  isPair,
  listPeriodClocks,
  type ClockTimes,
  type Period,
  type TimedShift,
  type Timeline,
} from './timeline';

const TOLERANCE_SECONDS = 600;

export interface JudgedClock extends ClockTimes {
  /** Whether it is a self clock that arrived without a position. */
  isLocationMissing?: boolean;
}

/** One cause of an inconsistency. A day has one inconsistency for each kind among its findings. */
export interface Finding<Clock = JudgedClock> {
  kind: InconsistencyKind;
  shift: TimedShift | undefined;
  clock?: Clock;
  /** How late the `in` or how early the `out` was. */
  deviationSeconds?: number;
}

export interface JudgingFacts<Clock = JudgedClock> {
  timeline: Timeline<Clock>;
  leave: readonly LeaveDates[];
  member: Pick<Member, 'joinedAt' | 'leftAt'>;
}

/** Whether `kind` compares clocks with the roster, and so needs the schedule module. */
export function isRosterKind(kind: InconsistencyKind): boolean {
  return kind === 'no_show' || kind === 'late_in' || kind === 'early_out';
}

export function judgePeriod<Clock extends JudgedClock>(period: Period<Clock>): Finding<Clock>[] {
  const { shift, clockIn, clockOut } = period;
  const findings: Finding<Clock>[] = [];
  if (!clockOut) findings.push({ kind: 'missing_out', shift, clock: clockIn });
  if (!clockIn) findings.push({ kind: 'missing_in', shift, clock: clockOut });
  for (const clock of listPeriodClocks(period)) {
    if (clock.isLocationMissing) findings.push({ kind: 'location_missing', shift, clock });
  }
  return findings;
}

export function judgeShift<Clock>(
  shift: TimedShift,
  periods: readonly Period<Clock>[],
): Finding<Clock>[] {
  const shiftPeriods = periods.filter((period) =>
    isPair(period)
      ? period.startTime < shift.endTime && period.endTime > shift.startTime
      : period.shift === shift,
  );
  const first = shiftPeriods[0];
  const last = shiftPeriods.at(-1);
  if (!first || !last) return [{ kind: 'no_show', shift }];

  const findings: Finding<Clock>[] = [];
  const lateSeconds = (first.startTime - shift.startTime) / SECOND_MS;
  const earlySeconds = (shift.endTime - last.endTime) / SECOND_MS;
  if (first.clockIn && lateSeconds > TOLERANCE_SECONDS) {
    findings.push({ kind: 'late_in', shift, clock: first.clockIn, deviationSeconds: lateSeconds });
  }
  if (last.clockOut && earlySeconds > TOLERANCE_SECONDS) {
    findings.push({
      kind: 'early_out',
      shift,
      clock: last.clockOut,
      deviationSeconds: earlySeconds,
    });
  }
  return findings;
}

function isEmployedDuring(
  { joinedAt, leftAt }: JudgingFacts['member'],
  shift: TimedShift,
): boolean {
  if (!joinedAt || Date.parse(joinedAt) > shift.startTime) return false;
  return !leftAt || Date.parse(leftAt) >= shift.endTime;
}

/** Everything that is wrong with the work day `date`, whether or not the day is due. */
export function judgeDay<Clock extends JudgedClock>(
  { timeline, leave, member }: JudgingFacts<Clock>,
  date: LocalDate,
): Finding<Clock>[] {
  const periods = timeline.periods.filter((period) => period.date === date);
  const periodFindings = periods.flatMap(judgePeriod);
  if (findLeaveOnDate(leave, date)) return periodFindings;

  const shiftFindings = timeline.shifts
    .filter(
      (shift) => shift.date === date && (periods.length > 0 || isEmployedDuring(member, shift)),
    )
    .flatMap((shift) => judgeShift(shift, timeline.periods));
  return [...periodFindings, ...shiftFindings];
}
