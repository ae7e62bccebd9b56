import { z } from 'zod';
import { INVITE_CODE_PATTERN, normalizeInviteCode } from '../invite-codes';
import { failWith, idSchema, instantSchema, pageQuerySchema, searchSchema } from './common';
import { memberSchema } from './members';

/** A member has at most one invite, so `id` is the invited member's id. */
export const inviteSchema = memberSchema
  .pick({ id: true, email: true, displayName: true, role: true, teamId: true, teamName: true })
  .extend({
    code: z.string(),
    sentAt: instantSchema,
    expiresAt: instantSchema,
    isExpired: z.boolean(),
  });
export type Invite = z.infer<typeof inviteSchema>;

export const inviteQuerySchema = pageQuerySchema.extend({
  search: searchSchema.optional(),
  memberId: idSchema.optional(),
});
export type InviteQuery = z.infer<typeof inviteQuerySchema>;

export const inviteAcceptanceSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .regex(INVITE_CODE_PATTERN, failWith('malformed_invite_code')),
});
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;
