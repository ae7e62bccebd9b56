import { listWorkDays } from '@shiftlark/domain/attendance/work-days';
import type { ClockTimes } from '@shiftlark/domain/attendance/timeline';
import { groupBy, splitIntoChunks } from '@shiftlark/domain/collections';
import { listTimesheetDays, type TimesheetDay } from '@shiftlark/domain/timesheets/timesheet-days';
import type { Context } from '../../core/context';
import type { PayrollClock } from '../../db/queries/clock-windows';
import { selectDayInconsistencies, type TimesheetMember } from '../../db/queries/timesheets';
import { loadTimelines } from '../attendance/timelines';
import { loadLeaveDays } from '../leave/leave-days';
import { getMemberCapacity, type Selection } from './selection';

/** A month for 100 members: small enough that one chunk does not delay other requests noticeably. */
const CHUNK_MEMBER_DAYS = 3100;

export interface Timesheet<Clock = PayrollClock> {
  member: TimesheetMember;
  days: TimesheetDay<Clock>[];
}

type MemberClock = ClockTimes & { memberId: string };
type ClockSelector<Clock extends MemberClock> = Parameters<typeof loadTimelines<Clock>>[3];

async function loadTimesheets<Clock extends MemberClock>(
  context: Context,
  { company, range, members, paymentsByMemberId }: Selection,
  selectClocks: ClockSelector<Clock>,
): Promise<Timesheet<Clock>[]> {
  const memberIds = members.map(({ id }) => id);
  const [getTimeline, leaveDays, inconsistencies] = await Promise.all([
    loadTimelines(context, memberIds, range, selectClocks),
    loadLeaveDays(context, company, memberIds, range),
    selectDayInconsistencies(context.db, memberIds, range),
  ]);
  const leaveDaysByMemberId = groupBy(leaveDays, ({ memberId }) => memberId);
  const inconsistenciesByMemberId = groupBy(inconsistencies, ({ memberId }) => memberId);

  return members.map((member) => ({
    member,
    days: listTimesheetDays({
      workDays: listWorkDays(getTimeline(member.id), range),
      leaveDays: leaveDaysByMemberId.get(member.id) ?? [],
      inconsistencies: inconsistenciesByMemberId.get(member.id) ?? [],
      payments: paymentsByMemberId.get(member.id) ?? [],
    }),
  }));
}

/** Loads the timesheets of `selection` a chunk at a time, so that memory use stays bounded. */
export async function* generateTimesheetChunks<Clock extends MemberClock>(
  context: Context,
  selection: Selection,
  selectClocks: ClockSelector<Clock>,
): AsyncGenerator<Timesheet<Clock>[]> {
  const chunkSize = getMemberCapacity(CHUNK_MEMBER_DAYS, selection.range);
  for (const members of splitIntoChunks(selection.members, chunkSize)) {
    yield await loadTimesheets(context, { ...selection, members }, selectClocks);
  }
}
