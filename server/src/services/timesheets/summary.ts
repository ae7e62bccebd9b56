import { sumBy } from '@shiftlark/domain/collections';
import type {
  TimesheetFilter,
  TimesheetSummary,
  TimesheetWarning,
} from '@shiftlark/domain/schemas/timesheets';
import { listDates } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { MAX_MEMBER_DAYS, MAX_SUMMARY_WARNING_COUNT } from '@shiftlark/domain/timesheets/limits';
import { compareByDate } from '@shiftlark/domain/timesheets/timesheet-days';
import { sumDays, sumTotals } from '@shiftlark/domain/timesheets/totals';
import { WARNING_KINDS } from '@shiftlark/domain/timesheets/warnings';
import type { Actor, Context } from '../../core/context';
import { loadSelection } from './selection';
import { generateTimesheetsWithWarnings } from './warnings';

function addToSum<Key>(sums: Map<Key, number>, key: Key, value: number): void {
  sums.set(key, (sums.get(key) ?? 0) + value);
}

export async function getTimesheetSummary(
  context: Context,
  actor: Actor,
  filter: TimesheetFilter,
): Promise<TimesheetSummary> {
  const selection = await loadSelection(context, actor, filter, MAX_MEMBER_DAYS.summary);
  const scheduledSecondsByDate = new Map<LocalDate, number>();
  const workedSecondsByDate = new Map<LocalDate, number>();
  const warningCountByKind = new Map<TimesheetWarning['kind'], number>();
  let totals = sumTotals([]);
  let oldestWarnings: TimesheetWarning[] = [];

  for await (const { days, warnings } of generateTimesheetsWithWarnings(context, selection)) {
    totals = sumTotals([totals, sumDays(days)]);
    for (const { date, work } of days) {
      addToSum(scheduledSecondsByDate, date, work.scheduledSeconds);
      addToSum(workedSecondsByDate, date, work.workedSeconds);
    }
    for (const { kind } of warnings) addToSum(warningCountByKind, kind, 1);
    oldestWarnings = [...oldestWarnings, ...warnings]
      .sort(compareByDate)
      .slice(0, MAX_SUMMARY_WARNING_COUNT);
  }

  const warningCounts = WARNING_KINDS.flatMap((kind) => {
    const count = warningCountByKind.get(kind);
    return count ? { kind, count } : [];
  });
  return {
    memberCount: selection.members.length,
    totals,
    days: listDates(filter).map((date) => ({
      date,
      scheduledSeconds: scheduledSecondsByDate.get(date) ?? 0,
      workedSeconds: workedSecondsByDate.get(date) ?? 0,
    })),
    warningCount: sumBy(warningCounts, ({ count }) => count),
    warningCounts,
    warnings: oldestWarnings,
  };
}
