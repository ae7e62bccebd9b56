import { removeDuplicates } from '@shiftlark/domain/collections';
import { computeVacationTotals } from '@shiftlark/domain/leave/vacation-balance';
import type { VacationCost, VacationCostQuery } from '@shiftlark/domain/schemas/vacation-balance';
import { getYear, listDates } from '@shiftlark/domain/time/dates';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { getScopedMember } from '../../core/scope';
import { getOnlyRow } from '../../db/sql';
import { loadCostingDates } from './leave-days';
import { loadVacationLedgers } from './vacation-balances';

/** What a vacation over the range would cost under the current roster and holidays. */
export async function getRangeCost(
  context: Context,
  actor: Actor,
  { memberId = actor.member.id, ...range }: VacationCostQuery,
): Promise<VacationCost> {
  const { company } = actor;
  const member = await getScopedMember(context, actor, memberId);
  const dates = await loadCostingDates(context, company, memberId, range);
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
