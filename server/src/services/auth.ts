import { randomInt } from 'node:crypto';
import type { Language } from '@shiftlark/domain/enums';
import { SIGN_IN_CODE_LENGTH } from '@shiftlark/domain/limits';
import type { CodeVerification, SignInResult } from '@shiftlark/domain/schemas/account';
import { HOUR_MS, MINUTE_MS, toInstant } from '@shiftlark/domain/time/units';
import { getCurrentInstant, type Context } from '../core/context';
import { ApiError, createFieldError } from '../core/errors';
import { areSecretsEqual, createSignature } from '../core/secrets';
import { createSession, getSessionId } from '../core/sessions';
import { runInTransaction } from '../core/transaction';
import { upsertAccount } from '../db/queries/accounts';
import { deleteExpiredSessions } from '../db/queries/sessions';
import {
  deleteExpiredSignInCodes,
  deleteSignInCode,
  incrementAttemptCount,
  upsertSignInCode,
} from '../db/queries/sign-in-codes';
import type { RateLimit } from '../gateways/rate-limiter';
import { translate } from '../i18n/translate';
import { getProfile } from './account';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODES_PER_EMAIL: RateLimit = { name: 'codes_per_email', maxCount: 10, windowMs: HOUR_MS };
const ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'attempts_per_email',
  maxCount: 15,
  windowMs: HOUR_MS,
};
/** High enough for a whole site to sign in from behind one IP address. */
const CODES_PER_IP: RateLimit = { name: 'codes_per_ip', maxCount: 3000, windowMs: HOUR_MS };

function hashCode(context: Context, { email, code }: CodeVerification): string {
  return createSignature(context.settings, 'sign_in_code', `${email}:${code}`);
}

/** Never looks the account up, so the result cannot reveal whether `email` is known. */
export async function requestSignInCode(
  context: Context,
  email: string,
  language: Language,
  ipAddress: string,
): Promise<void> {
  await context.rateLimiter.consumeQuota(CODES_PER_IP, ipAddress);
  await context.rateLimiter.consumeQuota(CODES_PER_EMAIL, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(context.db, {
    email,
    codeHash: hashCode(context, { email, code }),
    attemptCount: 0,
    expiresAt: toInstant(context.clock.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  });

  try {
    await context.mailer.sendMail({
      to: email,
      subject: translate(language, 'auth.codeSubject', { code }),
      text: translate(language, 'auth.codeBody', { code, minutes: CODE_LIFETIME_MINUTES }),
    });
  } catch (error) {
    context.log.error({ err: error }, 'sending a sign-in code failed');
    await context.rateLimiter.refundQuota(CODES_PER_EMAIL, email);
    throw new ApiError(503, 'mail_unavailable');
  }
}

/** Returns undefined instead of throwing, so that a failed attempt is still committed. */
async function exchangeCodeForToken(
  context: Context,
  verification: CodeVerification,
  language: Language,
): Promise<string | undefined> {
  return runInTransaction(context, async (context) => {
    const { email } = verification;
    const now = getCurrentInstant(context);
    const storedCode = await incrementAttemptCount(context.db, email);
    const isValid =
      storedCode &&
      storedCode.attemptCount <= MAX_ATTEMPTS_PER_CODE &&
      storedCode.expiresAt > now &&
      areSecretsEqual(storedCode.codeHash, hashCode(context, verification));
    if (!isValid) return undefined;

    await deleteSignInCode(context.db, email);
    const account = await upsertAccount(context.db, { email, language, createdAt: now });
    return createSession(context, account.id);
  });
}

export async function verifySignInCode(
  context: Context,
  verification: CodeVerification,
  language: Language,
): Promise<SignInResult> {
  await context.rateLimiter.consumeQuota(ATTEMPTS_PER_EMAIL, verification.email);
  const token = await exchangeCodeForToken(context, verification, language);
  if (!token) throw createFieldError('code', 'invalid_sign_in_code');

  await context.rateLimiter.resetQuota(ATTEMPTS_PER_EMAIL, verification.email);
  await context.rateLimiter.resetQuota(CODES_PER_EMAIL, verification.email);
  return { token, ...(await getProfile(context, getSessionId(token))) };
}

export async function deleteExpiredCredentials(context: Context): Promise<void> {
  const now = getCurrentInstant(context);
  await deleteExpiredSignInCodes(context.db, now);
  await deleteExpiredSessions(context.db, now);
}
