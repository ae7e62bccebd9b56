import type { Company } from '@shiftlark/domain/schemas/company';
import type { Instant } from '@shiftlark/domain/time/units';
import { and, eq, lte, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../connection';
import { accounts, sessions, type AccountRow } from '../tables/accounts';
import { companies } from '../tables/companies';
import { members, type MemberRow } from '../tables/members';

/** `member` and `company` are null while the account has no active membership. */
export interface Session {
  id: string;
  expiresAt: Instant;
  account: Pick<AccountRow, 'id' | 'email' | 'language'>;
  member: MemberRow | null;
  company: Company | null;
}

const prepareSessionLookup = definePreparedQuery((db) =>
  db
    .select({
      id: sessions.id,
      expiresAt: sessions.expiresAt,
      account: { id: accounts.id, email: accounts.email, language: accounts.language },
      member: members,
      company: companies,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(members, and(eq(members.authUserId, accounts.id), members.active))
    .leftJoin(companies, eq(companies.id, members.companyId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session'),
);

export async function findSession(db: Database, sessionId: string): Promise<Session | undefined> {
  const [session] = await prepareSessionLookup(db).execute({ sessionId });
  return session;
}

export async function insertSession(
  db: Database,
  row: typeof sessions.$inferInsert,
): Promise<void> {
  await db.insert(sessions).values(row);
}

export async function updateSessionExpiry(
  db: Database,
  sessionId: string,
  expiresAt: Instant,
): Promise<void> {
  await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, sessionId));
}

/** A token identifies a phone, so it is removed from any earlier session on that phone. */
export async function assignPushToken(
  db: Database,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  await db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken));
  await db.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
}

export async function selectPushTokens(db: Database, accountId: string): Promise<string[]> {
  const rows = await db
    .select({ pushToken: sessions.pushToken })
    .from(sessions)
    .where(eq(sessions.accountId, accountId));
  return rows.flatMap((row) => row.pushToken ?? []);
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteAccountSessions(db: Database, accountId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.accountId, accountId));
}

export async function deleteExpiredSessions(db: Database, now: Instant): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
