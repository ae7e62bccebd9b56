import { ACTIVE_LEAVE_STATUSES, type ActiveLeave } from '@shiftlark/domain/leave/leave-days';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { members, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { vacationCosts } from '../tables/vacations';
import { buildLeaveCondition, LEAVE_COLUMNS } from './approved-leave';

export const ACTIVE_LEAVE_COLUMNS = {
  ...LEAVE_COLUMNS,
  status: sql<ActiveLeave['status']>`${requests.status}`,
};

/** The pending and approved leave of `memberIds` that overlaps `range`. */
export async function selectActiveLeave(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<(ActiveLeave & Pick<MemberRow, 'leftAt'>)[]> {
  return db
    .select({ ...ACTIVE_LEAVE_COLUMNS, fixedDates: vacationCosts.dates, leftAt: members.leftAt })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .leftJoin(vacationCosts, eq(vacationCosts.requestId, requests.id))
    .where(
      and(
        equalsAny(requests.memberId, memberIds),
        buildLeaveCondition(ACTIVE_LEAVE_STATUSES, range),
      ),
    );
}

export async function insertVacationCost(
  db: Database,
  requestId: string,
  dates: LocalDate[],
): Promise<void> {
  await db.insert(vacationCosts).values({ requestId, dates });
}
