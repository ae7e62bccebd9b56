import { normalizeSearchText } from '../search';
import { canManage, listMembersInLoops } from './reporting-lines';
import type { OrganizationIndex, OrganizationIssue, OrganizationMember } from './types';

export function canSignIn(member: OrganizationMember): boolean {
  return member.active && member.authUserId !== null;
}

function canAdminister(member: OrganizationMember | undefined): boolean {
  return member?.role === 'admin' && canSignIn(member);
}

function createIssues(
  records: readonly { id: string }[],
  field: OrganizationIssue['field'],
  code: OrganizationIssue['code'],
): OrganizationIssue[] {
  return records.map(({ id }) => ({ id, field, code }));
}

/** The records whose new key is already in use. A record that keeps its key is never one of them. */
function listDuplicates<Entity extends { id: string }>(
  before: Map<string, Entity>,
  after: Map<string, Entity>,
  getKey: (record: Entity) => string | null,
): Entity[] {
  const usedKeys = new Set<string | null>();
  const changedRecords: Entity[] = [];
  for (const record of after.values()) {
    const previous = before.get(record.id);
    if (previous && getKey(previous) === getKey(record)) usedKeys.add(getKey(record));
    else changedRecords.push(record);
  }

  const duplicates: Entity[] = [];
  for (const record of changedRecords) {
    const key = getKey(record);
    if (key !== null && usedKeys.has(key)) duplicates.push(record);
    usedKeys.add(key);
  }
  return duplicates;
}

function listFieldIssues(before: OrganizationIndex, after: OrganizationIndex): OrganizationIssue[] {
  const members = [...after.members.values()];
  const withLockedEmail = members.filter(
    ({ id, email, authUserId }) => authUserId && email !== before.members.get(id)?.email,
  );
  const withUnknownTeam = members.filter(({ teamId }) => teamId && !after.teams.has(teamId));
  const withUsedEmail = listDuplicates(before.members, after.members, ({ email }) => email);
  const withUsedNumber = listDuplicates(
    before.members,
    after.members,
    ({ employeeNumber }) => employeeNumber,
  );
  const withUsedName = listDuplicates(before.teams, after.teams, ({ name }) =>
    normalizeSearchText(name),
  );
  return [
    ...createIssues(withLockedEmail, 'email', 'member_email_locked'),
    ...createIssues(withUnknownTeam, 'teamId', 'team_not_found'),
    ...createIssues(withUsedEmail, 'email', 'member_email_taken'),
    ...createIssues(withUsedNumber, 'employeeNumber', 'employee_number_taken'),
    ...createIssues(withUsedName, 'name', 'team_name_taken'),
  ];
}

/** An admin who has not joined does not count, because they may never do so. */
function listAdminIssues(before: OrganizationIndex, after: OrganizationIndex): OrganizationIssue[] {
  const members = [...after.members.values()];
  if (members.some(canAdminister)) return [];
  return members
    .filter(({ id }) => canAdminister(before.members.get(id)))
    .map(({ id, active }) => ({ id, field: active ? 'role' : 'active', code: 'last_admin' }));
}

/** A new link to someone who cannot manage is an issue of its owner; an existing one, of the manager. */
function listManagerIssues(
  before: OrganizationIndex,
  after: OrganizationIndex,
): OrganizationIssue[] {
  const individualReports = [...after.members.values()].filter(
    (member) => member.hasIndividualManager,
  );
  const issuesById = new Map<string, OrganizationIssue>();
  for (const { id, managerId } of [...after.teams.values(), ...individualReports]) {
    if (!managerId || canManage(after, managerId)) continue;
    const previous = before.teams.get(id) ?? before.members.get(id);
    if (managerId !== previous?.managerId) {
      issuesById.set(id, { id, field: 'managerId', code: 'manager_not_eligible' });
    } else {
      const field = after.members.get(managerId)?.active ? 'role' : 'active';
      issuesById.set(managerId, { id: managerId, field, code: 'member_has_reports' });
    }
  }
  return [...issuesById.values()];
}

export function listOrganizationIssues(
  before: OrganizationIndex,
  after: OrganizationIndex,
): OrganizationIssue[] {
  return [
    ...listFieldIssues(before, after),
    ...listAdminIssues(before, after),
    ...listManagerIssues(before, after),
    ...createIssues(listMembersInLoops(after), 'managerId', 'reporting_loop'),
  ];
}
