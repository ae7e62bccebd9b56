import { AUDIT_ACTIONS, AUDIT_ENTITY_TYPES, type AuditChange } from '@shiftlark/domain/audit';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { companies } from './companies';
import { members } from './members';

/** Append-only: a trigger refuses updates and deletes. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    actorId: uuid()
      .notNull()
      .references(() => members.id),
    /** The member whose record changed, if the record has one. */
    memberId: uuid().references(() => members.id),
    entityType: text({ enum: AUDIT_ENTITY_TYPES }).notNull(),
    entityId: uuid().notNull(),
    /** What people call the record, such as a document's title or a shift's date. */
    entityLabel: text(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    changes: jsonb().$type<AuditChange[]>().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.companyId, table.at, table.id),
    index().on(table.companyId, table.entityType, table.at),
    index().on(table.actorId, table.at, table.id),
    index().on(table.memberId, table.at, table.id),
  ],
);
export type NewAuditEntryRow = typeof auditEntries.$inferInsert;
