import type { Language } from '@shiftlark/domain/enums';
import { isShiftReadOnly } from '@shiftlark/domain/roster/edit-cutoff';
import { MAX_ROSTER_DAYS } from '@shiftlark/domain/roster/limits';
import { describeRejection } from '@shiftlark/domain/roster/rejections';
import { isRejected, planShifts, type ShiftOutcome } from '@shiftlark/domain/roster/shift-plan';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { NewShift, Shift, ShiftChanges, ShiftQuery } from '@shiftlark/domain/schemas/shift';
import { addDays } from '@shiftlark/domain/time/dates';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { ApiError, createFieldError, createNotFoundError } from '../../core/errors';
import { getScopedMember, getScopedMembers } from '../../core/scope';
import { findShift, selectShifts } from '../../db/queries/shifts';
import { getOnlyRow } from '../../db/sql';
import type { MemberRow } from '../../db/tables/members';
import { runWithCompanyLock } from '../organization/company-lock';
import { loadEditCutoff } from './edit-cutoff';
import { loadRosterState, saveShifts } from './shift-plans';
import { applyShiftWrites } from './shift-writes';

/** For a single shift, an existing one with the same times is a clash like any other. */
function assertAdded(outcome: ShiftOutcome, language: Language): void {
  if (outcome.status === 'added') return;
  const { field, code, params } = describeRejection(
    isRejected(outcome)
      ? outcome
      : { status: 'clash', shift: outcome.shift, clashingShift: outcome.existingShift },
    language,
  );
  throw createFieldError(field, code, params);
}

/** Throws a 404 if the shift is out of scope, and a 403 if it is read-only. */
async function getEditableShift(
  context: Context,
  actor: Actor,
  shiftId: string,
): Promise<{ shift: Shift; members: MemberRow[] }> {
  const shift = await findShift(context.db, shiftId);
  if (!shift) throw createNotFoundError();
  const members = await getScopedMembers(context, actor, [shift.memberId]);
  if (isShiftReadOnly(shift, await loadEditCutoff(context, actor, members))) {
    throw new ApiError(403, 'own_shift_started');
  }
  return { shift, members };
}

function completeRange(query: ShiftQuery, today: LocalDate): DateRange {
  const maxDistanceDays = MAX_ROSTER_DAYS - 1;
  const from =
    query.from ??
    (query.to ? addDays(query.to, -maxDistanceDays) : addDays(today, -MAX_ROSTER_DAYS / 2));
  return { from, to: query.to ?? addDays(from, maxDistanceDays) };
}

export async function listShifts(
  context: Context,
  actor: Actor,
  query: ShiftQuery,
): Promise<Page<Shift>> {
  const member = await getScopedMember(context, actor, query.memberId ?? actor.member.id);
  const range = completeRange(query, getCurrentDate(context, actor.company));
  return { items: await selectShifts(context.db, [member.id], range), nextCursor: null };
}

export async function createShift(
  context: Context,
  actor: Actor,
  shift: NewShift,
  language: Language,
): Promise<Shift> {
  const { savedShifts } = await saveShifts(context, actor, [shift], (outcomes) =>
    assertAdded(getOnlyRow(outcomes), language),
  );
  return getOnlyRow(savedShifts);
}

/** The shift keeps the zone that it was made in. */
export async function changeShift(
  context: Context,
  actor: Actor,
  shiftId: string,
  changes: ShiftChanges,
  language: Language,
): Promise<Shift> {
  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const { shift: previousShift, members } = await getEditableShift(context, actor, shiftId);
    const shift = { ...previousShift, ...changes };
    const state = await loadRosterState(context, actor, members, [shift], shift.timezone);
    const existingShifts = state.existingShifts.filter(({ id }) => id !== shiftId);
    assertAdded(getOnlyRow(planShifts([shift], { ...state, existingShifts })), language);

    await applyShiftWrites(context, actor, members, [{ action: 'update', shift, previousShift }]);
    return shift;
  });
}

export async function removeShift(context: Context, actor: Actor, shiftId: string): Promise<void> {
  await runWithCompanyLock(context, actor.company.id, async (context) => {
    const { shift, members } = await getEditableShift(context, actor, shiftId);
    await applyShiftWrites(context, actor, members, [{ action: 'delete', shift }]);
  });
}
