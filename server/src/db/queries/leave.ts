import { ACTIVE_LEAVE_STATUSES, type ActiveLeave } from '@shiftlark/domain/leave/leave-days';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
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
): Promise<ActiveLeave[]> {
  return db
    .select({ ...ACTIVE_LEAVE_COLUMNS, fixedDates: vacationCosts.dates })
    .from(requests)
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
