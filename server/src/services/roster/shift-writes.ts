import { expandRange } from '@shiftlark/domain/attendance/work-days';
import { groupBy, splitIntoChunks } from '@shiftlark/domain/collections';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { addDays } from '@shiftlark/domain/time/dates';
import { getEnclosingRange } from '@shiftlark/domain/time/ranges';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { publishChange } from '../../core/events';
import { lockMembers } from '../../db/queries/locks';
import { deleteShifts, upsertShifts } from '../../db/queries/shifts';
import type { MemberRow } from '../../db/tables/members';
import { recordAudit } from '../audit/record-audit';
import { reconcileAttendance } from '../inconsistencies/reconcile';
import { buildGroupedAudit, buildUpdateAudit } from './shift-audit';

/** Small enough that preparing one chunk does not delay other requests noticeably. */
const WRITE_CHUNK_SIZE = 2000;
/** A clock can be 24 h ahead, which is two dates ahead across a daylight-saving change. */
const MAX_CLOCK_LEAD_DAYS = 2;

export type ShiftWrite =
  | { action: 'create' | 'delete'; shift: Shift }
  | { action: 'update'; shift: Shift; previousShift: Shift };

function listAffectedDates(write: ShiftWrite): LocalDate[] {
  return write.action === 'update'
    ? [write.previousShift.date, write.shift.date]
    : [write.shift.date];
}

async function storeWrites(context: Context, actor: Actor, writes: ShiftWrite[]): Promise<void> {
  const listShifts = (action: ShiftWrite['action']): Shift[] =>
    writes.filter((write) => write.action === action).map(({ shift }) => shift);
  const updates = writes.filter((write) => write.action === 'update');

  await deleteShifts(
    context.db,
    listShifts('delete').map(({ id }) => id),
  );
  await upsertShifts(context.db, [...listShifts('create'), ...listShifts('update')]);
  await recordAudit(context, actor, [
    ...buildGroupedAudit(listShifts('delete'), 'before'),
    ...buildGroupedAudit(listShifts('create'), 'after'),
    ...updates.map(({ previousShift, shift }) => buildUpdateAudit(previousShift, shift)),
  ]);
}

/** A new shift beyond the reach of any clock disproves nothing, so its member is not locked. */
async function reconcileWrites(
  context: Context,
  { company }: Actor,
  members: readonly MemberRow[],
  writes: readonly ShiftWrite[],
): Promise<void> {
  const today = getCurrentDate(context, company);
  const { to: lastRelevantDate } = expandRange({
    from: today,
    to: addDays(today, MAX_CLOCK_LEAD_DAYS),
  });
  const writesByMemberId = groupBy(
    writes.filter(({ action, shift }) => action !== 'create' || shift.date <= lastRelevantDate),
    ({ shift }) => shift.memberId,
  );
  const changes = members.flatMap((member) => {
    const dates = writesByMemberId.get(member.id)?.flatMap(listAffectedDates) ?? [];
    // One range for each month, so that the years between two distant dates are not judged again.
    const datesByMonth = groupBy(dates, (date) => date.slice(0, 7));
    return [...datesByMonth.values()].map((monthDates) => ({
      member,
      range: getEnclosingRange(monthDates),
    }));
  });
  await lockMembers(context.db, [...writesByMemberId.keys()]);
  await reconcileAttendance(context, company, changes, 'roster');
}

/**
 * Call it in `runWithCompanyLock`: the members' own locks would stop their clocks for the seconds
 * that a large write takes. `members` must include the member of every write.
 */
export async function applyShiftWrites(
  context: Context,
  actor: Actor,
  members: readonly MemberRow[],
  writes: readonly ShiftWrite[],
): Promise<void> {
  if (writes.length === 0) return;

  const writesByMemberId = groupBy(writes, ({ shift }) => shift.memberId);
  for (const chunk of splitIntoChunks([...writesByMemberId.values()].flat(), WRITE_CHUNK_SIZE)) {
    await storeWrites(context, actor, chunk);
  }

  const changedMembers = members.filter(({ id }) => writesByMemberId.has(id));
  await reconcileWrites(context, actor, changedMembers, writes);

  publishChange(context, changedMembers, 'shifts');
  // The cost of a pending vacation follows the roster.
  publishChange(context, changedMembers, 'vacationBalances');
}
