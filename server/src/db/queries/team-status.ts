import type { TeamStatusItem } from '@shiftlark/domain/schemas/team-status';
import { addDays } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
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

/**
 * The active members in the viewer's scope by name, each with the shifts that can affect their state:
 * last night's, today's and tomorrow's, and after an `in` the earlier ones that it may belong to.
 */
export async function selectStatusRows(
  db: Database,
  viewer: MemberRow,
  today: LocalDate,
): Promise<StatusRow[]> {
  const range = { from: addDays(today, -1), to: addDays(today, 1) };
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
      to_json(last_clock) as "lastClock",
      (
        select coalesce(json_agg(shift), '[]') from (
          select date, left(start_time::text, 5) as start, left(end_time::text, 5) as end, timezone
          from ${shifts}
          where member_id = ${members.id}
            and date >= ${today}::date - case when last_clock.type = 'in' then 2 else 1 end
            and date <= ${range.to}
            and (date >= ${today} or end_time <= start_time or last_clock.type = 'in')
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
    left join lateral (
      select type, ${formatInstant(clockEvents.at)} as at, timezone
      from ${clockEvents}
      where member_id = ${members.id} and voided_at is null
      order by ${clockEvents.at} desc, type
      limit 1
    ) as last_clock on true
    where ${buildScopeCondition(viewer)} and ${members.active}
    order by ${members.searchName}, ${members.id}`);
  return rows;
}
