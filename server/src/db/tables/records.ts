import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { files } from './files';
import { members } from './members';

const identityColumns = {
  id: uuid().primaryKey().defaultRandom(),
  memberId: uuid()
    .notNull()
    .references(() => members.id),
};

/** The uploader and the upload time are the file's. */
export const documents = pgTable(
  'documents',
  {
    ...identityColumns,
    title: text().notNull(),
    category: text().notNull(),
    expiresOn: date(),
    path: text()
      .notNull()
      .unique()
      .references(() => files.path),
  },
  (table) => [index().on(table.memberId, table.expiresOn), index().on(table.expiresOn, table.id)],
);
export type DocumentRow = typeof documents.$inferSelect;

export const policies = pgTable(
  'policies',
  {
    ...identityColumns,
    insurer: text().notNull(),
    policyNumber: text().notNull(),
    coverage: text().notNull(),
    expiresOn: date().notNull(),
  },
  (table) => [index().on(table.memberId, table.expiresOn), index().on(table.expiresOn, table.id)],
);
export type PolicyRow = typeof policies.$inferSelect;

/** The last date that `dateSchema` accepts. An allocation without an end sorts as ending then. */
export const OPEN_END_DATE = '2199-12-31';

export const allocations = pgTable(
  'allocations',
  {
    ...identityColumns,
    projectName: text().notNull(),
    percent: integer().notNull(),
    from: date().notNull(),
    to: date(),
  },
  (table) => [
    index().on(table.memberId, table.from),
    index('allocations_by_end').on(
      sql`coalesce(${table.to}, '${sql.raw(OPEN_END_DATE)}')`,
      table.id,
    ),
  ],
);
export type AllocationRow = typeof allocations.$inferSelect;
