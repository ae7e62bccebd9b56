import { encodeInviteCode } from '@shiftlark/domain/invite-codes';
import { getCurrentInstant, type Context } from '../../core/context';
import { createSignature } from '../../core/secrets';
import type { InvitedMember } from '../../db/queries/invites';

/** The address is part of the input, so correcting it invalidates the code that was mailed. */
export function deriveInviteCode(context: Context, { nonce, email }: InvitedMember): string {
  const signature = createSignature(context.settings, 'invite_code', `${nonce}:${email}`);
  return encodeInviteCode(Buffer.from(signature, 'base64url'));
}

export function isInviteExpired(context: Context, invite: InvitedMember): boolean {
  return invite.expiresAt <= getCurrentInstant(context);
}
