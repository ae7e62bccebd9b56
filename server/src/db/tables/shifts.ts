import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { localTime } from '../columns';
import { members } from './members';

export const shifts = pgTable(
  'shifts',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    date: date().notNull(),
    start: localTime('start_time').notNull(),
    end: localTime('end_time').notNull(),
    breakMinutes: integer().notNull(),
    /** The company's zone when the shift was made, so that a later change re-dates nothing. */
    timezone: text().notNull(),
  },
  (table) => [
    // It has every column, so that reading a roster visits none of the table's scattered pages.
    index('shifts_roster').on(
      table.memberId,
      table.date,
      table.start,
      table.end,
      table.id,
      table.breakMinutes,
      table.timezone,
    ),
  ],
);
export type ShiftRow = typeof shifts.$inferSelect;
