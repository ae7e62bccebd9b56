import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type { MemberQuery } from '@shiftlark/domain/schemas/members';
import type { TeamDay } from '@shiftlark/domain/schemas/roster-week';
import type { DateRange } from '@shiftlark/domain/time/units';
import { and, between, countDistinct, eq, exists, notExists, or, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { members, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { shifts } from '../tables/shifts';
import { buildApprovedLeaveCondition } from './approved-leave';
import { buildMemberSearchCondition, loadPageByMemberName } from './members';
import { buildScopeCondition } from './scope';

type MemberFilter = Pick<MemberQuery, 'search' | 'teamId'>;

export function buildMemberFilterCondition(
  viewer: MemberRow,
  { search, teamId }: MemberFilter,
): SQL | undefined {
  return and(
    buildScopeCondition(viewer),
    buildMemberSearchCondition(search),
    teamId ? eq(members.teamId, teamId) : undefined,
  );
}

function buildMemberShiftCondition(range: DateRange): SQL | undefined {
  return and(eq(shifts.memberId, members.id), between(shifts.date, range.from, range.to));
}

function buildHasShiftCondition(db: Database, range: DateRange): SQL {
  return exists(db.select({ id: shifts.id }).from(shifts).where(buildMemberShiftCondition(range)));
}

/** Pages the members that match `query` and `condition`, by name. */
export async function selectFilteredMemberPage(
  db: Database,
  viewer: MemberRow,
  query: MemberFilter & PageQuery,
  condition: SQL | undefined,
): Promise<Page<MemberRow>> {
  return loadPageByMemberName(query, ({ cursorCondition, orderBy, limit }) =>
    db
      .select()
      .from(members)
      .where(and(buildMemberFilterCondition(viewer, query), condition, cursorCondition))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

/** The active members, and the leavers with a shift in `range`. */
export async function selectRosterMemberPage(
  db: Database,
  viewer: MemberRow,
  query: MemberFilter & PageQuery,
  range: DateRange,
): Promise<Page<MemberRow>> {
  const condition = or(members.active, buildHasShiftCondition(db, range));
  return selectFilteredMemberPage(db, viewer, query, condition);
}

/** The active members with a shift in `range`. */
export async function selectRosteredMembers(
  db: Database,
  viewer: MemberRow,
  filter: MemberFilter,
  range: DateRange,
): Promise<MemberRow[]> {
  return db
    .select()
    .from(members)
    .where(
      and(
        buildMemberFilterCondition(viewer, filter),
        members.active,
        buildHasShiftCondition(db, range),
      ),
    );
}

/** A date on which nobody works has no row. */
export async function selectWorkingCounts(
  db: Database,
  viewer: MemberRow,
  filter: MemberFilter,
  range: DateRange,
): Promise<TeamDay[]> {
  const coveringLeave = db
    .select({ id: requests.id })
    .from(requests)
    .where(
      and(
        buildApprovedLeaveCondition(range),
        eq(requests.memberId, shifts.memberId),
        between(shifts.date, requests.startDate, requests.endDate),
      ),
    );
  return db
    .select({ date: shifts.date, workingCount: countDistinct(shifts.memberId) })
    .from(members)
    .innerJoin(shifts, buildMemberShiftCondition(range))
    .where(and(buildMemberFilterCondition(viewer, filter), notExists(coveringLeave)))
    .groupBy(shifts.date);
}
