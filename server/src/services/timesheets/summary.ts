import { sumBy } from '@shiftlark/domain/collections';
import type {
  Hours,
  TimesheetFilter,
  TimesheetSummary,
  TimesheetWarning,
} from '@shiftlark/domain/schemas/timesheets';
import { listDates } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { MAX_MEMBER_DAYS, MAX_SUMMARY_WARNING_COUNT } from '@shiftlark/domain/timesheets/limits';
import { compareByDate } from '@shiftlark/domain/timesheets/timesheet-days';
import { getDayHours, sumDays, sumHours, sumTotals } from '@shiftlark/domain/timesheets/totals';
import { WARNING_KINDS } from '@shiftlark/domain/timesheets/warnings';
import type { Actor, Context } from '../../core/context';
import { loadSelection } from './selection';
import { generateTimesheetsWithWarnings } from './warnings';

export async function getTimesheetSummary(
  context: Context,
  actor: Actor,
  filter: TimesheetFilter,
): Promise<TimesheetSummary> {
  const selection = await loadSelection(context, actor, filter, MAX_MEMBER_DAYS.summary);
  const hoursByDate = new Map<LocalDate, Hours>();
  const getHours = (date: LocalDate): Hours => hoursByDate.get(date) ?? sumHours([]);
  const warningCountByKind = new Map<TimesheetWarning['kind'], number>();
  let totals = sumTotals([]);
  let oldestWarnings: TimesheetWarning[] = [];

  for await (const { days, warnings } of generateTimesheetsWithWarnings(context, selection)) {
    totals = sumTotals([totals, sumDays(days)]);
    for (const day of days) {
      hoursByDate.set(day.date, sumHours([getHours(day.date), getDayHours(day)]));
    }
    for (const { kind } of warnings) {
      warningCountByKind.set(kind, (warningCountByKind.get(kind) ?? 0) + 1);
    }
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
    days: listDates(filter).map((date) => ({ date, ...getHours(date) })),
    warningCount: sumBy(warningCounts, ({ count }) => count),
    warningCounts,
    warnings: oldestWarnings,
  };
}
