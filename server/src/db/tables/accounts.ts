import { LANGUAGES } from '@shiftlark/domain/enums';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  /** The language of e-mails to this account. */
  language: text({ enum: LANGUAGES }).notNull(),
  createdAt: instant().notNull(),
});
export type AccountRow = typeof accounts.$inferSelect;

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});
export type SignInCodeRow = typeof signInCodes.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    /** The hash of the bearer token. */
    id: text().primaryKey(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Stored on the session so that every way of ending one also stops its notifications. */
    pushToken: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.pushToken)],
);
