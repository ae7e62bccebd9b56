import { getShiftInterval } from '@shiftlark/domain/attendance/shift-times';
import { addDays } from '@shiftlark/domain/time/dates';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { getScopedMembers } from '../../core/scope';
import { endAllSessions } from '../../core/sessions';
import { selectShifts } from '../../db/queries/shifts';
import type { MemberRow } from '../../db/tables/members';
import { cancelInvites } from '../invites/delivery';
import { applyShiftWrites, type ShiftWrite } from '../roster/shift-writes';

const MAX_DATE = '9999-12-31';

/** A shift that has started stays, because hours may have been worked in it. */
async function deleteLaterShifts(
  context: Context,
  actor: Actor,
  leavers: MemberRow[],
): Promise<void> {
  // A shift that was made in another time zone can be dated yesterday and not have started.
  const from = addDays(getCurrentDate(context, actor.company), -1);
  const shifts = await selectShifts(
    context.db,
    leavers.map(({ id }) => id),
    { from, to: MAX_DATE },
  );
  const writes = shifts
    .filter((shift) => getShiftInterval(shift).startTime >= context.clock.getTime())
    .map((shift): ShiftWrite => ({ action: 'delete', shift }));
  await applyShiftWrites(context, actor, leavers, writes);
}

/** Ends the sessions, invites and later shifts of members who were just deactivated. */
export async function offboardMembers(
  context: Context,
  actor: Actor,
  memberIds: readonly string[],
): Promise<void> {
  if (memberIds.length === 0) return;
  const leavers = await getScopedMembers(context, actor, memberIds);
  for (const { authUserId } of leavers) {
    if (authUserId) await endAllSessions(context, authUserId);
  }
  await cancelInvites(context, actor, leavers);
  await deleteLaterShifts(context, actor, leavers);
}
