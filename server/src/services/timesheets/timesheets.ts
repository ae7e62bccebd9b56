import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  TimesheetDayRecord,
  TimesheetDetail,
  TimesheetQuery,
  TimesheetRecord,
} from '@shiftlark/domain/schemas/timesheets';
import type { DateRange } from '@shiftlark/domain/time/units';
import { getDaySpan } from '@shiftlark/domain/timesheets/day-span';
import type { TimesheetDay } from '@shiftlark/domain/timesheets/timesheet-days';
import { getDayHours, sumDays } from '@shiftlark/domain/timesheets/totals';
import type { Actor, Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import type { PayrollClock } from '../../db/queries/clock-windows';
import { loadSelectionPage } from './selection';
import { generateTimesheetsWithWarnings, type TimesheetWithWarnings } from './warnings';

function toTimesheetRecord({ member, days, warnings }: TimesheetWithWarnings): TimesheetRecord {
  return {
    memberId: member.id,
    memberName: member.displayName,
    employeeNumber: member.employeeNumber,
    teamName: member.teamName,
    active: member.active,
    leftAt: member.leftAt,
    totals: sumDays(days),
    warningCount: warnings.length,
  };
}

function toDayRecord(day: TimesheetDay<PayrollClock>): TimesheetDayRecord {
  const { firstIn = null, lastOut = null, breakSeconds } = getDaySpan(day.work);
  return {
    date: day.date,
    ...getDayHours(day),
    shifts: day.work.shifts,
    firstIn,
    lastOut,
    breakSeconds,
    leaveType: day.leave?.type ?? null,
    leaveRequestId: day.leave?.requestId ?? null,
    inconsistencies: day.inconsistencies,
    payments: day.payments,
  };
}

export async function listTimesheets(
  context: Context,
  actor: Actor,
  query: TimesheetQuery,
): Promise<Page<TimesheetRecord>> {
  const selection = await loadSelectionPage(context, actor, query);
  const items: TimesheetRecord[] = [];
  for await (const timesheet of generateTimesheetsWithWarnings(context, selection)) {
    items.push(toTimesheetRecord(timesheet));
  }
  return { items, nextCursor: selection.nextCursor };
}

export async function getTimesheetDetail(
  context: Context,
  actor: Actor,
  memberId: string,
  range: DateRange,
): Promise<TimesheetDetail> {
  const selection = await loadSelectionPage(context, actor, { ...range, memberId, limit: 1 });
  const { done, value: timesheet } = await generateTimesheetsWithWarnings(
    context,
    selection,
  ).next();
  if (done) throw createNotFoundError();
  return {
    ...toTimesheetRecord(timesheet),
    days: timesheet.days.map(toDayRecord),
    warnings: timesheet.warnings,
  };
}
