import { hasRole } from '../access';
import type {
  Organization,
  OrganizationChange,
  OrganizationIndex,
  OrganizationMember,
} from './types';

export function canManage({ members }: OrganizationIndex, memberId: string): boolean {
  const member = members.get(memberId);
  return member !== undefined && member.active && hasRole(member, 'manager');
}

/** The team of an active member who reports to their team's manager. */
function getFollowedTeamId(member: OrganizationMember | undefined): string | null {
  return member?.active && !member.hasIndividualManager ? member.teamId : null;
}

/** The team of an active member with the manager role. */
function getCandidateTeamId(member: OrganizationMember | undefined): string | null {
  return member?.active && member.role === 'manager' ? member.teamId : null;
}

/** Someone who can no longer manage loses the links that no active report depends on. */
function releaseFormerManagers(before: OrganizationIndex, draft: OrganizationIndex): void {
  const followedTeamIds = new Set<string>();
  for (const member of draft.members.values()) {
    const previous = before.members.get(member.id);
    const isActiveReport = member.active && previous?.active;
    const { managerId } = member;
    if (
      !isActiveReport &&
      managerId &&
      managerId === previous?.managerId &&
      !canManage(draft, managerId)
    ) {
      member.hasIndividualManager = false;
    }
    const teamId = getFollowedTeamId(member);
    if (teamId && draft.teams.get(teamId)?.managerId !== member.id) followedTeamIds.add(teamId);
  }

  for (const team of draft.teams.values()) {
    if (!team.managerId || team.managerId !== before.teams.get(team.id)?.managerId) continue;
    if (!canManage(draft, team.managerId) && !followedTeamIds.has(team.id)) team.managerId = null;
  }
}

/** The first manager put in a team without one becomes its manager. */
function assignFirstManagers(
  before: OrganizationIndex,
  draft: OrganizationIndex,
  editedMembers: OrganizationMember[],
): void {
  for (const member of editedMembers) {
    const teamId = getCandidateTeamId(member);
    if (!teamId || teamId === getCandidateTeamId(before.members.get(member.id))) continue;
    // Their own manager would then report to them.
    const wouldCreateLoop =
      member.hasIndividualManager &&
      member.managerId !== null &&
      getFollowedTeamId(draft.members.get(member.managerId)) === teamId;
    const team = draft.teams.get(teamId);
    if (team && !wouldCreateLoop) team.managerId ??= member.id;
  }
}

function followTeamManagers(draft: OrganizationIndex): void {
  for (const member of draft.members.values()) {
    if (member.hasIndividualManager) continue;
    const team = member.teamId ? draft.teams.get(member.teamId) : undefined;
    member.managerId = team && team.managerId !== member.id ? team.managerId : null;
  }
}

/**
 * Updates the `managerId` of the teams and members of `draft`, which is an edited copy of `before`.
 * The order of `editedMembers` decides who is a team's first manager.
 */
export function resolveReportingLines(
  before: OrganizationIndex,
  draft: OrganizationIndex,
  editedMembers: OrganizationMember[],
): void {
  releaseFormerManagers(before, draft);
  assignFirstManagers(before, draft, editedMembers);
  followTeamManagers(draft);
}

/** The members who report to themselves, directly or not. Visits each member once. */
export function listMembersInLoops({ members }: OrganizationIndex): OrganizationMember[] {
  const visitedIds = new Set<string>();
  return [...members.values()].flatMap((firstMember) => {
    const path: OrganizationMember[] = [];
    let member: OrganizationMember | undefined = firstMember;
    while (member && !visitedIds.has(member.id)) {
      visitedIds.add(member.id);
      path.push(member);
      member = member.managerId ? members.get(member.managerId) : undefined;
    }
    return member && path.includes(member) ? path.slice(path.indexOf(member)) : [];
  });
}

/** The updates that move the teams and individual reports of `managerId` to `successorId`. */
export function buildReassignment(
  { members, teams }: Organization,
  managerId: string,
  successorId: string | null,
): Required<Pick<OrganizationChange, 'memberUpdates' | 'teamUpdates'>> {
  return {
    teamUpdates: teams
      .filter((team) => team.managerId === managerId)
      .map(({ id }) => ({ id, managerId: successorId })),
    memberUpdates: members
      .filter((member) => member.hasIndividualManager && member.managerId === managerId)
      .map(({ id }) => ({ id, managerId: id === successorId ? null : successorId })),
  };
}
