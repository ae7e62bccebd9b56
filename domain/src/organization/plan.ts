import { listOrganizationIssues } from './issues';
import { resolveReportingLines } from './reporting-lines';
import type {
  Organization,
  OrganizationChange,
  OrganizationIndex,
  OrganizationMember,
  OrganizationPlan,
  Revision,
} from './types';

const NEW_MEMBER_DEFAULTS = {
  authUserId: null,
  teamId: null,
  managerId: null,
  hasIndividualManager: false,
  employeeNumber: null,
  active: true,
};

/** Copies the records, so that editing the index leaves `organization` unchanged. */
function createIndex(organization: Organization): OrganizationIndex {
  return {
    members: new Map(organization.members.map((member) => [member.id, { ...member }])),
    teams: new Map(organization.teams.map((team) => [team.id, { ...team }])),
  };
}

/** Assigns the fields of `update` that are not undefined, and returns the record. */
function updateRecord<Entity extends object>(
  records: Map<string, Entity>,
  update: NoInfer<Partial<Entity>> & { id: string },
): Entity {
  const record = records.get(update.id);
  if (!record) throw new Error(`The organization has no record with id ${update.id}`);
  for (const field of Object.keys(update) as (keyof Entity)[]) {
    const value = update[field];
    if (value !== undefined) record[field] = value as Entity[keyof Entity];
  }
  return record;
}

function editTeams(draft: OrganizationIndex, change: OrganizationChange): void {
  const { newTeams = [], teamUpdates = [], deletedTeamIds = [] } = change;
  for (const { id, name, managerId = null } of newTeams)
    draft.teams.set(id, { id, name, managerId });
  for (const update of teamUpdates) updateRecord(draft.teams, update);
  for (const teamId of deletedTeamIds) draft.teams.delete(teamId);
  for (const member of draft.members.values()) {
    if (member.teamId && !draft.teams.has(member.teamId)) member.teamId = null;
  }
}

/** Returns the edited members, existing ones first. */
function editMembers(draft: OrganizationIndex, change: OrganizationChange): OrganizationMember[] {
  const { newMembers = [], memberUpdates = [] } = change;
  for (const { id, email, displayName, role } of newMembers) {
    draft.members.set(id, { id, email, displayName, role, ...NEW_MEMBER_DEFAULTS });
  }
  return [...memberUpdates, ...newMembers].map((update) => {
    const member = updateRecord(draft.members, update);
    if (update.managerId !== undefined) member.hasIndividualManager = update.managerId !== null;
    return member;
  });
}

function listRevisions<Entity extends { id: string }>(
  previousRecords: Map<string, Entity>,
  records: Map<string, Entity>,
): Revision<Entity>[] {
  return [...records.values()]
    .map((after) => ({ before: previousRecords.get(after.id), after }))
    .filter(({ before, after }) => {
      const fields = Object.keys(after) as (keyof Entity)[];
      return !before || fields.some((field) => before[field] !== after[field]);
    });
}

/** Computes every consequence of `change` and every rule that it violates, in linear time. */
export function planOrganizationChange(
  organization: Organization,
  change: OrganizationChange,
): OrganizationPlan {
  const before = createIndex(organization);
  const draft = createIndex(organization);
  editTeams(draft, change);
  const editedMembers = editMembers(draft, change);
  resolveReportingLines(before, draft, editedMembers);
  return {
    members: listRevisions(before.members, draft.members),
    teams: listRevisions(before.teams, draft.teams),
    deletedTeams: organization.teams.filter(({ id }) => !draft.teams.has(id)),
    issues: listOrganizationIssues(before, draft),
  };
}

/** True for a member without an account who is new, is reactivated or has a new address. */
export function needsInvite({ before, after }: Revision<OrganizationMember>): boolean {
  return after.active && !after.authUserId && (!before?.active || before.email !== after.email);
}
