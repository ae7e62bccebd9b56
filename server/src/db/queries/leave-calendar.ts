import { ACTIVE_LEAVE_STATUSES } from '@shiftlark/domain/leave/leave-days';
import { dateSchema, type Page } from '@shiftlark/domain/schemas/common';
import type {
  CalendarLeave,
  LeaveCalendarDay,
  LeaveCalendarQuery,
} from '@shiftlark/domain/schemas/leave-calendar';
import { listDates } from '@shiftlark/domain/time/dates';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { members, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { buildLeaveCondition } from './approved-leave';
import { ACTIVE_LEAVE_COLUMNS } from './leave';
import { buildMemberFilterCondition } from './roster';

const loadPageByStartDate = definePagination<CalendarLeave>({
  columns: [requests.startDate, requests.id],
  direction: 'asc',
  sortValueSchema: dateSchema,
  getSortValue: (row) => row.startDate,
});

function buildCalendarCondition(viewer: MemberRow, query: LeaveCalendarQuery): SQL | undefined {
  return and(
    buildMemberFilterCondition(viewer, query),
    members.active,
    buildLeaveCondition(ACTIVE_LEAVE_STATUSES, query),
  );
}

function buildMemberCount(condition: SQL): SQL<number> {
  return sql`count(distinct ${members.id}) filter (where ${condition})`.mapWith(Number);
}

export async function selectCalendarLeavePage(
  db: Database,
  viewer: MemberRow,
  query: LeaveCalendarQuery,
): Promise<Page<CalendarLeave>> {
  return loadPageByStartDate(query, ({ cursorCondition, orderBy, limit }) =>
    db
      .select({ ...ACTIVE_LEAVE_COLUMNS, memberName: members.displayName })
      .from(requests)
      .innerJoin(members, eq(members.id, requests.memberId))
      .where(and(buildCalendarCondition(viewer, query), cursorCondition))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function selectLeaveCalendarDays(
  db: Database,
  viewer: MemberRow,
  query: LeaveCalendarQuery,
): Promise<LeaveCalendarDay[]> {
  const date = sql<LocalDate>`calendar.date`;
  return db
    .select({
      date,
      awayCount: buildMemberCount(eq(requests.status, 'approved')),
      pendingCount: buildMemberCount(eq(requests.status, 'pending')),
    })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .innerJoin(
      sql`unnest(${sql.param(listDates(query))}::date[]) as calendar (date)`,
      between(date, requests.startDate, requests.endDate),
    )
    .where(buildCalendarCondition(viewer, query))
    .groupBy(date)
    .orderBy(date);
}
