import { listClockMarks, listPayrollWarnings } from '@shiftlark/domain/attendance/clock-marks';
import { listPeriodClocks, type Timeline } from '@shiftlark/domain/attendance/timeline';
import {
  expandRange,
  getCalendarRange,
  listWorkDays,
  type WorkDay,
} from '@shiftlark/domain/attendance/work-days';
import type { ClockDetail, ClockQuery } from '@shiftlark/domain/schemas/clock-events';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { DateRange } from '@shiftlark/domain/time/units';
import type { Actor, Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import { findClock, selectClockPage, type ClockReference } from '../../db/queries/clock-events';
import { selectNamedClocks, type NamedClock } from '../../db/queries/clock-windows';
import { getOnlyRow } from '../../db/sql';
import type { ClockEventRow } from '../../db/tables/clock-events';
import type { MemberRow } from '../../db/tables/members';
import { loadAttendanceAuthority } from '../attendance/authority';
import { loadTimelines } from '../attendance/timelines';

interface ClockHistory {
  timeline: Timeline<NamedClock>;
  listClockDetails(day: WorkDay<NamedClock>): ClockDetail[];
}

/** The clocks of `member`'s work days in `range`, as `actor` sees them. */
export async function loadClockHistory(
  context: Context,
  actor: Actor,
  member: MemberRow,
  range: DateRange,
): Promise<ClockHistory> {
  const getTimeline = await loadTimelines(context, [member.id], range, selectNamedClocks);
  const canSupervise = await loadAttendanceAuthority(context, actor, [member.id]);

  function toClockDetail(clock: NamedClock, day: WorkDay<NamedClock>): ClockDetail {
    const period = day.periods.find((other) => listPeriodClocks(other).includes(clock));
    const needsConfirmation = listPayrollWarnings(clock, period).length > 0;
    return {
      ...clock,
      memberName: member.displayName,
      workDate: day.date,
      marks: listClockMarks(clock, period),
      needsConfirmation,
      canVoid: canSupervise(member.id) && !clock.voidedAt,
      canConfirm: canSupervise(member.id) && needsConfirmation,
    };
  }
  return {
    timeline: getTimeline(member.id),
    listClockDetails: (day) => day.events.map((clock) => toClockDetail(clock, day)),
  };
}

/** A clock's work day and marks depend on the clocks and shifts around it. */
async function loadClockDetails(
  context: Context,
  actor: Actor,
  member: MemberRow,
  clocks: readonly ClockReference[],
): Promise<ClockDetail[]> {
  if (clocks.length === 0) return [];
  const range = expandRange(getCalendarRange(clocks));
  const { timeline, listClockDetails } = await loadClockHistory(context, actor, member, range);
  const details = listWorkDays(timeline, range).flatMap(listClockDetails);
  const detailsById = new Map(details.map((detail) => [detail.id, detail]));
  return clocks.flatMap(({ id }) => detailsById.get(id) ?? []);
}

/** Does not check scope. */
export async function getClockRow(context: Context, clockId: string): Promise<ClockEventRow> {
  const clock = await findClock(context.db, clockId);
  if (!clock) throw createNotFoundError();
  return clock;
}

export async function getClock(
  context: Context,
  actor: Actor,
  clockId: string,
): Promise<ClockDetail> {
  const clock = await getClockRow(context, clockId);
  const member = await getScopedMember(context, actor, clock.memberId);
  return getOnlyRow(await loadClockDetails(context, actor, member, [clock]));
}

export async function listClocks(
  context: Context,
  actor: Actor,
  { memberId = actor.member.id, from, to, ...pageQuery }: ClockQuery,
): Promise<Page<ClockDetail>> {
  const member = await getScopedMember(context, actor, memberId);
  const filter = { memberId, from, to, timezone: actor.company.timezone };
  const page = await selectClockPage(context.db, filter, pageQuery);
  return { ...page, items: await loadClockDetails(context, actor, member, page.items) };
}
