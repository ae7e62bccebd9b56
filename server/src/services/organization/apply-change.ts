import type { Language } from '@shiftlark/domain/enums';
import { needsInvite, planOrganizationChange } from '@shiftlark/domain/organization/plan';
import type {
  OrganizationChange,
  OrganizationIssue,
  OrganizationPlan,
} from '@shiftlark/domain/organization/types';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { lockMembers } from '../../db/queries/locks';
import {
  saveExistingMembers,
  saveTeamsAndNewMembers,
  selectAffectedOrganization,
} from '../../db/queries/organization';
import { recordAudit } from '../audit/record-audit';
import { issueInvites } from '../invites/delivery';
import { buildOrganizationAudit } from './audit';
import { runWithCompanyLock } from './company-lock';
import { publishOrganizationChange } from './events';
import { offboardMembers } from './leavers';

function toApiError({ field, code }: OrganizationIssue): ApiError {
  const isStateConflict = code === 'last_admin' || code === 'member_has_reports';
  return new ApiError(isStateConflict ? 409 : 422, code, undefined, { [field]: { code } });
}

/**
 * Saves any number of new or changed members and teams, with their invites, audit entries and
 * events, or throws for the first violated rule. Every id that `change` updates must be in the
 * actor's company, and a new member cannot take an address that the same change frees.
 * `language` is that of the invite mails.
 */
export async function applyOrganizationChange(
  context: Context,
  actor: Actor,
  change: OrganizationChange,
  language: Language,
): Promise<OrganizationPlan> {
  const companyId = actor.company.id;

  return runWithCompanyLock(context, companyId, async (context) => {
    const organization = await selectAffectedOrganization(context.db, companyId, change);
    const plan = planOrganizationChange(organization, change);
    const [issue] = plan.issues;
    if (issue) throw toApiError(issue);

    const updatedIds = plan.members.flatMap(({ before }) => before?.id ?? []);
    const invitees = plan.members.filter(needsInvite).map(({ after }) => after);
    const leaverIds = plan.members
      .filter(({ before, after }) => before?.active && !after.active)
      .map(({ after }) => after.id);

    const now = getCurrentInstant(context);
    await saveTeamsAndNewMembers(context.db, companyId, plan, now);
    await recordAudit(context, actor, buildOrganizationAudit(organization, plan));
    await issueInvites(context, actor, invitees, language);
    // Locked members cannot clock until the commit, so the bulk inserts of an import come first.
    await lockMembers(context.db, updatedIds);
    await saveExistingMembers(context.db, plan, now);
    await offboardMembers(context, actor, leaverIds);
    publishOrganizationChange(context, actor, organization, plan);
    return plan;
  });
}
