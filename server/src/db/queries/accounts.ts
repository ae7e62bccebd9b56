import type { Language } from '@shiftlark/domain/enums';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { getOnlyRow } from '../sql';
import { accounts, type AccountRow } from '../tables/accounts';
import { members } from '../tables/members';

export async function upsertAccount(
  db: Database,
  account: Omit<AccountRow, 'id'>,
): Promise<AccountRow> {
  const rows = await db
    .insert(accounts)
    .values(account)
    .onConflictDoUpdate({ target: accounts.email, set: { language: account.language } })
    .returning();
  return getOnlyRow(rows);
}

export async function updateAccountLanguage(
  db: Database,
  accountId: string,
  language: Language,
): Promise<void> {
  await db.update(accounts).set({ language }).where(eq(accounts.id, accountId));
}

/** Serializes changes to the account's memberships. Take it after the company's lock. */
export async function lockAccount(db: Database, accountId: string): Promise<void> {
  await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
}

export async function findActiveMemberId(
  db: Database,
  accountId: string,
): Promise<string | undefined> {
  const [member] = await db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.authUserId, accountId), members.active));
  return member?.id;
}

export async function deleteAccountRow(db: Database, accountId: string): Promise<void> {
  await db.delete(accounts).where(eq(accounts.id, accountId));
}
