import { listPayrollWarnings, type ReceivedClock } from '../attendance/clock-marks';
import { isPair, listPeriodClocks, type Period } from '../attendance/timeline';
import type { TimesheetWarning } from '../schemas/timesheets';
import type { EpochMs } from '../time/units';
import type { TimesheetDay } from './timesheet-days';

export const WARNING_KINDS = [
  'missing_out',
  'missing_in',
  'marked_clock',
  'pending_correction',
  'pending_leave',
] as const;

export type MemberWarning = Omit<TimesheetWarning, 'memberId' | 'memberName'>;
type StoredClock = ReceivedClock & { id: string };

function listOpenMissingClocks({ date, inconsistencies }: TimesheetDay): MemberWarning[] {
  return inconsistencies.flatMap(({ id, kind, status }) =>
    status === 'open' && (kind === 'missing_out' || kind === 'missing_in')
      ? { kind, date, targetType: 'inconsistency', targetId: id }
      : [],
  );
}

function listClockWarnings(
  day: TimesheetDay,
  period: Period<StoredClock>,
  now: EpochMs,
): MemberWarning[] {
  const missingKind = period.clockIn ? 'missing_out' : 'missing_in';
  // Covers the time between a clock going missing and the job raising its inconsistency.
  const isAwaitingJob =
    !isPair(period) &&
    now > period.deadline &&
    !day.inconsistencies.some(({ kind, archiveCause }) => kind === missingKind && !archiveCause);

  const warnings: MemberWarning[] = [];
  for (const clock of listPeriodClocks(period)) {
    const target = { date: day.date, targetType: 'clock', targetId: clock.id } as const;
    const marks = listPayrollWarnings(clock, period);
    if (isAwaitingJob) warnings.push({ kind: missingKind, ...target });
    if (marks.length > 0) warnings.push({ kind: 'marked_clock', ...target, marks });
  }
  return warnings;
}

/** The missing and marked clocks of `day` that nobody has resolved by `now`. */
export function listDayWarnings(day: TimesheetDay<StoredClock>, now: EpochMs): MemberWarning[] {
  return [
    ...listOpenMissingClocks(day),
    ...day.work.periods.flatMap((period) => listClockWarnings(day, period, now)),
  ];
}
