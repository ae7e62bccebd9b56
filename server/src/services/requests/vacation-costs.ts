import { groupBy } from '@shiftlark/domain/collections';
import { computeVacationTotals } from '@shiftlark/domain/leave/vacation-balance';
import { getRequestRange } from '@shiftlark/domain/requests';
import type { VacationCost } from '@shiftlark/domain/schemas/vacation-balance';
import { getYear } from '@shiftlark/domain/time/dates';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { getScopedMembers } from '../../core/scope';
import type { RequestRow } from '../../db/tables/requests';
import { loadVacationLedgers } from '../leave/vacation-balances';

function listMemberYears(vacation: RequestRow): { memberId: string; year: number }[] {
  const { from, to } = getRequestRange(vacation);
  return Array.from({ length: getYear(to) - getYear(from) + 1 }, (_, index) => ({
    memberId: vacation.memberId,
    year: getYear(from) + index,
  }));
}

/** The cost of each pending or approved vacation in `requests`, by id. Queries once for each year. */
export async function loadRequestCosts(
  context: Context,
  actor: Actor,
  requests: readonly RequestRow[],
): Promise<Map<string, VacationCost>> {
  const today = getCurrentDate(context, actor.company);
  const vacations = requests.filter(({ type }) => type === 'vacation');
  const vacationIds = new Set(vacations.map(({ id }) => id));
  const memberYears = vacations
    .flatMap(listMemberYears)
    .sort((first, second) => first.year - second.year);
  const costsByRequestId = new Map<string, VacationCost>();

  for (const [year, entries] of groupBy(memberYears, (entry) => entry.year)) {
    const memberIds = entries.map(({ memberId }) => memberId);
    const members = await getScopedMembers(context, actor, memberIds);
    for (const ledger of await loadVacationLedgers(context, actor.company, members, year)) {
      const leftDays = computeVacationTotals(ledger, today)?.leftDays ?? null;
      for (const { id, costingDates } of ledger.leave.filter(({ id }) => vacationIds.has(id))) {
        const cost = costsByRequestId.get(id) ?? { costDays: 0, years: [] };
        cost.costDays += costingDates.length;
        cost.years.push({ year, costDays: costingDates.length, leftDays });
        costsByRequestId.set(id, cost);
      }
    }
  }
  return costsByRequestId;
}
