import { LEAVE_TYPES, type LeaveType } from '@shiftlark/domain/enums';
import type { ApprovedLeave } from '@shiftlark/domain/schemas/approved-leave';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { and, eq, gte, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { requests } from '../tables/requests';

/** Matches the absences and vacations that are approved, not cancelled, and overlap `range`. */
export function buildApprovedLeaveCondition(range: DateRange): SQL | undefined {
  return and(
    eq(requests.status, 'approved'),
    inArray(requests.type, LEAVE_TYPES),
    isNull(requests.cancelledAt),
    gte(requests.endDate, range.from),
    lte(requests.startDate, range.to),
  );
}

export async function selectApprovedLeave(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<ApprovedLeave[]> {
  return db
    .select({
      id: requests.id,
      memberId: requests.memberId,
      // The condition guarantees these narrower types.
      type: sql<LeaveType>`${requests.type}`,
      startDate: sql<LocalDate>`${requests.startDate}`,
      endDate: sql<LocalDate>`${requests.endDate}`,
    })
    .from(requests)
    .where(and(equalsAny(requests.memberId, memberIds), buildApprovedLeaveCondition(range)));
}
