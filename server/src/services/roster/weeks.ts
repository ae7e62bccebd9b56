import { hasRole, isModuleEnabled } from '@shiftlark/domain/access';
import { getScheduledSeconds, type ShiftTimes } from '@shiftlark/domain/attendance/shift-times';
import { groupBy, sumBy } from '@shiftlark/domain/collections';
import { getLeaveRange } from '@shiftlark/domain/leave/leave-days';
import { isShiftReadOnly } from '@shiftlark/domain/roster/edit-cutoff';
import type { ApprovedLeave } from '@shiftlark/domain/schemas/approved-leave';
import type { Holiday } from '@shiftlark/domain/schemas/holidays';
import type {
  MemberWeek,
  MemberWeekQuery,
  RosterDay,
  TeamWeek,
  TeamWeekQuery,
} from '@shiftlark/domain/schemas/roster-week';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { getWeekRange, isDateInRange, listDates } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { getScopedMember } from '../../core/scope';
import { selectApprovedLeave } from '../../db/queries/approved-leave';
import { selectHolidays } from '../../db/queries/holidays';
import { selectRosterMemberPage, selectWorkingCounts } from '../../db/queries/roster';
import { selectShifts } from '../../db/queries/shifts';
import type { MemberRow } from '../../db/tables/members';
import { loadEditCutoff } from './edit-cutoff';

/** A shift can be added on a date if the one that starts last can. */
const LATEST_SHIFT_TIMES = { start: '23:59', end: '00:00' };

interface WeekRecords {
  dates: LocalDate[];
  shiftsByMemberId: Map<string, Shift[]>;
  leaveByMemberId: Map<string, ApprovedLeave[]>;
  holidays: Holiday[];
  timezone: string;
  canEditShift: (shift: ShiftTimes & { memberId: string }) => boolean;
}

async function loadWeekRecords(
  context: Context,
  actor: Actor,
  members: readonly MemberRow[],
  week: DateRange,
): Promise<WeekRecords> {
  const { company } = actor;
  const memberIds = members.map(({ id }) => id);
  const shifts = await selectShifts(context.db, memberIds, week);
  const leave = await selectApprovedLeave(context.db, memberIds, week);
  const canRoster = hasRole(actor.member, 'manager') && isModuleEnabled(company, 'schedule');
  const editCutoff = canRoster ? await loadEditCutoff(context, actor, members) : undefined;
  return {
    dates: listDates(week),
    shiftsByMemberId: groupBy(shifts, ({ memberId }) => memberId),
    leaveByMemberId: groupBy(leave, ({ memberId }) => memberId),
    holidays: await selectHolidays(context.db, company.id, week),
    timezone: company.timezone,
    canEditShift: (shift) => canRoster && !isShiftReadOnly(shift, editCutoff),
  };
}

function buildRosterDay(memberId: string, date: LocalDate, records: WeekRecords): RosterDay {
  const { timezone, canEditShift } = records;
  const memberShifts = records.shiftsByMemberId.get(memberId) ?? [];
  const memberLeave = records.leaveByMemberId.get(memberId) ?? [];
  const shifts = memberShifts.filter((shift) => shift.date === date);
  return {
    date,
    shifts: shifts.map((shift) => ({ ...shift, canEdit: canEditShift(shift) })),
    canAddShift: canEditShift({ memberId, date, timezone, ...LATEST_SHIFT_TIMES }),
    scheduledMinutes: sumBy(shifts, getScheduledSeconds) / 60,
    leave: memberLeave.filter((item) => isDateInRange(date, getLeaveRange(item))),
    holidayName: records.holidays.find((holiday) => holiday.date === date)?.name ?? null,
  };
}

function buildMemberWeek(member: MemberRow, records: WeekRecords): MemberWeek {
  const days = records.dates.map((date) => buildRosterDay(member.id, date, records));
  return {
    memberId: member.id,
    memberName: member.displayName,
    active: member.active,
    scheduledMinutes: sumBy(days, (day) => day.scheduledMinutes),
    days,
  };
}

export async function getMemberWeek(
  context: Context,
  actor: Actor,
  query: MemberWeekQuery,
): Promise<MemberWeek> {
  const week = getWeekRange(query.date ?? getCurrentDate(context, actor.company));
  const member = await getScopedMember(context, actor, query.memberId ?? actor.member.id);
  return buildMemberWeek(member, await loadWeekRecords(context, actor, [member], week));
}

export async function getTeamWeek(
  context: Context,
  actor: Actor,
  query: TeamWeekQuery,
): Promise<TeamWeek> {
  const week = getWeekRange(query.date ?? getCurrentDate(context, actor.company));
  const page = await selectRosterMemberPage(context.db, actor.member, query, week);
  const records = await loadWeekRecords(context, actor, page.items, week);
  const counts = await selectWorkingCounts(context.db, actor.member, query, week);
  return {
    items: page.items.map((member) => buildMemberWeek(member, records)),
    nextCursor: page.nextCursor,
    days: records.dates.map(
      (date) => counts.find((day) => day.date === date) ?? { date, workingCount: 0 },
    ),
    holidays: records.holidays,
  };
}
