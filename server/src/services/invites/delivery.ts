import type { Language } from '@shiftlark/domain/enums';
import { formatDateTime } from '@shiftlark/domain/format';
import { DAY_MS, toInstant } from '@shiftlark/domain/time/units';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { publishChange } from '../../core/events';
import { getAppUrl } from '../../core/settings';
import { selectCompany } from '../../db/queries/companies';
import { deleteInvites, findInvite, upsertInvites } from '../../db/queries/invites';
import { enqueueJobs } from '../../db/queries/job-queue';
import { selectMember } from '../../db/queries/members';
import type { MemberRow } from '../../db/tables/members';
import { isRecipientRefused } from '../../gateways/mailer';
import { translate } from '../../i18n/translate';
import { recordAudit, type AuditedWrite } from '../audit/record-audit';
import { deriveInviteCode, isInviteExpired } from './codes';

export const INVITE_MAIL_JOB = 'invite_mail';

const INVITE_LIFETIME_MS = 14 * DAY_MS;
/** The thousands of mails of an import must not delay other jobs. */
const BULK_MAIL_PRIORITY = 10;

type Invitee = Pick<MemberRow, 'id' | 'email'>;

function toAuditEntity({ id, email }: Invitee): AuditedWrite {
  return { entityType: 'invite', entityId: id, entityLabel: email, memberId: id };
}

async function consumeInviteQuota(
  context: Context,
  actor: Actor,
  inviteCount: number,
): Promise<void> {
  const limit = {
    name: 'invites_per_company',
    maxCount: context.settings.INVITES_PER_DAY,
    windowMs: DAY_MS,
  };
  await context.rateLimiter.consumeQuota(limit, actor.company.id, inviteCount);
}

/** Creates or renews an invite for each of `invitees`, and queues its mail. */
export async function issueInvites(
  context: Context,
  actor: Actor,
  invitees: readonly Invitee[],
  language: Language,
): Promise<void> {
  if (invitees.length === 0) return;
  await consumeInviteQuota(context, actor, invitees.length);
  const sentAt = getCurrentInstant(context);
  const expiresAt = toInstant(context.clock.getTime() + INVITE_LIFETIME_MS);
  const invitedBy = actor.member.id;
  const priority = invitees.length > 1 ? BULK_MAIL_PRIORITY : undefined;

  const rows = invitees.map(({ id }) => ({ memberId: id, invitedBy, language, sentAt, expiresAt }));
  const jobs = rows.map(({ memberId }) => ({
    payload: { memberId },
    key: `${INVITE_MAIL_JOB}:${memberId}`,
    priority,
  }));
  const writes = invitees.map((invitee) => ({
    ...toAuditEntity(invitee),
    after: { email: invitee.email, expiresAt },
  }));
  await upsertInvites(context.db, rows);
  await enqueueJobs(context.db, INVITE_MAIL_JOB, jobs);
  await recordAudit(context, actor, writes);
  publishChange(context, [actor.member], 'invites');
}

/** Deletes the invites of those `members` who have one. */
export async function cancelInvites(
  context: Context,
  actor: Actor,
  members: readonly Invitee[],
): Promise<void> {
  if (members.length === 0) return;
  const deletedIds = await deleteInvites(
    context.db,
    members.map(({ id }) => id),
  );
  const writes = members
    .filter(({ id }) => deletedIds.has(id))
    .map((invitee) => ({ ...toAuditEntity(invitee), before: { email: invitee.email } }));
  await recordAudit(context, actor, writes);
}

/** Sends nothing if the invite was accepted or revoked, or expired, while its job waited. */
export async function sendInviteMail(context: Context, memberId: string): Promise<void> {
  const invite = await findInvite(context.db, memberId);
  if (!invite || isInviteExpired(context, invite)) return;
  const { displayName, email, language } = invite;
  const company = await selectCompany(context.db, invite.companyId);
  const inviter = await selectMember(context.db, invite.invitedBy);
  const params = {
    displayName,
    email,
    companyName: company.name,
    inviterName: inviter.displayName,
    appUrl: getAppUrl(context.settings),
    code: deriveInviteCode(context, invite),
    expiry: formatDateTime(invite.expiresAt, company.timezone, language),
  };

  try {
    await context.mailer.sendMail({
      to: email,
      subject: translate(language, 'invites.subject', params),
      text: translate(language, 'invites.body', params),
    });
  } catch (error) {
    // A retry cannot fix a refused address. The admin can still share the code.
    if (!isRecipientRefused(error)) throw error;
    context.log.warn({ memberId }, 'invite recipient refused');
  }
}
