import type { PartialPreferences } from '@shiftlark/domain/alerts/preferences';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../connection';
import { notificationPreferences, type PreferenceRow } from '../tables/notification-preferences';

export async function selectPreferences(
  db: Database,
  memberId: string,
): Promise<PartialPreferences> {
  const rows = await db
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.memberId, memberId));

  const preferences: PartialPreferences = {};
  for (const { channel, enabled, kind } of rows) {
    preferences[kind] = { ...preferences[kind], [channel]: enabled };
  }
  return preferences;
}

export async function upsertPreferences(db: Database, rows: PreferenceRow[]): Promise<void> {
  if (rows.length === 0) return;
  const { channel, kind, memberId } = notificationPreferences;
  await db
    .insert(notificationPreferences)
    .values(rows)
    .onConflictDoUpdate({
      target: [memberId, kind, channel],
      set: { enabled: sql`excluded.enabled` },
    });
}
