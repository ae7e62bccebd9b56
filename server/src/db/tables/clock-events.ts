import { CLOCK_SOURCES, CLOCK_TYPES } from '@shiftlark/domain/enums';
import { boolean, doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

export const clockEvents = pgTable(
  'clock_events',
  {
    id: uuid().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    type: text({ enum: CLOCK_TYPES }).notNull(),
    at: instant().notNull(),
    /** The company's zone when the clock was made, so that a later change re-dates nothing. */
    timezone: text().notNull(),
    source: text({ enum: CLOCK_SOURCES }).notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    /** Set on receipt, so that a position which retention erases does not count as missing. */
    isLocationMissing: boolean().notNull().default(false),
    photoPath: text(),
    reason: text(),
    /** The phone's time when it posted the clock. */
    sentAt: instant(),
    createdBy: uuid().notNull(),
    createdAt: instant().notNull(),
    voidedBy: uuid(),
    voidedAt: instant(),
    voidReason: text(),
    confirmedBy: uuid(),
    confirmedAt: instant(),
  },
  (table) => [
    // Each of a member's clocks is on another page of the table, so the index also holds the
    // columns that dashboards, timesheets and the nightly job read in bulk.
    index('clock_events_timeline').on(
      table.memberId,
      table.at.desc().nullsFirst(),
      table.type,
      table.id,
      table.timezone,
      table.source,
      table.isLocationMissing,
      table.sentAt,
      table.createdAt,
      table.voidedAt,
      table.confirmedAt,
    ),
  ],
);
export type ClockEventRow = typeof clockEvents.$inferSelect;
