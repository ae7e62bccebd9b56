import { ALERT_KINDS, ALERT_TARGET_TYPES } from '@shiftlark/domain/enums';
import type { AlertContent } from '@shiftlark/domain/schemas/alerts';
import { not } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    subjectMemberId: uuid()
      .notNull()
      .references(() => members.id),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    params: jsonb().$type<AlertContent['params']>().notNull(),
    targetType: text({ enum: ALERT_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    groupKey: text(),
    idempotencyKey: text(),
    read: boolean().notNull().default(false),
    at: instant().notNull(),
    /** When the alert was assigned to a mail job. Set once, so that it is mailed at most once. */
    mailQueuedAt: instant(),
  },
  (table) => [
    index().on(table.memberId, table.at, table.id),
    index('alerts_unread').on(table.memberId).where(not(table.read)),
    index('alerts_unread_mail').on(table.mailQueuedAt).where(not(table.read)),
    uniqueIndex().on(table.memberId, table.idempotencyKey),
  ],
);
export type NewAlertRow = typeof alerts.$inferInsert;
