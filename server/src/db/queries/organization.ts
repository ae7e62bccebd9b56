import { splitIntoChunks } from '@shiftlark/domain/collections';
import { ROLES } from '@shiftlark/domain/enums';
import type {
  Organization,
  OrganizationChange,
  OrganizationMember,
  OrganizationPlan,
} from '@shiftlark/domain/organization/types';
import { normalizeSearchText } from '@shiftlark/domain/search';
import type { Instant } from '@shiftlark/domain/time/units';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny, insertInBulk } from '../sql';
import { members, teams } from '../tables/members';

/** Small enough that serializing one chunk does not delay other requests noticeably. */
const UPDATE_CHUNK_SIZE = 2000;

const MEMBER_COLUMNS = {
  id: members.id,
  authUserId: members.authUserId,
  email: members.email,
  displayName: members.displayName,
  role: members.role,
  teamId: members.teamId,
  managerId: members.managerId,
  hasIndividualManager: members.hasIndividualManager,
  employeeNumber: members.employeeNumber,
  active: members.active,
};

async function selectTeams(db: Database, companyId: string): Promise<Organization['teams']> {
  return db
    .select({ id: teams.id, name: teams.name, managerId: teams.managerId })
    .from(teams)
    .where(eq(teams.companyId, companyId));
}

async function selectMembers(
  db: Database,
  companyId: string,
  condition?: SQL,
): Promise<OrganizationMember[]> {
  return db
    .select(MEMBER_COLUMNS)
    .from(members)
    .where(and(eq(members.companyId, companyId), condition));
}

export async function findMemberByEmail(
  db: Database,
  companyId: string,
  email: string,
): Promise<OrganizationMember | undefined> {
  const [member] = await selectMembers(db, companyId, eq(members.email, email));
  return member;
}

export async function selectOrganization(db: Database, companyId: string): Promise<Organization> {
  return { teams: await selectTeams(db, companyId), members: await selectMembers(db, companyId) };
}

/**
 * Omits the employees whom `change` can neither affect nor conflict with, so that one edit in a
 * large company reads few rows. Planning `change` gives the same result as on all members.
 */
export async function selectAffectedOrganization(
  db: Database,
  companyId: string,
  change: OrganizationChange,
): Promise<Organization> {
  const { newMembers = [], memberUpdates = [], teamUpdates = [], deletedTeamIds = [] } = change;
  const edits = [...newMembers, ...memberUpdates];
  const updatedMemberIds = memberUpdates.map(({ id }) => id);
  const emails = edits.flatMap(({ email }) => email ?? []);
  const employeeNumbers = edits.flatMap(({ employeeNumber }) => employeeNumber ?? []);
  const companyTeams = await selectTeams(db, companyId);
  const unmanagedTeams = companyTeams.filter(({ managerId }) => !managerId);
  const teamIds = [...teamUpdates, ...unmanagedTeams].map(({ id }) => id).concat(deletedTeamIds);

  const isAffected = or(
    // Unlike `<>`, a list of roles can use the index, as every other alternative does.
    equalsAny(
      members.role,
      ROLES.filter((role) => role !== 'employee'),
    ),
    equalsAny(members.id, updatedMemberIds),
    equalsAny(members.managerId, updatedMemberIds),
    equalsAny(members.teamId, teamIds),
    equalsAny(members.email, emails),
    equalsAny(members.employeeNumber, employeeNumbers),
  );
  return { teams: companyTeams, members: await selectMembers(db, companyId, isAffected) };
}

function addSearchName(member: OrganizationMember): OrganizationMember & { searchName: string } {
  return { ...member, searchName: normalizeSearchText(member.displayName) };
}

/** It can unlink an account but never links one, which may have been deleted since it was read. */
async function updateMembers(
  db: Database,
  rows: OrganizationMember[],
  now: Instant,
): Promise<void> {
  for (const chunk of splitIntoChunks(rows, UPDATE_CHUNK_SIZE)) {
    await db.execute(sql`
      update ${members}
      set email = source.email, display_name = "displayName", search_name = "searchName",
        role = source.role, team_id = "teamId", manager_id = "managerId",
        has_individual_manager = "hasIndividualManager", employee_number = "employeeNumber",
        active = source.active,
        auth_user_id = case when "authUserId" is not null then auth_user_id end,
        rejoined_at = case when source.active and left_at is not null then ${now} else rejoined_at end,
        left_at = case when not source.active then coalesce(left_at, ${now}) end
      from json_to_recordset(${JSON.stringify(chunk.map(addSearchName))}) as source (
        id uuid, "authUserId" uuid, email text, "displayName" text, "searchName" text, role text,
        "teamId" uuid, "managerId" uuid, "hasIndividualManager" boolean, "employeeNumber" text,
        active boolean)
      where ${members.id} = source.id`);
  }
}

/** Teams and managers refer to each other, so new managers are inserted first and linked afterwards. */
export async function saveTeamsAndNewMembers(
  db: Database,
  companyId: string,
  plan: OrganizationPlan,
  now: Instant,
): Promise<void> {
  const newMembers = plan.members.flatMap(({ before, after }) =>
    before ? [] : { ...addSearchName(after), companyId },
  );
  const newEmployees = newMembers.filter(({ role }) => role === 'employee');
  const newManagers = newMembers.filter(({ role }) => role !== 'employee');
  const unlinkedManagers = newManagers.map((row) => ({ ...row, teamId: null, managerId: null }));
  const teamRows = plan.teams.map(({ after }) => ({ ...after, companyId }));

  await insertInBulk(db, members, unlinkedManagers);
  await insertInBulk(
    db,
    teams,
    teamRows,
    sql`on conflict (id) do update set name = excluded.name, manager_id = excluded.manager_id`,
  );
  await updateMembers(db, newManagers, now);
  await insertInBulk(db, members, newEmployees);
}

/** Call it after `saveTeamsAndNewMembers`. It also deletes `plan.deletedTeams`. */
export async function saveExistingMembers(
  db: Database,
  plan: OrganizationPlan,
  now: Instant,
): Promise<void> {
  const existingMembers = plan.members.flatMap(({ before, after }) => (before ? after : []));
  const deletedTeamIds = plan.deletedTeams.map(({ id }) => id);
  await updateMembers(db, existingMembers, now);
  await db.delete(teams).where(equalsAny(teams.id, deletedTeamIds));
}
