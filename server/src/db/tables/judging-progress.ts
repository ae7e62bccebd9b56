import { date, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies';
import { members } from './members';

/** Every member's work days up to `date` are judged, except those in `pendingWorkDays`. */
export const judgingCursors = pgTable('judging_cursors', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  date: date().notNull(),
});

/** Work days to judge once they are due: those still running, and those that a late fact changed. */
export const pendingWorkDays = pgTable(
  'pending_work_days',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    date: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.date] })],
);

/** Dates on which the clock or schedule module was off, so that nobody could follow the roster. */
export const rosterExemptDates = pgTable(
  'roster_exempt_dates',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    date: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.date] })],
);
