import { randomUUID } from 'node:crypto';
import type { Language } from '@shiftlark/domain/enums';
import type { OrganizationChange } from '@shiftlark/domain/organization/types';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Invite, InviteQuery } from '@shiftlark/domain/schemas/invites';
import type { MemberInput } from '@shiftlark/domain/schemas/members';
import { HOUR_MS } from '@shiftlark/domain/time/units';
import type { Actor, Context } from '../../core/context';
import { createFieldError, createNotFoundError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import { findInvite, selectInvitePage, type InvitedMember } from '../../db/queries/invites';
import { findMemberByEmail } from '../../db/queries/organization';
import type { RateLimit } from '../../gateways/rate-limiter';
import { deactivateMember } from '../members';
import { applyOrganizationChange } from '../organization/apply-change';
import { runWithCompanyLock } from '../organization/company-lock';
import { deriveInviteCode, isInviteExpired } from './codes';
import { issueInvites } from './delivery';

const RESENDS_PER_MEMBER: RateLimit = { name: 'invite_resends', maxCount: 5, windowMs: HOUR_MS };

function toInvite(context: Context, invite: InvitedMember): Invite {
  return {
    ...invite,
    code: deriveInviteCode(context, invite),
    isExpired: isInviteExpired(context, invite),
  };
}

async function getInvite(context: Context, actor: Actor, memberId: string): Promise<Invite> {
  const invite = await findInvite(context.db, memberId);
  if (invite?.companyId !== actor.company.id) throw createNotFoundError();
  return toInvite(context, invite);
}

export async function listInvites(
  context: Context,
  actor: Actor,
  query: InviteQuery,
): Promise<Page<Invite>> {
  const page = await selectInvitePage(context.db, actor.member, query);
  return { ...page, items: page.items.map((invite) => toInvite(context, invite)) };
}

/** A former member keeps their history and employee number, and has to accept like anyone else. */
function buildRehire(id: string, input: MemberInput): OrganizationChange {
  return {
    memberUpdates: [
      { teamId: null, managerId: null, ...input, id, active: true, authUserId: null },
    ],
  };
}

export async function createInvite(
  context: Context,
  actor: Actor,
  input: MemberInput,
  language: Language,
): Promise<Invite> {
  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const member = await findMemberByEmail(context.db, actor.company.id, input.email);
    if (member?.active) {
      const invite = await findInvite(context.db, member.id);
      if (invite) throw createFieldError('email', 'already_invited');
      if (member.authUserId) throw createFieldError('email', 'member_email_taken');
    }
    const id = member?.id ?? randomUUID();
    const change = member ? buildRehire(id, input) : { newMembers: [{ ...input, id }] };
    await applyOrganizationChange(context, actor, change, language);
    // A member who deleted their account is still active, so the change alone does not invite them.
    if (member?.active) await issueInvites(context, actor, [member], language);
    return getInvite(context, actor, id);
  });
}

export async function resendInvite(
  context: Context,
  actor: Actor,
  memberId: string,
  language: Language,
): Promise<Invite> {
  return runWithCompanyLock(context, actor.company.id, async (context) => {
    const member = await getScopedMember(context, actor, memberId);
    if (!member.active || member.authUserId) throw createNotFoundError();
    await context.rateLimiter.consumeQuota(RESENDS_PER_MEMBER, memberId);
    await issueInvites(context, actor, [member], language);
    return getInvite(context, actor, memberId);
  });
}

/** The reports of an invited manager are released, so that they do not block the revocation. */
export async function revokeInvite(
  context: Context,
  actor: Actor,
  memberId: string,
  language: Language,
): Promise<void> {
  await runWithCompanyLock(context, actor.company.id, async (context) => {
    const { id } = await getInvite(context, actor, memberId);
    await deactivateMember(context, actor, { id, successorId: null }, language);
  });
}
