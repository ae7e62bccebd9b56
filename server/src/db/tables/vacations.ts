import { date, index, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';
import { requests } from './requests';

/** Stored at approval, so that later changes to shifts or holidays do not change the cost. */
export const vacationCosts = pgTable('vacation_costs', {
  requestId: uuid()
    .primaryKey()
    .references(() => requests.id),
  dates: date().array().notNull(),
});

export const vacationAdjustments = pgTable(
  'vacation_adjustments',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    year: integer().notNull(),
    days: numeric({ precision: 4, scale: 1, mode: 'number' }).notNull(),
    reason: text().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => members.id),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.memberId, table.year)],
);
export type VacationAdjustmentRow = typeof vacationAdjustments.$inferSelect;
