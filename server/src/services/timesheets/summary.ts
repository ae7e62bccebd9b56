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
  let warningCount = 0;
  let totals = sumTotals([]);
  let oldestWarnings: TimesheetWarning[] = [];

  for await (const { days, warnings } of generateTimesheetsWithWarnings(context, selection)) {
    totals = sumTotals([totals, sumDays(days)]);
    for (const day of days) {
      hoursByDate.set(day.date, sumHours([getHours(day.date), getDayHours(day)]));
    }
    warningCount += warnings.length;
    oldestWarnings = [...oldestWarnings, ...warnings]
      .sort(compareByDate)
      .slice(0, MAX_SUMMARY_WARNING_COUNT);
  }

  return {
    memberCount: selection.members.length,
    totals,
    days: listDates(filter).map((date) => ({ date, ...getHours(date) })),
    warningCount,
    warnings: oldestWarnings,
  };
}
