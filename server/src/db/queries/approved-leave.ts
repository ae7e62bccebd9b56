import { LEAVE_TYPES, type LeaveType, type RequestStatus } from '@shiftlark/domain/enums';
import type { ApprovedLeave } from '@shiftlark/domain/schemas/approved-leave';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { and, gte, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { requests } from '../tables/requests';

export const LEAVE_COLUMNS = {
  id: requests.id,
  memberId: requests.memberId,
  // `buildLeaveCondition` guarantees these narrower types.
  type: sql<LeaveType>`${requests.type}`,
  startDate: sql<LocalDate>`${requests.startDate}`,
  endDate: sql<LocalDate>`${requests.endDate}`,
};

/** Matches the absences and vacations in `statuses` that are not cancelled and overlap `range`. */
export function buildLeaveCondition(
  statuses: readonly RequestStatus[],
  range: DateRange,
): SQL | undefined {
  return and(
    inArray(requests.status, statuses),
    inArray(requests.type, LEAVE_TYPES),
    isNull(requests.cancelledAt),
    gte(requests.endDate, range.from),
    lte(requests.startDate, range.to),
  );
}

export function buildApprovedLeaveCondition(range: DateRange): SQL | undefined {
  return buildLeaveCondition(['approved'], range);
}

export async function selectApprovedLeave(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<ApprovedLeave[]> {
  return db
    .select(LEAVE_COLUMNS)
    .from(requests)
    .where(and(equalsAny(requests.memberId, memberIds), buildApprovedLeaveCondition(range)));
}
