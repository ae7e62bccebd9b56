import type { TeamStatusItem } from '@shiftlark/domain/schemas/team-status';
import type { DateRange } from '@shiftlark/domain/time/units';
import { sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { formatInstant } from '../sql';
import { clockEvents } from '../tables/clock-events';
import { inconsistencies } from '../tables/inconsistencies';
import { members, teams, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { shifts } from '../tables/shifts';
import { buildApprovedLeaveCondition } from './approved-leave';
import { IS_OPEN } from './inconsistencies';
import { buildScopeCondition } from './scope';

type StatusRow = Omit<TeamStatusItem, 'state' | 'leaveType' | 'shiftStatus' | 'dueAt'>;

/** The active members in the viewer's scope by name, with their shifts and leave within `range`. */
export async function selectStatusRows(
  db: Database,
  viewer: MemberRow,
  range: DateRange,
): Promise<StatusRow[]> {
  const { rows } = await db.execute<StatusRow>(sql`
    select
      ${members.id} as "memberId",
      ${members.displayName} as "displayName",
      ${members.teamId} as "teamId",
      ${teams.name} as "teamName",
      ${members.authUserId} is not null as "hasJoined",
      (
        select count(*)::int from ${inconsistencies} where member_id = ${members.id} and ${IS_OPEN}
      ) as "openInconsistencyCount",
      (
        select json_build_object('type', type, 'at', ${formatInstant(clockEvents.at)}, 'timezone', timezone)
        from ${clockEvents}
        where member_id = ${members.id} and voided_at is null
        order by at desc, type
        limit 1
      ) as "lastClock",
      (
        select coalesce(json_agg(shift), '[]') from (
          select date, left(start_time::text, 5) as start, left(end_time::text, 5) as end, timezone
          from ${shifts}
          where member_id = ${members.id} and date between ${range.from} and ${range.to}
        ) as shift
      ) as shifts,
      (
        select coalesce(json_agg(leave), '[]') from (
          select type, start_date as "startDate", end_date as "endDate"
          from ${requests}
          where member_id = ${members.id} and ${buildApprovedLeaveCondition(range)}
        ) as leave
      ) as leave
    from ${members}
    left join ${teams} on ${teams.id} = ${members.teamId}
    where ${buildScopeCondition(viewer)} and ${members.active}
    order by ${members.searchName}, ${members.id}`);
  return rows;
}
