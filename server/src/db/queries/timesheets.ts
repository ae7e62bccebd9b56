import { LEAVE_TYPES, type RequestType } from '@shiftlark/domain/enums';
import type { Page, PageQuery } from '@shiftlark/domain/schemas/common';
import type { TimesheetFilter } from '@shiftlark/domain/schemas/timesheets';
import { padRange } from '@shiftlark/domain/time/ranges';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { toLocalDate } from '@shiftlark/domain/time/zones';
import {
  PAYMENT_TYPES,
  type DayInconsistency,
  type Payment,
  type PaymentType,
} from '@shiftlark/domain/timesheets/timesheet-days';
import {
  and,
  between,
  eq,
  exists,
  gte,
  inArray,
  isNull,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Actor } from '../../core/context';
import type { Database } from '../connection';
import { buildLocalDateCondition, equalsAny } from '../sql';
import { clockEvents } from '../tables/clock-events';
import { inconsistencies } from '../tables/inconsistencies';
import { members, teams, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { shifts } from '../tables/shifts';
import { buildApprovedLeaveCondition, LEAVE_COLUMNS } from './approved-leave';
import { buildMemberSearchCondition, loadPageByMemberName } from './members';
import { buildScopeCondition } from './scope';

export type TimesheetMember = Pick<
  MemberRow,
  'id' | 'displayName' | 'searchName' | 'email' | 'employeeNumber' | 'active' | 'leftAt'
> & { teamName: string | null };

type WithMemberId<Row> = Row & { memberId: string };

export interface PendingRequest {
  id: string;
  memberId: string;
  type: RequestType;
  startDate: LocalDate;
  endDate: LocalDate;
}

function buildPaymentCondition(range: DateRange, timezone: string): SQL | undefined {
  return and(
    eq(requests.status, 'approved'),
    inArray(requests.type, PAYMENT_TYPES),
    buildLocalDateCondition(requests.decidedAt, range, timezone),
  );
}

/** Matches who was employed during `range`, and anyone else with a record that counts in it. */
function buildPayrollMemberCondition(
  db: Database,
  range: DateRange,
  timezone: string,
): SQL | undefined {
  const hasJoined = buildLocalDateCondition(members.joinedAt, { to: range.to }, timezone);
  const hasNotLeft = or(
    members.active,
    buildLocalDateCondition(members.leftAt, { from: range.from }, timezone),
  );
  const hasRecord = (
    table: typeof clockEvents | typeof shifts | typeof requests,
    condition: SQL | undefined,
  ): SQL =>
    exists(
      db
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.memberId, members.id), condition)),
    );

  return or(
    and(members.active, isNull(members.joinedAt)),
    and(hasJoined, hasNotLeft),
    hasRecord(clockEvents, buildLocalDateCondition(clockEvents.at, range, timezone)),
    hasRecord(shifts, between(shifts.date, range.from, range.to)),
    hasRecord(
      requests,
      or(
        buildPaymentCondition(range, timezone),
        and(hasNotLeft, buildApprovedLeaveCondition(range)),
      ),
    ),
  );
}

export async function selectTimesheetMemberPage(
  db: Database,
  actor: Actor,
  query: TimesheetFilter & PageQuery,
): Promise<Page<TimesheetMember>> {
  const { id, displayName, searchName, email, employeeNumber, active, leftAt } = members;
  const condition = and(
    buildScopeCondition(actor.member),
    buildMemberSearchCondition(query.search),
    query.memberId ? eq(members.id, query.memberId) : undefined,
    query.teamId ? eq(members.teamId, query.teamId) : undefined,
    query.memberId ? undefined : buildPayrollMemberCondition(db, query, actor.company.timezone),
  );
  return loadPageByMemberName(query, ({ cursorCondition, orderBy, limit }) =>
    db
      .select({
        id,
        displayName,
        searchName,
        email,
        employeeNumber,
        active,
        leftAt,
        teamName: teams.name,
      })
      .from(members)
      .leftJoin(teams, eq(teams.id, members.teamId))
      .where(and(condition, cursorCondition))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function selectPayments(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
  timezone: string,
): Promise<WithMemberId<Payment>[]> {
  return db
    .select({
      requestId: requests.id,
      memberId: requests.memberId,
      // The condition guarantees these narrower types.
      type: sql<PaymentType>`${requests.type}`,
      amount: sql<string>`${requests.amount}`,
      currency: sql<string>`${requests.currency}`,
      date: sql`${requests.decidedAt}`.mapWith((value: string) =>
        toLocalDate(Date.parse(value), timezone),
      ),
    })
    .from(requests)
    .where(and(equalsAny(requests.memberId, memberIds), buildPaymentCondition(range, timezone)))
    .orderBy(requests.decidedAt);
}

export async function selectDayInconsistencies(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<WithMemberId<DayInconsistency>[]> {
  const { id, memberId, date, kind, status, archiveCause } = inconsistencies;
  return db
    .select({ id, memberId, date, kind, status, archiveCause })
    .from(inconsistencies)
    .where(and(equalsAny(memberId, memberIds), between(date, range.from, range.to)));
}

/** The pending corrections, leave and cancellations whose approval can change `range`. */
export async function selectPendingPayrollRequests(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<PendingRequest[]> {
  const matchOverlap = (types: RequestType[], { from, to }: DateRange): SQL | undefined =>
    and(inArray(requests.type, types), gte(requests.endDate, from), lte(requests.startDate, to));

  return db
    .select({ ...LEAVE_COLUMNS, type: requests.type })
    .from(requests)
    .where(
      and(
        equalsAny(requests.memberId, memberIds),
        eq(requests.status, 'pending'),
        or(
          matchOverlap([...LEAVE_TYPES, 'cancellation'], range),
          // A correction has its clock's calendar date, and a night's work day can be the adjacent one.
          matchOverlap(['correction'], padRange(range, 1)),
        ),
      ),
    );
}
