import { COMMENT_TARGET_TYPES } from '@shiftlark/domain/enums';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    targetType: text({ enum: COMMENT_TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => members.id),
    body: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.targetId, table.at, table.id)],
);
export type CommentRow = typeof comments.$inferSelect;
