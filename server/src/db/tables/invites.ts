import { LANGUAGES } from '@shiftlark/domain/enums';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

/** The open invites. Accepting or revoking one deletes its row. */
export const invites = pgTable('invites', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id),
  /** The code is a keyed hash of this value, so the database alone does not reveal it. */
  nonce: uuid().notNull().defaultRandom(),
  invitedBy: uuid()
    .notNull()
    .references(() => members.id),
  language: text({ enum: LANGUAGES }).notNull(),
  sentAt: instant().notNull(),
  expiresAt: instant().notNull(),
});
export type InviteRow = typeof invites.$inferSelect;
