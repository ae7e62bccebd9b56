import { CLOCK_TYPES, REQUEST_STATUSES, REQUEST_TYPES } from '@shiftlark/domain/enums';
import { sql } from 'drizzle-orm';
import { date, index, numeric, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { clockEvents } from './clock-events';
import { members } from './members';

export const requests = pgTable(
  'requests',
  {
    id: uuid().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    type: text({ enum: REQUEST_TYPES }).notNull(),
    /** A justification or cancellation has its leave's dates, and a correction its clocks'. */
    startDate: date(),
    endDate: date(),
    amount: numeric({ precision: 10, scale: 2 }),
    currency: text(),
    reason: text().notNull(),
    linkedRequestId: uuid().references((): AnyPgColumn => requests.id),
    /** With `clockAt`, the clock that a correction adds. */
    clockType: text({ enum: CLOCK_TYPES }),
    clockAt: instant(),
    /** The clock that a correction voids. */
    wrongClockId: uuid().references(() => clockEvents.id),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('pending'),
    decidedBy: uuid().references(() => members.id),
    decidedAt: instant(),
    rejectReason: text(),
    withdrawnAt: instant(),
    /** Set on approved leave when a cancellation that links to it is approved. */
    cancelledAt: instant(),
    createdAt: instant().notNull(),
    /** The sort key of lists. */
    statusChangedAt: instant()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(decided_at, withdrawn_at, created_at)`),
  },
  (table) => [
    index().on(table.memberId, table.status, table.endDate),
    index().on(table.endDate),
    index().on(table.statusChangedAt, table.id),
    index('requests_pending')
      .on(table.statusChangedAt, table.id)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.linkedRequestId),
  ],
);
export type RequestRow = typeof requests.$inferSelect;
export type NewRequestRow = typeof requests.$inferInsert;
