import { groupBy } from '@shiftlark/domain/collections';
import type { Company } from '@shiftlark/domain/schemas/company';
import type { TimesheetFilter, TimesheetQuery } from '@shiftlark/domain/schemas/timesheets';
import { countDaysBetween } from '@shiftlark/domain/time/dates';
import type { DateRange } from '@shiftlark/domain/time/units';
import type { Payment } from '@shiftlark/domain/timesheets/timesheet-days';
import type { Actor, Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import {
  selectPayments,
  selectTimesheetMemberPage,
  type TimesheetMember,
} from '../../db/queries/timesheets';

/** The members, in name order, and the period that a timesheet or an export covers. */
export interface Selection {
  company: Company;
  range: DateRange;
  members: TimesheetMember[];
  /** Loaded for all members at once, because their currencies decide an export's columns. */
  paymentsByMemberId: Map<string, Payment[]>;
}

/** How many members' days of `range` fit in `memberDayCount`. */
export function getMemberCapacity(memberDayCount: number, { from, to }: DateRange): number {
  return Math.floor(memberDayCount / (countDaysBetween(from, to) + 1));
}

export async function loadSelectionPage(
  context: Context,
  actor: Actor,
  query: TimesheetQuery,
): Promise<Selection & { nextCursor: string | null }> {
  if (query.memberId) await getScopedMember(context, actor, query.memberId);
  const { company } = actor;
  const range = { from: query.from, to: query.to };
  const { items: members, nextCursor } = await selectTimesheetMemberPage(context.db, actor, query);
  const memberIds = members.map(({ id }) => id);
  const payments = await selectPayments(context.db, memberIds, range, company.timezone);
  const paymentsByMemberId = groupBy(payments, ({ memberId }) => memberId);
  return { company, range, members, paymentsByMemberId, nextCursor };
}

/** Everyone whom `filter` matches. Throws a 422 if their days add up to over `maxMemberDays`. */
export async function loadSelection(
  context: Context,
  actor: Actor,
  filter: TimesheetFilter,
  maxMemberDays: number,
): Promise<Selection> {
  const limit = getMemberCapacity(maxMemberDays, filter);
  const selection = await loadSelectionPage(context, actor, { ...filter, limit });
  if (selection.nextCursor) throw new ApiError(422, 'timesheet_too_large', { maximum: limit });
  return selection;
}
