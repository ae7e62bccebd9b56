import { INCONSISTENCY_KINDS, INCONSISTENCY_STATUSES } from '@shiftlark/domain/enums';
import { ARCHIVE_CAUSES } from '@shiftlark/domain/schemas/inconsistencies';
import { isNull, sql } from 'drizzle-orm';
import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** Set when a late fact, not a person, archived it. */
    archiveCause: text({ enum: ARCHIVE_CAUSES }),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('inconsistencies_open')
      .on(table.memberId, table.date)
      .where(sql`${table.status} = 'open'`),
    // What a person archived blocks a new row; what a late fact archived does not.
    uniqueIndex('inconsistencies_one_per_day_and_kind')
      .on(table.memberId, table.date, table.kind)
      .where(isNull(table.archiveCause)),
    index().on(table.memberId, table.date),
    index().on(table.status, table.date, table.id),
  ],
);
export type InconsistencyRow = typeof inconsistencies.$inferSelect;
