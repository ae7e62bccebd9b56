import { and, eq, isNotNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../connection';
import { createArrayPlaceholder, equalsAny } from '../sql';
import { members, type MemberRow } from '../tables/members';

/**
 * The one definition of scope, as a condition on `members`: admins see their company, managers see
 * themselves and their direct reports, and employees see themselves.
 */
export function buildScopeCondition(viewer: Pick<MemberRow, 'id' | 'companyId' | 'role'>): SQL {
  switch (viewer.role) {
    case 'admin':
      return eq(members.companyId, viewer.companyId);
    case 'manager':
      return sql`(${members.id} = ${viewer.id} or ${members.managerId} = ${viewer.id})`;
    case 'employee':
      return eq(members.id, viewer.id);
  }
}

/** The members whose records `viewer` decides on: their scope, less themselves without self-authority. */
export function buildSupervisedCondition(
  viewer: MemberRow,
  hasSelfAuthority: boolean,
): SQL | undefined {
  return and(buildScopeCondition(viewer), hasSelfAuthority ? undefined : ne(members.id, viewer.id));
}

export async function selectScopedMembers(
  db: Database,
  viewer: MemberRow,
  memberIds: readonly string[],
): Promise<MemberRow[]> {
  return db
    .select()
    .from(members)
    .where(and(equalsAny(members.id, memberIds), buildScopeCondition(viewer)));
}

const prepareSupervisorLookup = definePreparedQuery((db) =>
  db
    .select({ id: members.id, role: members.role })
    .from(members)
    .where(
      and(
        or(
          sql`(${members.companyId} = ${sql.placeholder('companyId')} and ${members.role} = 'admin')`,
          sql`${members.id} = any(${createArrayPlaceholder('managerIds', 'uuid')})`,
        ),
        members.active,
        isNotNull(members.authUserId),
      ),
    )
    .prepare('select_active_supervisors'),
);

/** The company's admins, and those of `managerIds`, who are active and able to sign in. */
export async function selectActiveSupervisors(
  db: Database,
  companyId: string,
  managerIds: readonly string[],
): Promise<Pick<MemberRow, 'id' | 'role'>[]> {
  return prepareSupervisorLookup(db).execute({ companyId, managerIds });
}
