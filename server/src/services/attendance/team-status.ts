import { getMemberStatus } from '@shiftlark/domain/attendance/member-status';
import type { TeamStatus } from '@shiftlark/domain/schemas/team-status';
import { toInstant } from '@shiftlark/domain/time/units';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { selectStatusRows } from '../../db/queries/team-status';

export async function getTeamStatus(
  context: Context,
  { company, member }: Actor,
): Promise<TeamStatus> {
  const now = context.clock.getTime();
  const rows = await selectStatusRows(context.db, member, getCurrentDate(context, company));
  return {
    items: rows.map((row) => Object.assign(getMemberStatus(row, company, now), row)),
    nextCursor: null,
    asOf: toInstant(now),
  };
}
