import { and, eq, not } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { alerts } from '../tables/alerts';

export async function markNewRequestAlertsRead(
  db: Database,
  requestId: string,
  recipientIds: readonly string[],
): Promise<void> {
  await db
    .update(alerts)
    .set({ read: true })
    .where(
      and(
        equalsAny(alerts.memberId, recipientIds),
        not(alerts.read),
        eq(alerts.kind, 'request_new'),
        eq(alerts.targetId, requestId),
      ),
    );
}
