import { MAX_TEXT_LENGTH } from '@shiftlark/domain/limits';
import { createTextSchema, type Page, type PageQuery } from '@shiftlark/domain/schemas/common';
import type { Team } from '@shiftlark/domain/schemas/teams';
import { and, eq, getTableColumns, inArray, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { members, teams, type MemberRow } from '../tables/members';
import { buildScopeCondition } from './scope';

type SortedTeam = Team & { sortName: string };

const managers = alias(members, 'managers');
const sortName = sql<string>`lower(${teams.name})`;

const loadPageByTeamName = definePagination<SortedTeam>({
  columns: [sortName, teams.id],
  direction: 'asc',
  sortValueSchema: createTextSchema(MAX_TEXT_LENGTH),
  getSortValue: (row) => row.sortName,
});

/** Admins see every team. Managers see those that they manage or that have someone in their scope. */
async function selectVisibleTeams(
  db: Database,
  viewer: MemberRow,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<SortedTeam[]> {
  const isActiveInScope = and(buildScopeCondition(viewer), members.active);
  const teamIdsInScope = db.select({ id: members.teamId }).from(members).where(isActiveInScope);
  const isVisible =
    viewer.role === 'admin'
      ? undefined
      : or(eq(teams.managerId, viewer.id), inArray(teams.id, teamIdsInScope));

  return db
    .select({
      ...getTableColumns(teams),
      sortName,
      managerName: managers.displayName,
      memberCount: db.$count(members, and(eq(members.teamId, teams.id), isActiveInScope)),
    })
    .from(teams)
    .leftJoin(managers, eq(managers.id, teams.managerId))
    .where(and(eq(teams.companyId, viewer.companyId), isVisible, condition))
    .orderBy(...orderBy)
    .limit(limit);
}

export async function findTeam(
  db: Database,
  viewer: MemberRow,
  teamId: string,
): Promise<Team | undefined> {
  const [team] = await selectVisibleTeams(db, viewer, eq(teams.id, teamId), [], 1);
  return team;
}

export async function selectTeamPage(
  db: Database,
  viewer: MemberRow,
  query: PageQuery,
): Promise<Page<Team>> {
  return loadPageByTeamName(query, ({ cursorCondition, orderBy, limit }) =>
    selectVisibleTeams(db, viewer, cursorCondition, orderBy, limit),
  );
}
