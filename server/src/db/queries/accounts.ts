import type { Language } from '@shiftlark/domain/enums';
import { eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { getOnlyRow } from '../sql';
import { accounts, type AccountRow } from '../tables/accounts';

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
