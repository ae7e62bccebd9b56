import { canSignIn } from '@shiftlark/domain/organization/issues';
import type { Context } from '../../core/context';
import { endAllSessions, getActor, type Session } from '../../core/sessions';
import { runInTransaction } from '../../core/transaction';
import { deleteAccountRow } from '../../db/queries/accounts';
import { selectOrganization } from '../../db/queries/organization';
import { deleteSignInCode } from '../../db/queries/sign-in-codes';
import { recordAudit } from '../audit/record-audit';
import { cancelInvites } from '../invites/delivery';
import { applyOrganizationChange } from '../organization/apply-change';
import { buildAccountLinkAudit } from '../organization/audit';
import { runWithCompanyLock } from '../organization/company-lock';

async function unlinkMember(context: Context, session: Session): Promise<void> {
  const actor = getActor(session);
  const { id } = actor.member;
  const { members } = await selectOrganization(context.db, actor.company.id);

  if (members.some((member) => member.id !== id && canSignIn(member))) {
    const change = { memberUpdates: [{ id, authUserId: null }] };
    await applyOrganizationChange(context, actor, change, session.account.language);
  } else {
    // The only user has nobody to hand over to, and nobody may join a company without an admin.
    await cancelInvites(context, actor, members);
    await recordAudit(context, actor, [buildAccountLinkAudit(actor.member, false)]);
  }
}

/**
 * Removes the sign-in. The member stays active with their work records, because only the employer
 * decides who has left; admins get the alerts of their reports, and can invite them again.
 */
export async function deleteAccount(context: Context, session: Session): Promise<void> {
  async function runDeletion(context: Context): Promise<void> {
    if (session.member) await unlinkMember(context, session);
    await endAllSessions(context, session.account.id);
    await deleteSignInCode(context.db, session.account.email);
    await deleteAccountRow(context.db, session.account.id);
  }

  if (session.company) await runWithCompanyLock(context, session.company.id, runDeletion);
  else await runInTransaction(context, runDeletion);
}
