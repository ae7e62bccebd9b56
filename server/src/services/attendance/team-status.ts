import { getMemberStatus } from '@shiftlark/domain/attendance/member-status';
import type { TeamStatus } from '@shiftlark/domain/schemas/team-status';
import { addDays } from '@shiftlark/domain/time/dates';
import { toInstant } from '@shiftlark/domain/time/units';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { selectStatusRows } from '../../db/queries/team-status';

export async function getTeamStatus(
  context: Context,
  { company, member }: Actor,
): Promise<TeamStatus> {
  const now = context.clock.getTime();
  const today = getCurrentDate(context, company);
  // Yesterday's `in` may belong to the night before it, and tonight's to tomorrow's first shift.
  const range = { from: addDays(today, -2), to: addDays(today, 1) };
  const rows = await selectStatusRows(context.db, member, range);
  return {
    items: rows.map((row) => ({ ...row, ...getMemberStatus(row, company, now) })),
    nextCursor: null,
    asOf: toInstant(now),
  };
}
