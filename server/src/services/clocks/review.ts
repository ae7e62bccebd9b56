import type { AuditSnapshot } from '@shiftlark/domain/audit';
import { getCalendarRange } from '@shiftlark/domain/attendance/work-days';
import type { ClockDetail } from '@shiftlark/domain/schemas/clock-events';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { publishChange } from '../../core/events';
import { getSupervisedMember } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import { updateClockReview } from '../../db/queries/clock-events';
import type { MemberRange } from '../../db/queries/judging-progress';
import { lockMembers } from '../../db/queries/locks';
import type { MemberRow } from '../../db/tables/members';
import { reconcileAttendance } from '../inconsistencies/reconcile';
import { recordClockAudit } from './clock-audit';
import { getClock, getClockRow } from './history';

/** Checks the actor's authority and locks the clock's member. A voided clock is a 409. */
async function lockClockForReview(
  context: Context,
  actor: Actor,
  clockId: string,
): Promise<{ clock: ClockDetail; member: MemberRow }> {
  const { memberId } = await getClockRow(context, clockId);
  const member = await getSupervisedMember(context, actor, memberId);
  await lockMembers(context.db, [memberId]);
  const clock = await getClock(context, actor, clockId);
  if (clock.voidedAt) throw new ApiError(409, 'clock_already_voided');
  return { clock, member };
}

/**
 * Call it in a transaction, and pass its result to `reconcileAttendance` after adding any clock that
 * replaces this one. Reconciling between the two would archive what is still true.
 */
export async function markClockVoided(
  context: Context,
  actor: Actor,
  clockId: string,
  reason: string,
): Promise<MemberRange> {
  const { clock, member } = await lockClockForReview(context, actor, clockId);
  const after = {
    voidedAt: getCurrentInstant(context),
    voidReason: reason,
  } satisfies AuditSnapshot;
  await updateClockReview(context.db, clockId, { ...after, voidedBy: actor.member.id });
  await recordClockAudit(context, actor, clock, { before: {}, after });
  publishChange(context, [member], 'clocks');
  return { member, range: getCalendarRange([clock]) };
}

export async function voidClock(
  context: Context,
  actor: Actor,
  clockId: string,
  reason: string,
): Promise<ClockDetail> {
  return runInTransaction(context, async (context) => {
    const change = await markClockVoided(context, actor, clockId, reason);
    await reconcileAttendance(context, actor.company, [change], 'void');
    return getClock(context, actor, clockId);
  });
}

/** Clears the clock's payroll warnings. A clock without any stays unchanged. */
export async function confirmClock(
  context: Context,
  actor: Actor,
  clockId: string,
): Promise<ClockDetail> {
  return runInTransaction(context, async (context) => {
    const { clock, member } = await lockClockForReview(context, actor, clockId);
    if (!clock.needsConfirmation) return clock;
    const after = { confirmedAt: getCurrentInstant(context) } satisfies AuditSnapshot;
    await updateClockReview(context.db, clockId, { ...after, confirmedBy: actor.member.id });
    await recordClockAudit(context, actor, clock, { before: {}, after });
    publishChange(context, [member], 'clocks');
    return getClock(context, actor, clockId);
  });
}
