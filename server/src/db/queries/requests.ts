import { and, eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { requests, type NewRequestRow } from '../tables/requests';

/** Returns false, and inserts nothing, if `row.id` is taken. */
export async function insertRequest(db: Database, row: NewRequestRow): Promise<boolean> {
  const { rowCount } = await db.insert(requests).values(row).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateRequest(
  db: Database,
  requestId: string,
  changes: Partial<NewRequestRow>,
): Promise<void> {
  await db.update(requests).set(changes).where(eq(requests.id, requestId));
}

export async function hasPendingCorrection(
  db: Database,
  clock: { id: string; memberId: string },
): Promise<boolean> {
  const condition = and(
    eq(requests.memberId, clock.memberId),
    eq(requests.status, 'pending'),
    eq(requests.wrongClockId, clock.id),
  );
  return (await db.$count(requests, condition)) > 0;
}
