import { INCONSISTENCY_KINDS, INCONSISTENCY_STATUSES } from '@shiftlark/domain/enums';
import { sql } from 'drizzle-orm';
import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

export const inconsistencies = pgTable(
  'inconsistencies',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    date: date().notNull(),
    kind: text({ enum: INCONSISTENCY_KINDS }).notNull(),
    status: text({ enum: INCONSISTENCY_STATUSES }).notNull().default('open'),
    archivedBy: uuid().references(() => members.id),
    archivedAt: instant(),
    archiveNote: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('inconsistencies_open')
      .on(table.memberId, table.date)
      .where(sql`${table.status} = 'open'`),
  ],
);
export type InconsistencyRow = typeof inconsistencies.$inferSelect;
