import { REQUEST_STATUSES, REQUEST_TYPES } from '@shiftlark/domain/enums';
import { date, index, numeric, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { members } from './members';

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    startDate: date(),
    endDate: date(),
    amount: numeric({ precision: 10, scale: 2 }),
    currency: text(),
    reason: text().notNull(),
    linkedRequestId: uuid().references((): AnyPgColumn => requests.id),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('pending'),
    decidedBy: uuid().references(() => members.id),
    decidedAt: instant(),
    rejectReason: text(),
    /** Set on approved leave when a cancellation that links to it is approved. */
    cancelledAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.memberId, table.status, table.endDate),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.linkedRequestId),
  ],
);
export type RequestRow = typeof requests.$inferSelect;
