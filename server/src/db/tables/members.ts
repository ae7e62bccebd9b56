import { ROLES } from '@shiftlark/domain/enums';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { accounts } from './accounts';
import { companies } from './companies';

export const teams = pgTable(
  'teams',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    managerId: uuid().references((): AnyPgColumn => members.id),
  },
  (table) => [index().on(table.companyId)],
);
export type TeamRow = typeof teams.$inferSelect;

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    authUserId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    email: text().notNull(),
    displayName: text().notNull(),
    /** `normalizeSearchText(displayName)`: sorts and matches alike under any database locale. */
    searchName: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    teamId: uuid().references(() => teams.id),
    managerId: uuid().references((): AnyPgColumn => members.id),
    hasIndividualManager: boolean().notNull().default(false),
    employeeNumber: text(),
    /** Overrides the company's allowance. */
    vacationAllowanceDays: numeric({ precision: 4, scale: 1, mode: 'number' }),
    active: boolean().notNull().default(true),
    joinedAt: instant(),
    /** The latest reactivation, or acceptance of an invite after the first. */
    rejoinedAt: instant(),
    leftAt: instant(),
  },
  (table) => [
    uniqueIndex('members_one_active_membership')
      .on(table.authUserId)
      .where(sql`${table.active}`),
    uniqueIndex().on(table.email, table.companyId),
    index().on(table.companyId, table.searchName, table.id),
    index().on(table.companyId, table.role),
    index().on(table.employeeNumber),
    index().on(table.authUserId),
    index().on(table.managerId),
    index().on(table.teamId),
  ],
);
export type MemberRow = typeof members.$inferSelect;
export type NewMemberRow = Omit<typeof members.$inferInsert, 'searchName'>;
