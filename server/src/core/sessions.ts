import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, toInstant } from '@shiftlark/domain/time/units';
import {
  deleteAccountSessions,
  deleteSession,
  findSession,
  insertSession,
  updateSessionExpiry,
  type Session,
} from '../db/queries/sessions';
import type { Actor, Context } from './context';
import { ApiError } from './errors';
import { refreshSubscriptions } from './events';

export type { Session };

const SESSION_LIFETIME_MS = 30 * DAY_MS;
/** The expiry slides at most this often, so that most requests write nothing. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export function getSessionId(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the bearer token, which is not stored. */
export async function createSession(context: Context, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = toInstant(context.clock.getTime() + SESSION_LIFETIME_MS);
  await insertSession(context.db, { id: getSessionId(token), accountId, expiresAt });
  return token;
}

export async function findValidSession(
  context: Context,
  sessionId: string,
): Promise<Session | undefined> {
  const session = await findSession(context.db, sessionId);
  if (!session) return undefined;
  const now = context.clock.getTime();
  const remainingMs = Date.parse(session.expiresAt) - now;
  if (remainingMs <= 0) return undefined;
  if (SESSION_LIFETIME_MS - remainingMs > RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(context.db, sessionId, toInstant(now + SESSION_LIFETIME_MS));
  }
  return session;
}

export async function getValidSession(context: Context, sessionId: string): Promise<Session> {
  const session = await findValidSession(context, sessionId);
  if (!session) throw new ApiError(401, 'unauthenticated');
  return session;
}

export function getActor({ member, company }: Session): Actor {
  if (!member || !company) throw new ApiError(403, 'membership_required');
  return { member, company };
}

export async function endSession(context: Context, session: Session): Promise<void> {
  await deleteSession(context.db, session.id);
  refreshSubscriptions(context, session.account.id);
}

export async function endAllSessions(context: Context, accountId: string): Promise<void> {
  await deleteAccountSessions(context.db, accountId);
  refreshSubscriptions(context, accountId);
}
