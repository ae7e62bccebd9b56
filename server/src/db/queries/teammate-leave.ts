import type { TeammateLeave } from '@shiftlark/domain/schemas/requests';
import type { DateRange } from '@shiftlark/domain/time/units';
import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { members, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { buildLeaveCondition, LEAVE_COLUMNS } from './approved-leave';
import { buildScopeCondition } from './scope';

const MAX_TEAMMATE_LEAVE_COUNT = 200;

/** The teammates of a member without a team are the others without one under the same manager. */
function buildTeamCondition({ teamId, managerId }: MemberRow): SQL | undefined {
  if (teamId) return eq(members.teamId, teamId);
  return and(
    isNull(members.teamId),
    managerId ? eq(members.managerId, managerId) : isNull(members.managerId),
  );
}

/** The approved and pending leave in `range` of those teammates of `member` whom `viewer` may see. */
export async function selectTeammateLeave(
  db: Database,
  viewer: MemberRow,
  member: MemberRow,
  range: DateRange,
): Promise<TeammateLeave[]> {
  return db
    .select({ ...LEAVE_COLUMNS, memberName: members.displayName, status: requests.status })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .where(
      and(
        buildScopeCondition(viewer),
        buildTeamCondition(member),
        ne(members.id, member.id),
        members.active,
        buildLeaveCondition(['approved', 'pending'], range),
      ),
    )
    .orderBy(requests.startDate, members.searchName)
    .limit(MAX_TEAMMATE_LEAVE_COUNT);
}
