import { groupBy } from '@shiftlark/domain/collections';
import type { TimesheetWarning } from '@shiftlark/domain/schemas/timesheets';
import { compareByDate } from '@shiftlark/domain/timesheets/timesheet-days';
import { listDayWarnings, type MemberWarning } from '@shiftlark/domain/timesheets/warnings';
import type { Context } from '../../core/context';
import { selectPayrollClocks, type PayrollClock } from '../../db/queries/clock-windows';
import { selectPendingPayrollRequests, type PendingRequest } from '../../db/queries/timesheets';
import { generateTimesheetChunks, type Timesheet } from './load-timesheets';
import type { Selection } from './selection';

export interface TimesheetWithWarnings extends Timesheet<PayrollClock> {
  /** Oldest first. */
  warnings: TimesheetWarning[];
}

function createRequestWarning({ id, type, startDate, endDate }: PendingRequest): MemberWarning {
  return {
    kind: type === 'correction' ? 'pending_correction' : 'pending_leave',
    date: startDate,
    endDate,
    targetType: 'request',
    targetId: id,
    requestType: type,
  };
}

export async function* generateTimesheetsWithWarnings(
  context: Context,
  selection: Selection,
): AsyncGenerator<TimesheetWithWarnings> {
  const now = context.clock.getTime();
  for await (const chunk of generateTimesheetChunks(context, selection, selectPayrollClocks)) {
    const memberIds = chunk.map(({ member }) => member.id);
    const requests = await selectPendingPayrollRequests(context.db, memberIds, selection.range);
    const requestsByMemberId = groupBy(requests, ({ memberId }) => memberId);

    for (const { member, days } of chunk) {
      const warnings = [
        ...days.flatMap((day) => listDayWarnings(day, now)),
        ...(requestsByMemberId.get(member.id) ?? []).map(createRequestWarning),
      ].map((warning) => ({ ...warning, memberId: member.id, memberName: member.displayName }));
      yield { member, days, warnings: warnings.sort(compareByDate) };
    }
  }
}
