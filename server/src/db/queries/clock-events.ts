import { DUPLICATE_WINDOW_MS, type ComparedClock } from '@shiftlark/domain/attendance/duplicates';
import { instantInputSchema, type Page, type PageQuery } from '@shiftlark/domain/schemas/common';
import { toInstant, type DateRange } from '@shiftlark/domain/time/units';
import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../connection';
import { definePagination } from '../pagination';
import { buildLocalDateCondition } from '../sql';
import { clockEvents, type ClockEventRow } from '../tables/clock-events';

export type ClockReview = Pick<
  ClockEventRow,
  'voidedBy' | 'voidedAt' | 'voidReason' | 'confirmedBy' | 'confirmedAt'
>;
export type ClockReference = Pick<ClockEventRow, 'id' | 'at' | 'timezone'>;

interface ClockFilter extends Partial<DateRange> {
  memberId: string;
  timezone: string;
}

const prepareClockInsert = definePreparedQuery((db) =>
  db
    .insert(clockEvents)
    .values({
      id: sql.placeholder('id'),
      memberId: sql.placeholder('memberId'),
      type: sql.placeholder('type'),
      at: sql.placeholder('at'),
      timezone: sql.placeholder('timezone'),
      source: sql.placeholder('source'),
      lat: sql.placeholder('lat'),
      lng: sql.placeholder('lng'),
      accuracyM: sql.placeholder('accuracyM'),
      isLocationMissing: sql.placeholder('isLocationMissing'),
      photoPath: sql.placeholder('photoPath'),
      reason: sql.placeholder('reason'),
      sentAt: sql.placeholder('sentAt'),
      createdBy: sql.placeholder('createdBy'),
      createdAt: sql.placeholder('createdAt'),
    })
    .onConflictDoNothing()
    .returning({
      // A subquery reads the table as it was before the statement, so it excludes the new row.
      neighbors: sql<ComparedClock[]>`array(
        select json_build_object('type', type, 'at', at, 'source', source, 'voidedAt', voided_at)
        from ${clockEvents} as neighbors
        where member_id = ${sql.placeholder('memberId')}
          and at between ${sql.placeholder('windowStart')} and ${sql.placeholder('windowEnd')})`,
    })
    .prepare('insert_clock'),
);

/**
 * Returns the member's other clocks within the duplicate window, which saves the busiest route a
 * round trip. Returns undefined, and inserts nothing, if `row.id` is already stored.
 */
export async function insertClock(
  db: Database,
  row: Omit<ClockEventRow, keyof ClockReview>,
): Promise<{ neighbors: ComparedClock[] } | undefined> {
  const time = Date.parse(row.at);
  const [result] = await prepareClockInsert(db).execute({
    ...row,
    windowStart: toInstant(time - DUPLICATE_WINDOW_MS),
    windowEnd: toInstant(time + DUPLICATE_WINDOW_MS),
  });
  return result;
}

export async function findClock(db: Database, id: string): Promise<ClockEventRow | undefined> {
  const [row] = await db.select().from(clockEvents).where(eq(clockEvents.id, id));
  return row;
}

export async function updateClockReview(
  db: Database,
  id: string,
  values: Partial<ClockReview>,
): Promise<void> {
  await db.update(clockEvents).set(values).where(eq(clockEvents.id, id));
}

const loadPageByTime = definePagination<ClockReference>({
  columns: [clockEvents.at, clockEvents.id],
  direction: 'desc',
  sortValueSchema: instantInputSchema,
  getSortValue: (row) => row.at,
});

export async function selectClockPage(
  db: Database,
  { memberId, timezone, ...range }: ClockFilter,
  query: PageQuery,
): Promise<Page<ClockReference>> {
  const condition = and(
    eq(clockEvents.memberId, memberId),
    buildLocalDateCondition(clockEvents.at, range, timezone),
  );
  return loadPageByTime(query, ({ cursorCondition, orderBy, limit }) =>
    db
      .select({ id: clockEvents.id, at: clockEvents.at, timezone: clockEvents.timezone })
      .from(clockEvents)
      .where(and(condition, cursorCondition))
      .orderBy(...orderBy)
      .limit(limit),
  );
}
