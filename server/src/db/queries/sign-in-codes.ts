import type { Instant } from '@shiftlark/domain/time/units';
import { eq, lte, sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { signInCodes, type SignInCodeRow } from '../tables/accounts';

export async function upsertSignInCode(db: Database, row: SignInCodeRow): Promise<void> {
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Also locks the row, so that concurrent attempts are counted and judged one at a time. */
export async function incrementAttemptCount(
  db: Database,
  email: string,
): Promise<SignInCodeRow | undefined> {
  const [row] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(eq(signInCodes.email, email))
    .returning();
  return row;
}

export async function deleteSignInCode(db: Database, email: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpiredSignInCodes(db: Database, now: Instant): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
