import type { Organization, OrganizationPlan } from '@shiftlark/domain/organization/types';
import type { Actor, Context } from '../../core/context';
import { publishChange, publishCompanyChange, refreshSubscriptions } from '../../core/events';

/** The members who see more or less than before: those with a new role, and old and new managers. */
function collectIdsWithNewScope(plan: OrganizationPlan): Set<string | null> {
  const memberIds = new Set<string | null>();
  for (const { before, after } of plan.members) {
    if (!before) continue;
    if (before.role !== after.role || before.active !== after.active) memberIds.add(after.id);
    if (before.managerId !== after.managerId) memberIds.add(before.managerId).add(after.managerId);
  }
  return memberIds;
}

export function publishOrganizationChange(
  context: Context,
  actor: Actor,
  organization: Organization,
  plan: OrganizationPlan,
): void {
  const companyId = actor.company.id;
  if (plan.teams.length > 0 || plan.deletedTeams.length > 0)
    publishCompanyChange(context, companyId, 'teams');

  // A member's record includes the name of their team.
  const changedTeamIds = new Set<string | null>(plan.teams.map(({ after }) => after.id));
  const subjects = [
    ...plan.members.map(({ after }) => after),
    ...organization.members.filter(({ teamId }) => changedTeamIds.has(teamId)),
  ].map(({ id, managerId }) => ({ id, managerId, companyId }));
  if (subjects.length > 0) {
    publishChange(context, subjects, 'members');
    publishChange(context, subjects, 'teams');
    publishChange(context, [actor.member], 'invites');
  }

  // A refreshed socket makes its app refetch everything.
  const idsWithNewScope = collectIdsWithNewScope(plan);
  for (const { id, authUserId } of organization.members) {
    if (authUserId && idsWithNewScope.has(id)) refreshSubscriptions(context, authUserId);
  }
}
