import { removeDuplicates } from '@shiftlark/domain/collections';
import { getLeaveRange } from '@shiftlark/domain/leave/leave-days';
import { computeVacationTotals } from '@shiftlark/domain/leave/vacation-balance';
import type { VacationCost, VacationCostQuery } from '@shiftlark/domain/schemas/vacation-balance';
import { getYear, listDates } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import { findVacation } from '../../db/queries/leave';
import { getOnlyRow } from '../../db/sql';
import type { MemberRow } from '../../db/tables/members';
import { loadCostedLeave, loadCostingDates } from './leave-days';
import { loadVacationLedgers } from './vacation-balances';

async function splitCostByYear(
  context: Context,
  { company }: Actor,
  member: MemberRow,
  range: DateRange,
  dates: readonly LocalDate[],
): Promise<VacationCost> {
  const today = getCurrentDate(context, company);
  const years: VacationCost['years'] = [];
  for (const year of removeDuplicates(listDates(range).map(getYear))) {
    const ledger = getOnlyRow(await loadVacationLedgers(context, company, [member], year));
    const costingDates = dates.filter((date) => getYear(date) === year);
    // The totals count a date once, so this adds nothing if the ledger already has the vacation.
    const vacation = { type: 'vacation', status: 'pending', costingDates } as const;
    const totals = computeVacationTotals({ ...ledger, leave: [...ledger.leave, vacation] }, today);
    years.push({ year, costDays: costingDates.length, leftDays: totals?.leftDays ?? null });
  }
  return { costDays: dates.length, years };
}

/** What a vacation over the range would cost under the current roster and holidays. */
export async function getRangeCost(
  context: Context,
  actor: Actor,
  { memberId = actor.member.id, ...range }: VacationCostQuery,
): Promise<VacationCost> {
  const member = await getScopedMember(context, actor, memberId);
  const dates = await loadCostingDates(context, actor.company, memberId, range);
  return splitCostByYear(context, actor, member, range, dates);
}

/** The fixed cost of an approved vacation, the current cost of a pending one, or else zero. */
export async function getRequestCost(
  context: Context,
  actor: Actor,
  requestId: string,
): Promise<VacationCost> {
  const vacation = await findVacation(context.db, requestId);
  if (!vacation) throw createNotFoundError();
  const member = await getScopedMember(context, actor, vacation.memberId);
  const range = getLeaveRange(vacation);
  const activeLeave = await loadCostedLeave(context, actor.company, [member.id], range);
  const dates = activeLeave.find(({ id }) => id === requestId)?.costingDates ?? [];
  return splitCostByYear(context, actor, member, range, dates);
}
