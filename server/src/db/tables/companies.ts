import { MODULES } from '@shiftlark/domain/enums';
import { boolean, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  timezone: text().notNull(),
  currency: text().notNull(),
  modules: text({ enum: MODULES })
    .array()
    .notNull()
    .default([...MODULES]),
  photoRequired: boolean().notNull().default(false),
  locationRequired: boolean().notNull().default(false),
  alertLeadDays: integer().notNull().default(30),
  retentionDays: integer(),
  vacationAllowanceDays: numeric({ precision: 4, scale: 1, mode: 'number' }),
  workingWeekdays: integer().array().notNull().default([1, 2, 3, 4, 5]),
  createdAt: instant().notNull(),
});
export type NewCompanyRow = typeof companies.$inferInsert;
