import { hasRole, isModuleEnabled } from '@shiftlark/domain/access';
import { groupBy, sumBy } from '@shiftlark/domain/collections';
import type { CostedLeave } from '@shiftlark/domain/leave/leave-days';
import {
  computeVacationTotals,
  type VacationLedger,
} from '@shiftlark/domain/leave/vacation-balance';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Company } from '@shiftlark/domain/schemas/company';
import type {
  VacationAdjustment,
  VacationBalance,
  VacationBalanceDetail,
  VacationBalanceQuery,
} from '@shiftlark/domain/schemas/vacation-balance';
import { getYear } from '@shiftlark/domain/time/dates';
import { getYearRange } from '@shiftlark/domain/time/ranges';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { getDayStart } from '@shiftlark/domain/time/zones';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { getScopedMember } from '../../core/scope';
import {
  selectBalanceMemberPage,
  selectVacationAdjustments,
} from '../../db/queries/vacation-balances';
import { getOnlyRow } from '../../db/sql';
import type { MemberRow } from '../../db/tables/members';
import { loadCostedLeave } from './leave-days';

interface MemberLedger extends VacationLedger {
  member: MemberRow;
  year: number;
  adjustments: VacationAdjustment[];
  leave: CostedLeave[];
}

/** The ledger of each of `members`, in order. */
export async function loadVacationLedgers(
  context: Context,
  company: Company,
  members: readonly MemberRow[],
  year: number,
): Promise<MemberLedger[]> {
  const memberIds = members.map(({ id }) => id);
  const allLeave = await loadCostedLeave(context, company, memberIds, getYearRange(year));
  const allAdjustments = await selectVacationAdjustments(context.db, memberIds, year);
  const leaveByMemberId = groupBy(allLeave, ({ memberId }) => memberId);
  const adjustmentsByMemberId = groupBy(allAdjustments, ({ memberId }) => memberId);

  return members.map((member) => {
    const adjustments = adjustmentsByMemberId.get(member.id) ?? [];
    return {
      member,
      year,
      adjustments,
      allowanceDays: member.vacationAllowanceDays ?? company.vacationAllowanceDays,
      adjustmentDays: sumBy(adjustments, ({ days }) => days),
      leave: leaveByMemberId.get(member.id) ?? [],
    };
  });
}

function toBalance(ledger: MemberLedger, today: LocalDate): VacationBalance {
  return {
    memberId: ledger.member.id,
    memberName: ledger.member.displayName,
    year: ledger.year,
    memberAllowanceDays: ledger.member.vacationAllowanceDays,
    totals: computeVacationTotals(ledger, today),
  };
}

export async function getVacationBalance(
  context: Context,
  actor: Actor,
  memberId: string,
  year?: number,
): Promise<VacationBalanceDetail> {
  const { company } = actor;
  const today = getCurrentDate(context, company);
  const member = await getScopedMember(context, actor, memberId);
  const ledger = getOnlyRow(
    await loadVacationLedgers(context, company, [member], year ?? getYear(today)),
  );
  return {
    ...toBalance(ledger, today),
    adjustments: ledger.adjustments,
    canEdit: hasRole(actor.member, 'admin') && isModuleEnabled(company, 'requests'),
  };
}

/** Includes those who left during the year or later, since their unused days are settled. */
export async function listVacationBalances(
  context: Context,
  { member: viewer, company }: Actor,
  query: VacationBalanceQuery,
): Promise<Page<VacationBalance>> {
  const today = getCurrentDate(context, company);
  const year = query.year ?? getYear(today);
  const yearStart = getDayStart(getYearRange(year).from, company.timezone);
  const { items, nextCursor } = await selectBalanceMemberPage(context.db, viewer, query, yearStart);
  const ledgers = await loadVacationLedgers(context, company, items, year);
  return { items: ledgers.map((ledger) => toBalance(ledger, today)), nextCursor };
}
