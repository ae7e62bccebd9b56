import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { accounts, sessions } from '../tables/accounts';
import { alerts } from '../tables/alerts';
import { auditEntries } from '../tables/audit-entries';
import { clockEvents } from '../tables/clock-events';
import { comments } from '../tables/comments';
import { companies } from '../tables/companies';
import { files } from '../tables/files';
import { inconsistencies } from '../tables/inconsistencies';
import { members } from '../tables/members';
import { notificationPreferences } from '../tables/notification-preferences';
import { allocations, documents, policies } from '../tables/records';
import { requests } from '../tables/requests';
import { shifts } from '../tables/shifts';
import { vacationAdjustments, vacationCosts } from '../tables/vacations';
import { selectMember } from './members';

type MemberTable = PgTable & { memberId: PgColumn };

interface Source {
  table: PgTable;
  buildCondition: (memberIds: string[]) => SQL | undefined;
}

function defineOwnedSource(table: MemberTable): Source {
  return { table, buildCondition: (memberIds) => equalsAny(table.memberId, memberIds) };
}

/** Matches a `column` that holds the id of one of the members' rows in `table`. */
function buildReferenceCondition(
  column: PgColumn,
  table: MemberTable & { id: PgColumn },
  memberIds: string[],
): SQL {
  // Unlike `in (select …)`, an array can use the column's index inside an `or`.
  return sql`${column} = any(array(select ${table.id} from ${table} where ${equalsAny(table.memberId, memberIds)}))`;
}

/** The rows about a member. What they decided or were alerted to about others is those others' data. */
export const MEMBER_DATA_SOURCES: Record<string, Source> = {
  clockEvents: defineOwnedSource(clockEvents),
  shifts: defineOwnedSource(shifts),
  inconsistencies: defineOwnedSource(inconsistencies),
  requests: defineOwnedSource(requests),
  vacationAdjustments: defineOwnedSource(vacationAdjustments),
  documents: defineOwnedSource(documents),
  policies: defineOwnedSource(policies),
  allocations: defineOwnedSource(allocations),
  notificationPreferences: defineOwnedSource(notificationPreferences),
  auditEntries: defineOwnedSource(auditEntries),
  vacationCosts: {
    table: vacationCosts,
    buildCondition: (memberIds) =>
      buildReferenceCondition(vacationCosts.requestId, requests, memberIds),
  },
  alerts: {
    table: alerts,
    buildCondition: (memberIds) =>
      and(equalsAny(alerts.memberId, memberIds), equalsAny(alerts.subjectMemberId, memberIds)),
  },
  comments: {
    table: comments,
    buildCondition: (memberIds) =>
      or(
        equalsAny(comments.authorId, memberIds),
        buildReferenceCondition(comments.targetId, requests, memberIds),
        buildReferenceCondition(comments.targetId, inconsistencies, memberIds),
      ),
  },
  files: {
    table: files,
    buildCondition: (memberIds) =>
      or(
        equalsAny(files.memberId, memberIds),
        and(isNull(files.ownerId), equalsAny(files.uploadedBy, memberIds)),
      ),
  },
};

/** The rows about the account and each of its memberships, keyed by the kind of record. */
export async function selectPersonalData(
  db: Database,
  accountId: string,
): Promise<Record<string, object[]>> {
  const memberships = await db
    .select({ memberId: members.id, company: { id: companies.id, name: companies.name } })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(eq(members.authUserId, accountId));
  const memberIds = memberships.map(({ memberId }) => memberId);

  const sections: Record<string, object[]> = {
    accounts: await db.select().from(accounts).where(eq(accounts.id, accountId)),
    sessions: await db
      .select({ pushToken: sessions.pushToken, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.accountId, accountId)),
    companies: memberships.map(({ company }) => company),
    members: await Promise.all(memberIds.map((memberId) => selectMember(db, memberId))),
  };
  for (const [name, { table, buildCondition }] of Object.entries(MEMBER_DATA_SOURCES)) {
    sections[name] = await db.select().from(table).where(buildCondition(memberIds));
  }
  return sections;
}
