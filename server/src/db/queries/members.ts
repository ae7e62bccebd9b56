import { hasRole } from '@shiftlark/domain/access';
import { ROLES } from '@shiftlark/domain/enums';
import { MAX_TEXT_LENGTH } from '@shiftlark/domain/limits';
import { createTextSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { CompanyCounts } from '@shiftlark/domain/schemas/company';
import type { Member, MemberQuery } from '@shiftlark/domain/schemas/members';
import { normalizeSearchText } from '@shiftlark/domain/search';
import { and, eq, getTableColumns, isNull, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { equalsAny, getOnlyRow } from '../sql';
import { members, teams, type MemberRow, type NewMemberRow } from '../tables/members';
import { buildScopeCondition } from './scope';

const managers = alias(members, 'managers');

const CONDITION_BY_STATUS = {
  active: members.active,
  invited: and(members.active, isNull(members.authUserId)),
  inactive: not(members.active),
};

/** Pages any query on `members` alphabetically. */
export const loadPageByMemberName = definePagination<Pick<MemberRow, 'id' | 'searchName'>>({
  columns: [members.searchName, members.id],
  direction: 'asc',
  sortValueSchema: createTextSchema(MAX_TEXT_LENGTH),
  getSortValue: (row) => row.searchName,
});

/** Matches a part of the name, e-mail address or employee number, ignoring case and diacritics. */
export function buildMemberSearchCondition(search: string | undefined): SQL | undefined {
  if (!search) return undefined;
  const columns = [members.searchName, members.email, sql`lower(${members.employeeNumber})`];
  return or(...columns.map((column) => sql`strpos(${column}, ${normalizeSearchText(search)}) > 0`));
}

async function selectMembersWithNames(
  db: Database,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<(MemberRow & Member)[]> {
  return db
    .select({
      ...getTableColumns(members),
      teamName: teams.name,
      managerName: managers.displayName,
    })
    .from(members)
    .leftJoin(teams, eq(teams.id, members.teamId))
    .leftJoin(managers, eq(managers.id, members.managerId))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function selectMember(db: Database, memberId: string): Promise<MemberRow & Member> {
  return getOnlyRow(await selectMembersWithNames(db, eq(members.id, memberId), [], 1));
}

export async function selectMemberPage(
  db: Database,
  viewer: MemberRow,
  query: MemberQuery,
): Promise<Page<Member>> {
  const { excludedId, minimumRole = 'employee', search, status, teamId } = query;
  const condition = and(
    buildScopeCondition(viewer),
    buildMemberSearchCondition(search),
    equalsAny(
      members.role,
      ROLES.filter((role) => hasRole({ role }, minimumRole)),
    ),
    query.role ? eq(members.role, query.role) : undefined,
    excludedId ? ne(members.id, excludedId) : undefined,
    teamId ? eq(members.teamId, teamId) : undefined,
    status ? CONDITION_BY_STATUS[status] : undefined,
  );
  return loadPageByMemberName(query, ({ cursorCondition, orderBy, limit }) =>
    selectMembersWithNames(db, and(condition, cursorCondition), orderBy, limit),
  );
}

export async function selectCompanyCounts(db: Database, companyId: string): Promise<CompanyCounts> {
  const isInCompany = eq(members.companyId, companyId);
  return {
    memberCount: await db.$count(members, and(isInCompany, CONDITION_BY_STATUS.active)),
    invitedCount: await db.$count(members, and(isInCompany, CONDITION_BY_STATUS.invited)),
    teamCount: await db.$count(teams, eq(teams.companyId, companyId)),
  };
}

export async function insertMember(db: Database, row: NewMemberRow): Promise<MemberRow> {
  const searchName = normalizeSearchText(row.displayName);
  return getOnlyRow(
    await db
      .insert(members)
      .values({ ...row, searchName })
      .returning(),
  );
}

export async function linkMemberAccount(
  db: Database,
  memberId: string,
  link: Pick<NewMemberRow, 'authUserId' | 'joinedAt' | 'rejoinedAt'>,
): Promise<void> {
  await db.update(members).set(link).where(eq(members.id, memberId));
}
