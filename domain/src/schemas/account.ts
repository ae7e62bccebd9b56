import { z } from 'zod';
import { LANGUAGES } from '../enums';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { createTextSchema, emailSchema, failWith } from './common';
import { companySchema } from './company';
import { memberSchema } from './members';

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), failWith('invalid_sign_in_code')),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

/** Push tokens are visible to their owner alone. */
const ownMemberSchema = memberSchema.extend({ pushTokens: z.array(z.string()) });

/** `member` and `company` are null while the account has no active membership. */
export const profileSchema = z.object({
  email: z.string(),
  language: z.enum(LANGUAGES),
  member: ownMemberSchema.nullable(),
  company: companySchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const signInResultSchema = profileSchema.extend({ token: z.string() });
export type SignInResult = z.infer<typeof signInResultSchema>;

export const languageChangeSchema = z.object({ language: z.enum(LANGUAGES) });

export const pushTokenSchema = z.object({ token: createTextSchema(512).min(1) });

/** The counts on Home, its tiles and the tab bar. */
export const badgeCountsSchema = z.object({
  unreadAlerts: z.number(),
  pendingRequests: z.number(),
  pendingApprovals: z.number(),
  openInconsistencies: z.number(),
});
export type BadgeCounts = z.infer<typeof badgeCountsSchema>;
