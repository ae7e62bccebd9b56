import { removeDuplicates } from '@shiftlark/domain/collections';
import type { Language } from '@shiftlark/domain/enums';
import { formatNumber } from '@shiftlark/domain/format';
import { isShiftReadOnly } from '@shiftlark/domain/roster/edit-cutoff';
import { MAX_ROSTER_SHIFT_COUNT } from '@shiftlark/domain/roster/limits';
import {
  copyShiftsToWeek,
  countPatternShifts,
  expandPattern,
} from '@shiftlark/domain/roster/patterns';
import { summarizeOutcomes } from '@shiftlark/domain/roster/summary';
import type {
  RemovalSummary,
  RosterPattern,
  RosterRange,
  RosterSummary,
  WeekCopy,
} from '@shiftlark/domain/schemas/roster';
import type { NewShift } from '@shiftlark/domain/schemas/shift';
import { getWeekRange } from '@shiftlark/domain/time/dates';
import { extendToWholeWeeks, getEnclosingRange } from '@shiftlark/domain/time/ranges';
import type { DateRange } from '@shiftlark/domain/time/units';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { getScopedMembers } from '../../core/scope';
import { selectApprovedLeave } from '../../db/queries/approved-leave';
import { selectHolidays } from '../../db/queries/holidays';
import { selectRosteredMembers } from '../../db/queries/roster';
import { countShifts, selectShifts } from '../../db/queries/shifts';
import type { MemberRow } from '../../db/tables/members';
import { runWithCompanyLock } from '../organization/company-lock';
import { loadEditCutoff } from './edit-cutoff';
import { previewShifts, saveShifts } from './shift-plans';
import { applyShiftWrites, type ShiftWrite } from './shift-writes';

export interface RosterOptions {
  /** A preview gives the same summary and saves nothing. */
  isPreview: boolean;
  language: Language;
}

interface Proposal {
  members: MemberRow[];
  shifts: NewShift[];
  /** Contains the date of every one of `shifts`. */
  range: DateRange;
  skipHolidays: boolean;
}

function assertWithinLimit(shiftCount: number, language: Language): void {
  if (shiftCount > MAX_ROSTER_SHIFT_COUNT) {
    const maximum = formatNumber(MAX_ROSTER_SHIFT_COUNT, language);
    throw new ApiError(422, 'roster_too_large', { maximum });
  }
}

async function applyProposal(
  context: Context,
  actor: Actor,
  { members, shifts, range, skipHolidays }: Proposal,
  { isPreview, language }: RosterOptions,
): Promise<RosterSummary> {
  const holidays = skipHolidays ? await selectHolidays(context.db, actor.company.id, range) : [];
  const holidayDates = new Set(holidays.map(({ date }) => date));
  const proposedShifts = shifts.filter(({ date }) => !holidayDates.has(date));
  const holidayCount = shifts.length - proposedShifts.length;
  const memberIds = members.map(({ id }) => id);
  const leave = await selectApprovedLeave(context.db, memberIds, range);

  const outcomes = isPreview
    ? await previewShifts(context, actor, proposedShifts)
    : (await saveShifts(context, actor, proposedShifts)).outcomes;
  const today = getCurrentDate(context, actor.company);
  return summarizeOutcomes({ outcomes, holidayCount, members, leave, today }, language);
}

export async function applyPattern(
  context: Context,
  actor: Actor,
  pattern: RosterPattern,
  options: RosterOptions,
): Promise<RosterSummary> {
  const { memberIds, from, to, skipHolidays } = pattern;
  assertWithinLimit(countPatternShifts(pattern), options.language);
  const members = await getScopedMembers(context, actor, memberIds);
  const proposal = { members, shifts: expandPattern(pattern), range: { from, to }, skipHolidays };
  return applyProposal(context, actor, proposal, options);
}

export async function copyWeek(
  context: Context,
  actor: Actor,
  { memberIds, teamId, sourceWeek, targetWeeks, skipHolidays }: WeekCopy,
  options: RosterOptions,
): Promise<RosterSummary> {
  const sourceRange = getWeekRange(sourceWeek);
  const members = memberIds
    ? await getScopedMembers(context, actor, memberIds)
    : await selectRosteredMembers(context.db, actor.member, { teamId }, sourceRange);
  const sourceMemberIds = members.map(({ id }) => id);
  const sourceShifts = await selectShifts(context.db, sourceMemberIds, sourceRange);
  const mondays = removeDuplicates(targetWeeks.map((date) => getWeekRange(date).from));
  assertWithinLimit(sourceShifts.length * mondays.length, options.language);

  const shifts = mondays.flatMap((monday) => copyShiftsToWeek(sourceShifts, monday));
  const range = extendToWholeWeeks(getEnclosingRange(mondays));
  return applyProposal(context, actor, { members, shifts, range, skipHolidays }, options);
}

/** Removes every shift of `memberIds` that is dated within the range and is not read-only. */
export async function clearRange(
  context: Context,
  actor: Actor,
  { memberIds, ...range }: RosterRange,
  { isPreview, language }: RosterOptions,
): Promise<RemovalSummary> {
  async function runRemoval(context: Context): Promise<RemovalSummary> {
    const members = await getScopedMembers(context, actor, memberIds);
    assertWithinLimit(await countShifts(context.db, memberIds, range), language);
    const editCutoff = await loadEditCutoff(context, actor, members);
    const shifts = await selectShifts(context.db, memberIds, range);
    const removedShifts = shifts.filter((shift) => !isShiftReadOnly(shift, editCutoff));
    if (!isPreview) {
      const writes = removedShifts.map((shift): ShiftWrite => ({ action: 'delete', shift }));
      await applyShiftWrites(context, actor, members, writes);
    }

    const today = getCurrentDate(context, actor.company);
    return {
      removedCount: removedShifts.length,
      memberCount: new Set(removedShifts.map(({ memberId }) => memberId)).size,
      pastCount: removedShifts.filter(({ date }) => date < today).length,
      keptCount: shifts.length - removedShifts.length,
    };
  }

  return isPreview
    ? runRemoval(context)
    : runWithCompanyLock(context, actor.company.id, runRemoval);
}
