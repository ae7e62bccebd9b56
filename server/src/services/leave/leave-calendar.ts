import type { LeaveCalendar, LeaveCalendarQuery } from '@shiftlark/domain/schemas/leave-calendar';
import type { Actor, Context } from '../../core/context';
import { selectHolidays } from '../../db/queries/holidays';
import { selectCalendarLeavePage, selectLeaveCalendarDays } from '../../db/queries/leave-calendar';

export async function getLeaveCalendar(
  { db }: Context,
  actor: Actor,
  query: LeaveCalendarQuery,
): Promise<LeaveCalendar> {
  return {
    ...(await selectCalendarLeavePage(db, actor.member, query)),
    days: await selectLeaveCalendarDays(db, actor.member, query),
    holidays: await selectHolidays(db, actor.company.id, query),
  };
}
