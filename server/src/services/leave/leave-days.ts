import {
  addCostingDates,
  getLeaveRange,
  listCostingDates,
  type CostedLeave,
  type WorkCalendar,
} from '@shiftlark/domain/leave/leave-days';
import type { ApprovedLeave } from '@shiftlark/domain/schemas/approved-leave';
import type { Company } from '@shiftlark/domain/schemas/company';
import { extendToWholeWeeks } from '@shiftlark/domain/time/ranges';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import type { Context } from '../../core/context';
import { selectHolidays } from '../../db/queries/holidays';
import { insertVacationCost, selectActiveLeave } from '../../db/queries/leave';
import { selectShiftDates } from '../../db/queries/shifts';

/** Returns a lookup of the calendar of each of `memberIds`, valid within `range`. */
async function loadWorkCalendars(
  context: Context,
  company: Company,
  memberIds: readonly string[],
  range: DateRange,
): Promise<(memberId: string) => WorkCalendar> {
  const holidays = await selectHolidays(context.db, company.id, range);
  const holidayDates = new Set(holidays.map(({ date }) => date));
  const rows = await selectShiftDates(context.db, memberIds, extendToWholeWeeks(range));
  const shiftDatesByMemberId = new Map(rows.map((row) => [row.memberId, new Set(row.dates)]));

  return (memberId) => ({
    shiftDates: shiftDatesByMemberId.get(memberId) ?? new Set(),
    workingWeekdays: company.workingWeekdays,
    holidayDates,
  });
}

/** The dates of `range` that would cost `memberId` a day of leave under the current roster. */
export async function loadCostingDates(
  context: Context,
  company: Company,
  memberId: string,
  range: DateRange,
): Promise<LocalDate[]> {
  const getCalendar = await loadWorkCalendars(context, company, [memberId], range);
  return listCostingDates(range, getCalendar(memberId));
}

/** The pending and approved leave of `memberIds`, each with its costing dates within `range`. */
export async function loadCostedLeave(
  context: Context,
  company: Company,
  memberIds: readonly string[],
  range: DateRange,
): Promise<CostedLeave[]> {
  const leave = await selectActiveLeave(context.db, memberIds, range);
  const unfixedMemberIds = leave.filter((item) => !item.fixedDates).map((item) => item.memberId);
  const getCalendar = await loadWorkCalendars(context, company, unfixedMemberIds, range);
  return leave.map(({ leftAt, ...item }) => {
    const leavingDate = leftAt && toLocalDate(Date.parse(leftAt), company.timezone);
    return addCostingDates(item, range, getCalendar(item.memberId), leavingDate);
  });
}

/** Fixes the cost of `vacation`. Call it in the approval's transaction, with the member locked. */
export async function recordVacationCost(
  context: Context,
  company: Company,
  vacation: Omit<ApprovedLeave, 'type'>,
): Promise<void> {
  const dates = await loadCostingDates(
    context,
    company,
    vacation.memberId,
    getLeaveRange(vacation),
  );
  await insertVacationCost(context.db, vacation.id, dates);
}
