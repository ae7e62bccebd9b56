import { NOTIFICATION_CHANNELS } from '@shiftlark/domain/alerts/preferences';
import { ALERT_KINDS } from '@shiftlark/domain/enums';
import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { members } from './members';

/** Has a row only for a value that the member has set. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    channel: text({ enum: NOTIFICATION_CHANNELS }).notNull(),
    enabled: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.kind, table.channel] })],
);
export type PreferenceRow = typeof notificationPreferences.$inferSelect;
