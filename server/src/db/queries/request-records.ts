import { instantInputSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { RequestQuery, RequestRecord } from '@shiftlark/domain/schemas/requests';
import { and, desc, eq, exists, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { equalsAny } from '../sql';
import { clockEvents } from '../tables/clock-events';
import { members, teams, type MemberRow } from '../tables/members';
import { requests, type RequestRow } from '../tables/requests';
import { buildScopeCondition, buildSupervisedCondition } from './scope';

const MAX_LINKING_REQUEST_COUNT = 100;

export type JoinedRequestRow = RequestRow &
  Pick<
    RequestRecord,
    'memberName' | 'teamName' | 'decidedByName' | 'wrongClock' | 'hasPendingCancellation'
  >;

const deciders = alias(members, 'deciders');
const cancellations = alias(requests, 'cancellations');

const loadPageByStatusChange = definePagination<RequestRow>({
  columns: [requests.statusChangedAt, requests.id],
  direction: 'desc',
  sortValueSchema: instantInputSchema,
  getSortValue: (row) => row.statusChangedAt,
});

async function selectJoinedRequests(
  db: Database,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<JoinedRequestRow[]> {
  const pendingCancellations = db
    .select({ id: cancellations.id })
    .from(cancellations)
    .where(
      and(
        eq(cancellations.linkedRequestId, requests.id),
        eq(cancellations.type, 'cancellation'),
        eq(cancellations.status, 'pending'),
      ),
    );
  return db
    .select({
      ...getTableColumns(requests),
      memberName: members.displayName,
      teamName: teams.name,
      decidedByName: deciders.displayName,
      wrongClock: { type: clockEvents.type, at: clockEvents.at, timezone: clockEvents.timezone },
      hasPendingCancellation: sql<boolean>`${exists(pendingCancellations)}`,
    })
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .leftJoin(teams, eq(teams.id, members.teamId))
    .leftJoin(deciders, eq(deciders.id, requests.decidedBy))
    .leftJoin(clockEvents, eq(clockEvents.id, requests.wrongClockId))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function findScopedRequest(
  db: Database,
  viewer: MemberRow,
  requestId: string,
): Promise<JoinedRequestRow | undefined> {
  const condition = and(eq(requests.id, requestId), buildScopeCondition(viewer));
  const [row] = await selectJoinedRequests(db, condition, [], 1);
  return row;
}

/** The justifications and cancellations that link to `leaveId`, newest first. */
export async function selectLinkingRequests(
  db: Database,
  leaveId: string,
): Promise<JoinedRequestRow[]> {
  const condition = eq(requests.linkedRequestId, leaveId);
  return selectJoinedRequests(db, condition, [desc(requests.createdAt)], MAX_LINKING_REQUEST_COUNT);
}

export async function selectRequestPage(
  db: Database,
  viewer: MemberRow,
  hasSelfAuthority: boolean,
  query: RequestQuery,
): Promise<Page<JoinedRequestRow>> {
  const { memberId, status, teamId, type, view } = query;
  const condition = and(
    view === 'approvals'
      ? buildSupervisedCondition(viewer, hasSelfAuthority)
      : buildScopeCondition(viewer),
    view === 'own' ? eq(requests.memberId, viewer.id) : undefined,
    memberId ? eq(requests.memberId, memberId) : undefined,
    teamId ? eq(members.teamId, teamId) : undefined,
    status && equalsAny(requests.status, status),
    type && equalsAny(requests.type, type),
  );
  return loadPageByStatusChange(query, ({ cursorCondition, orderBy, limit }) =>
    selectJoinedRequests(db, and(condition, cursorCondition), orderBy, limit),
  );
}
