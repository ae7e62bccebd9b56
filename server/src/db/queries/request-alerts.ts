import { and, eq, not } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { alerts } from '../tables/alerts';

/** Returns those of `recipientIds` who had an unread one. */
export async function markNewRequestAlertsRead(
  db: Database,
  requestId: string,
  recipientIds: readonly string[],
): Promise<string[]> {
  const rows = await db
    .update(alerts)
    .set({ read: true })
    .where(
      and(
        equalsAny(alerts.memberId, recipientIds),
        not(alerts.read),
        eq(alerts.kind, 'request_new'),
        eq(alerts.targetId, requestId),
      ),
    )
    .returning({ memberId: alerts.memberId });
  return rows.map((row) => row.memberId);
}
