import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { Language } from '@shiftlark/domain/enums';
import type { BadgeCounts, Profile } from '@shiftlark/domain/schemas/account';
import type { Actor, Context } from '../core/context';
import { hasSelfAuthority } from '../core/scope';
import { getValidSession, type Session } from '../core/sessions';
import { runInTransaction } from '../core/transaction';
import { updateAccountLanguage } from '../db/queries/accounts';
import { selectBadgeCounts } from '../db/queries/badge-counts';
import { selectMember } from '../db/queries/members';
import { assignPushToken, selectPushTokens } from '../db/queries/sessions';

/** Reloads the session, so the result includes a membership that this request created. */
export async function getProfile(context: Context, sessionId: string): Promise<Profile> {
  const { account, company, member } = await getValidSession(context, sessionId);
  return {
    email: account.email,
    language: account.language,
    company,
    member: member && {
      ...(await selectMember(context.db, member.id)),
      pushTokens: await selectPushTokens(context.db, account.id),
    },
  };
}

export async function setLanguage(
  context: Context,
  session: Session,
  language: Language,
): Promise<void> {
  await updateAccountLanguage(context.db, session.account.id, language);
}

export async function setPushToken(
  context: Context,
  session: Session,
  pushToken: string,
): Promise<void> {
  await runInTransaction(context, (context) => assignPushToken(context.db, session.id, pushToken));
}

export async function getBadgeCounts(context: Context, actor: Actor): Promise<BadgeCounts> {
  return selectBadgeCounts(context.db, actor.member, {
    requestTypes: listEnabledRequestTypes(actor.company),
    hasSelfAuthority: await hasSelfAuthority(context, actor),
  });
}
