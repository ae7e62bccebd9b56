import type { Language } from '@shiftlark/domain/enums';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny, getOnlyRow } from '../sql';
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

/** Serializes changes to the memberships of `accountIds`. Take it after the company's lock. */
export async function lockAccounts(db: Database, accountIds: readonly string[]): Promise<void> {
  await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(equalsAny(accounts.id, accountIds))
    .orderBy(accounts.id)
    .for('no key update');
}

/** Those of `accountIds` that have an active membership. */
export async function selectAccountIdsWithMembership(
  db: Database,
  accountIds: readonly string[],
): Promise<Set<string>> {
  const rows = await db
    .select({ accountId: members.authUserId })
    .from(members)
    .where(and(equalsAny(members.authUserId, accountIds), members.active));
  return new Set(rows.flatMap((row) => row.accountId ?? []));
}
