import type { RequestType } from '@shiftlark/domain/enums';
import type { BadgeCounts } from '@shiftlark/domain/schemas/account';
import { and, count, eq, not, sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny, getOnlyRow } from '../sql';
import { alerts } from '../tables/alerts';
import { inconsistencies } from '../tables/inconsistencies';
import { members, type MemberRow } from '../tables/members';
import { requests } from '../tables/requests';
import { buildVisibleAlertCondition } from './alerts';
import { buildSupervisedCondition } from './scope';

interface BadgeCountFilter {
  requestTypes: RequestType[];
  /** Whether the viewer's own records are among those that wait for their decision. */
  hasSelfAuthority: boolean;
}

export async function selectBadgeCounts(
  db: Database,
  viewer: MemberRow,
  filter: BadgeCountFilter,
): Promise<BadgeCounts> {
  const isSupervised = buildSupervisedCondition(viewer, filter.hasSelfAuthority);
  const isPending = and(
    eq(requests.status, 'pending'),
    equalsAny(requests.type, filter.requestTypes),
  );
  const counter = db.select({ count: count() });

  const unreadAlerts = counter
    .from(alerts)
    .innerJoin(members, eq(members.id, alerts.subjectMemberId))
    .where(and(buildVisibleAlertCondition(viewer), not(alerts.read)));
  const pendingRequests = counter
    .from(requests)
    .where(and(isPending, eq(requests.memberId, viewer.id)));
  const pendingApprovals = counter
    .from(requests)
    .innerJoin(members, eq(members.id, requests.memberId))
    .where(and(isPending, isSupervised));
  const openInconsistencies = counter
    .from(inconsistencies)
    .innerJoin(members, eq(members.id, inconsistencies.memberId))
    .where(and(eq(inconsistencies.status, 'open'), isSupervised));

  const { rows } = await db.execute<BadgeCounts>(sql`
    select
      ${unreadAlerts}::int as "unreadAlerts",
      ${pendingRequests}::int as "pendingRequests",
      ${pendingApprovals}::int as "pendingApprovals",
      ${openInconsistencies}::int as "openInconsistencies"`);
  return getOnlyRow(rows);
}
