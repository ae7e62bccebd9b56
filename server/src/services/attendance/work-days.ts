import { findLeaveOnDate } from '@shiftlark/domain/attendance/leave-dates';
import type { Timeline } from '@shiftlark/domain/attendance/timeline';
import { createEmptyWorkDay, listWorkDays } from '@shiftlark/domain/attendance/work-days';
import { groupBy } from '@shiftlark/domain/collections';
import type { ApprovedLeave } from '@shiftlark/domain/schemas/approved-leave';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { WorkDayQuery, WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import { listDates } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import type { Actor, Context } from '../../core/context';
import { getScopedMember } from '../../core/scope';
import { selectApprovedLeave } from '../../db/queries/approved-leave';
import type { NamedClock } from '../../db/queries/clock-windows';
import { selectMemberInconsistencies } from '../../db/queries/inconsistencies';
import type { MemberRow } from '../../db/tables/members';
import { loadClockHistory } from '../clocks/history';

interface MemberAttendance {
  timeline: Timeline<NamedClock>;
  leave: ApprovedLeave[];
  getWorkDayRecord(date: LocalDate): WorkDayRecord;
}

export async function loadMemberAttendance(
  context: Context,
  actor: Actor,
  member: MemberRow,
  range: DateRange,
): Promise<MemberAttendance> {
  const { timeline, listClockDetails } = await loadClockHistory(context, actor, member, range);
  const leave = await selectApprovedLeave(context.db, [member.id], range);
  const inconsistencies = await selectMemberInconsistencies(context.db, member.id, range);
  const inconsistenciesByDate = groupBy(inconsistencies, (item) => item.date);
  const daysByDate = new Map(listWorkDays(timeline, range).map((day) => [day.date, day]));

  function getWorkDayRecord(date: LocalDate): WorkDayRecord {
    const day = daysByDate.get(date) ?? createEmptyWorkDay(date);
    return {
      date,
      workedMinutes: Math.round(day.workedSeconds / 60),
      scheduledMinutes: Math.round(day.scheduledSeconds / 60),
      workedSeconds: day.workedSeconds,
      scheduledSeconds: day.scheduledSeconds,
      shifts: day.shifts,
      events: listClockDetails(day),
      leaveType: findLeaveOnDate(leave, date)?.type ?? null,
      inconsistencies: inconsistenciesByDate.get(date) ?? [],
    };
  }
  return { timeline, leave, getWorkDayRecord };
}

function hasContent({ events, inconsistencies, leaveType, shifts }: WorkDayRecord): boolean {
  return leaveType !== null || [events, inconsistencies, shifts].some((list) => list.length > 0);
}

export async function listWorkDayRecords(
  context: Context,
  actor: Actor,
  { memberId = actor.member.id, ...range }: WorkDayQuery,
): Promise<Page<WorkDayRecord>> {
  const member = await getScopedMember(context, actor, memberId);
  const { getWorkDayRecord } = await loadMemberAttendance(context, actor, member, range);
  return { items: listDates(range).map(getWorkDayRecord).filter(hasContent), nextCursor: null };
}
