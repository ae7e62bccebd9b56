import type { AuditSnapshot } from '@shiftlark/domain/audit';
import type {
  Organization,
  OrganizationMember,
  OrganizationPlan,
  OrganizationTeam,
} from '@shiftlark/domain/organization/types';
import type { AuditedWrite } from '../audit/record-audit';

function toMemberAuditEntity({ id, displayName }: OrganizationMember): AuditedWrite {
  return { entityType: 'member', entityId: id, entityLabel: displayName, memberId: id };
}

function toTeamAuditEntity({ id, name }: OrganizationTeam): AuditedWrite {
  return { entityType: 'team', entityId: id, entityLabel: name };
}

/** For a member who joined, or deleted their account. `hasAccount` is the new state. */
export function buildAccountLinkAudit(
  member: OrganizationMember,
  hasAccount: boolean,
): AuditedWrite {
  return {
    ...toMemberAuditEntity(member),
    before: { hasAccount: !hasAccount },
    after: { hasAccount },
  };
}

/** One write for each team and member of `plan`, with names in place of ids. */
export function buildOrganizationAudit(
  organization: Organization,
  plan: OrganizationPlan,
): AuditedWrite[] {
  const teams = [...organization.teams, ...plan.teams.map(({ after }) => after)];
  const members = [...organization.members, ...plan.members.map(({ after }) => after)];
  const namesById = new Map<string | null, string>();
  for (const team of teams) namesById.set(team.id, team.name);
  for (const member of members) namesById.set(member.id, member.displayName);

  const toTeamSnapshot = (team: OrganizationTeam): AuditSnapshot => ({
    name: team.name,
    managerName: namesById.get(team.managerId) ?? null,
  });
  const toMemberSnapshot = (member: OrganizationMember): AuditSnapshot => ({
    displayName: member.displayName,
    email: member.email,
    role: member.role,
    teamName: namesById.get(member.teamId) ?? null,
    managerName: namesById.get(member.managerId) ?? null,
    employeeNumber: member.employeeNumber,
  });
  // These are omitted for a new member, where they would only repeat the defaults.
  const toStatusSnapshot = (member: OrganizationMember): AuditSnapshot => ({
    hasIndividualManager: member.hasIndividualManager,
    active: member.active,
    hasAccount: member.authUserId !== null,
  });

  return [
    ...plan.deletedTeams.map((team) => ({
      ...toTeamAuditEntity(team),
      before: toTeamSnapshot(team),
    })),
    ...plan.teams.map(({ before, after }) => ({
      ...toTeamAuditEntity(after),
      before: before && toTeamSnapshot(before),
      after: toTeamSnapshot(after),
    })),
    ...plan.members.map(({ before, after }) => ({
      ...toMemberAuditEntity(after),
      before: before && { ...toMemberSnapshot(before), ...toStatusSnapshot(before) },
      after: { ...toMemberSnapshot(after), ...(before && toStatusSnapshot(after)) },
    })),
  ];
}
