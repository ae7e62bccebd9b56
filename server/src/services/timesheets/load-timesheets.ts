import { listWorkDays } from '@shiftlark/domain/attendance/work-days';
import type { ClockTimes } from '@shiftlark/domain/attendance/timeline';
import { groupBy, splitIntoChunks } from '@shiftlark/domain/collections';
import { listTimesheetDays, type TimesheetDay } from '@shiftlark/domain/timesheets/timesheet-days';
import type { Context } from '../../core/context';
import { selectDayInconsistencies, type TimesheetMember } from '../../db/queries/timesheets';
import { loadTimelines, type ClockSelector } from '../attendance/timelines';
import { loadCostedLeave } from '../leave/leave-days';
import { getMemberCapacity, type Selection } from './selection';

/** A month for 50 members: small enough that one chunk does not delay other requests noticeably. */
const CHUNK_MEMBER_DAYS = 1550;

export interface Timesheet<Clock = ClockTimes> {
  member: TimesheetMember;
  days: TimesheetDay<Clock>[];
}

type MemberClock = ClockTimes & { memberId: string };

async function loadTimesheets<Clock extends MemberClock>(
  context: Context,
  { company, range, members, paymentsByMemberId }: Selection,
  selectClocks: ClockSelector<Clock>,
): Promise<Timesheet<Clock>[]> {
  const memberIds = members.map(({ id }) => id);
  const [getTimeline, leave, inconsistencies] = await Promise.all([
    loadTimelines(context, memberIds, range, selectClocks),
    loadCostedLeave(context, company, memberIds, range),
    selectDayInconsistencies(context.db, memberIds, range),
  ]);
  const leaveByMemberId = groupBy(leave, ({ memberId }) => memberId);
  const inconsistenciesByMemberId = groupBy(inconsistencies, ({ memberId }) => memberId);

  return members.map((member) => ({
    member,
    days: listTimesheetDays(
      {
        workDays: listWorkDays(getTimeline(member.id), range),
        leave: leaveByMemberId.get(member.id) ?? [],
        inconsistencies: inconsistenciesByMemberId.get(member.id) ?? [],
        payments: paymentsByMemberId.get(member.id) ?? [],
      },
      context.clock.getTime(),
    ),
  }));
}

/**
 * Loads the timesheets of `selection` a chunk at a time, so that memory use stays bounded. The
 * database works on the next chunk while the caller consumes the current one.
 */
export async function* generateTimesheetChunks<Clock extends MemberClock>(
  context: Context,
  selection: Selection,
  selectClocks: ClockSelector<Clock>,
): AsyncGenerator<Timesheet<Clock>[]> {
  const chunkSize = getMemberCapacity(CHUNK_MEMBER_DAYS, selection.range);
  let currentChunk: Promise<Timesheet<Clock>[]> | undefined;
  for (const members of splitIntoChunks(selection.members, chunkSize)) {
    const nextChunk = loadTimesheets(context, { ...selection, members }, selectClocks);
    // A failure is thrown when its chunk is yielded; until then it must not count as unhandled.
    nextChunk.catch(() => undefined);
    if (currentChunk) yield await currentChunk;
    currentChunk = nextChunk;
  }
  if (currentChunk) yield await currentChunk;
}
