import type { Profile } from '@shiftlark/domain/schemas/account';
import type { NewCompany } from '@shiftlark/domain/schemas/company';
import { getCurrentInstant, type Context } from '../core/context';
import { ApiError, createFieldError } from '../core/errors';
import { publishChange, refreshSubscriptions } from '../core/events';
import { areSecretsEqual } from '../core/secrets';
import { getActor, getValidSession, type Session } from '../core/sessions';
import { runInTransaction } from '../core/transaction';
import { lockAccount } from '../db/queries/accounts';
import { insertCompany } from '../db/queries/companies';
import { deleteInvites, selectInvitesByEmail, type InvitedMember } from '../db/queries/invites';
import { insertMember, linkMemberAccount } from '../db/queries/members';
import { getProfile } from './account';
import { recordAudit } from './audit/record-audit';
import { buildCompanyAudit } from './company';
import { deriveInviteCode, isInviteExpired } from './invites/codes';
import { buildAccountLinkAudit } from './organization/audit';
import { runWithCompanyLock } from './organization/company-lock';

function canCreateCompany({ settings }: Context, email: string): boolean {
  const creators = settings.COMPANY_CREATORS;
  return (
    creators.length === 0 ||
    creators.some((entry) => email === entry || email.endsWith(`@${entry}`))
  );
}

/** Locks the account, so that concurrent requests cannot create two memberships. */
async function assertNoMembership(context: Context, session: Session): Promise<void> {
  await lockAccount(context.db, session.account.id);
  const { member } = await getValidSession(context, session.id);
  if (member) throw new ApiError(409, 'already_member');
}

export async function createCompany(
  context: Context,
  session: Session,
  { displayName, ...fields }: NewCompany,
): Promise<Profile> {
  const { id: authUserId, email } = session.account;
  if (!canCreateCompany(context, email)) throw new ApiError(403, 'company_creation_restricted');

  return runInTransaction(context, async (context) => {
    await assertNoMembership(context, session);
    const now = getCurrentInstant(context);
    const company = await insertCompany(context.db, { ...fields, createdAt: now });
    const member = await insertMember(context.db, {
      companyId: company.id,
      authUserId,
      email,
      displayName,
      role: 'admin',
      joinedAt: now,
    });
    await recordAudit(context, { member, company }, [buildCompanyAudit(undefined, company)]);
    refreshSubscriptions(context, authUserId);
    return getProfile(context, session.id);
  });
}

/** Compares only with the invites to `email`, so guessing codes reveals nothing about others. */
async function getValidInvite(
  context: Context,
  email: string,
  code: string,
): Promise<InvitedMember> {
  const invites = await selectInvitesByEmail(context.db, email);
  const invite = invites.find((candidate) =>
    areSecretsEqual(deriveInviteCode(context, candidate), code),
  );
  if (!invite) throw createFieldError('code', 'invalid_invite_code', { email });
  if (isInviteExpired(context, invite)) throw createFieldError('code', 'invite_expired');
  return invite;
}

export async function acceptInvite(
  context: Context,
  session: Session,
  code: string,
): Promise<Profile> {
  const { id: authUserId, email } = session.account;
  const { companyId } = await getValidInvite(context, email, code);

  return runWithCompanyLock(context, companyId, async (context) => {
    await assertNoMembership(context, session);
    // The invite may have been revoked before the lock was acquired.
    const invite = await getValidInvite(context, email, code);
    const { memberId } = invite;
    const now = getCurrentInstant(context);
    const timestamp = invite.joinedAt ? { rejoinedAt: now } : { joinedAt: now };
    await linkMemberAccount(context.db, memberId, { authUserId, ...timestamp });
    await deleteInvites(context.db, [memberId]);

    const actor = getActor(await getValidSession(context, session.id));
    await recordAudit(context, actor, [buildAccountLinkAudit(invite, true)]);
    publishChange(context, [invite], 'members');
    publishChange(context, [invite], 'invites');
    refreshSubscriptions(context, authUserId);
    return getProfile(context, session.id);
  });
}
