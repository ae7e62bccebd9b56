import { FILE_MIME_TYPES } from '@shiftlark/domain/enums';
import { isNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

export const files = pgTable(
  'files',
  {
    path: text().primaryKey(),
    name: text().notNull(),
    mime: text({ enum: FILE_MIME_TYPES }).notNull(),
    sizeBytes: integer().notNull(),
    uploadedBy: uuid()
      .notNull()
      .references(() => members.id),
    uploadedAt: instant().notNull(),
    // The next three are null until the file is attached to a record.
    ownerType: text({ enum: ['clock', 'request', 'document'] }),
    ownerId: uuid(),
    /** The member of the owning record, whose scope the file inherits. */
    memberId: uuid().references(() => members.id),
  },
  (table) => [index().on(table.ownerId), index().on(table.uploadedAt).where(isNull(table.ownerId))],
);
export type FileRow = typeof files.$inferSelect;
export type FileOwnerType = NonNullable<FileRow['ownerType']>;
