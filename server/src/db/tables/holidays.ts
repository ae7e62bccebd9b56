import { date, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { companies } from './companies';

export const holidays = pgTable(
  'holidays',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    date: date().notNull(),
    name: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.companyId, table.date)],
);
