import type { Page } from '@shiftlark/domain/schemas/common';
import type { InviteQuery } from '@shiftlark/domain/schemas/invites';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny, insertInBulk } from '../sql';
import { invites, type InviteRow } from '../tables/invites';
import { members, teams, type MemberRow } from '../tables/members';
import { buildMemberSearchCondition, loadPageByMemberName } from './members';
import { buildScopeCondition } from './scope';

export type InvitedMember = MemberRow & InviteRow & { teamName: string | null };

async function selectInvitedMembers(
  db: Database,
  condition: SQL | undefined,
  page?: { orderBy: SQL[]; limit: number },
): Promise<InvitedMember[]> {
  const query = db
    .select({ ...getTableColumns(members), ...getTableColumns(invites), teamName: teams.name })
    .from(invites)
    .innerJoin(members, eq(members.id, invites.memberId))
    .leftJoin(teams, eq(teams.id, members.teamId))
    .where(condition);
  return page ? query.orderBy(...page.orderBy).limit(page.limit) : query;
}

export async function findInvite(
  db: Database,
  memberId: string,
): Promise<InvitedMember | undefined> {
  const [invite] = await selectInvitedMembers(db, eq(invites.memberId, memberId));
  return invite;
}

/** The invites to `email` from every company. */
export async function selectInvitesByEmail(db: Database, email: string): Promise<InvitedMember[]> {
  return selectInvitedMembers(db, eq(members.email, email));
}

export async function selectInvitePage(
  db: Database,
  viewer: MemberRow,
  query: InviteQuery,
): Promise<Page<InvitedMember>> {
  const condition = and(
    buildScopeCondition(viewer),
    buildMemberSearchCondition(query.search),
    query.memberId ? eq(members.id, query.memberId) : undefined,
  );
  return loadPageByMemberName(query, ({ cursorCondition, ...page }) =>
    selectInvitedMembers(db, and(condition, cursorCondition), page),
  );
}

/** An existing invite keeps its nonce, so a code that was already shared stays valid. */
export async function upsertInvites(db: Database, rows: Omit<InviteRow, 'nonce'>[]): Promise<void> {
  const conflictClause = sql`
    on conflict (member_id) do update
    set invited_by = excluded.invited_by, language = excluded.language,
      sent_at = excluded.sent_at, expires_at = excluded.expires_at`;
  await insertInBulk(db, invites, rows, conflictClause);
}

/** Returns those of `memberIds` that had an invite. */
export async function deleteInvites(
  db: Database,
  memberIds: readonly string[],
): Promise<Set<string>> {
  const rows = await db
    .delete(invites)
    .where(equalsAny(invites.memberId, memberIds))
    .returning({ memberId: invites.memberId });
  return new Set(rows.map((row) => row.memberId));
}
