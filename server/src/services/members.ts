import type { Language } from '@shiftlark/domain/enums';
import { buildReassignment } from '@shiftlark/domain/organization/reporting-lines';
import type { MemberUpdate, OrganizationChange } from '@shiftlark/domain/organization/types';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  Deactivation,
  Member,
  MemberChange,
  MemberQuery,
} from '@shiftlark/domain/schemas/members';
import type { Actor, Context } from '../core/context';
import { getScopedMember } from '../core/scope';
import { findActiveMemberId, lockAccount } from '../db/queries/accounts';
import { selectMember, selectMemberPage } from '../db/queries/members';
import { selectAffectedOrganization } from '../db/queries/organization';
import { applyOrganizationChange } from './organization/apply-change';
import { runWithCompanyLock } from './organization/company-lock';

export async function listMembers(
  context: Context,
  actor: Actor,
  query: MemberQuery,
): Promise<Page<Member>> {
  return selectMemberPage(context.db, actor.member, query);
}

export async function getMember(context: Context, actor: Actor, memberId: string): Promise<Member> {
  const member = await getScopedMember(context, actor, memberId);
  return selectMember(context.db, member.id);
}

/** A reactivated member whose account was deleted, or has joined another company, is invited again. */
export async function changeMember(
  context: Context,
  actor: Actor,
  change: MemberChange & { id: string },
  language: Language,
): Promise<Member> {
  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const { id, authUserId } = await getScopedMember(context, actor, change.id);
    const update: MemberUpdate = { ...change };
    if (change.active && authUserId) {
      await lockAccount(context.db, authUserId);
      const activeMemberId = await findActiveMemberId(context.db, authUserId);
      if (activeMemberId && activeMemberId !== id) update.authUserId = null;
    }
    await applyOrganizationChange(context, actor, { memberUpdates: [update] }, language);
    return selectMember(context.db, id);
  });
}

export async function deactivateMember(
  context: Context,
  actor: Actor,
  { id, successorId }: Deactivation & { id: string },
  language: Language,
): Promise<Member> {
  await getScopedMember(context, actor, id);

  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const deactivation = { id, active: false };
    let change: OrganizationChange = { memberUpdates: [deactivation] };
    if (successorId !== undefined) {
      const organization = await selectAffectedOrganization(context.db, actor.company.id, change);
      const { teamUpdates, memberUpdates } = buildReassignment(organization, id, successorId);
      change = { teamUpdates, memberUpdates: [...memberUpdates, deactivation] };
    }
    await applyOrganizationChange(context, actor, change, language);
    return selectMember(context.db, id);
  });
}
