import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny, insertInBulk } from '../sql';
import { shifts } from '../tables/shifts';

function buildShiftCondition(memberIds: readonly string[], range: DateRange): SQL | undefined {
  return and(equalsAny(shifts.memberId, memberIds), between(shifts.date, range.from, range.to));
}

/** The shifts dated within `range`, in order of their start. */
export async function selectShifts(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<Shift[]> {
  // Bypasses the query builder, whose row mapping costs more than the query for a large roster.
  const { rows } = await db.execute<Shift>(sql`
    select id, member_id as "memberId", date, left(start_time::text, 5) as start,
      left(end_time::text, 5) as "end", break_minutes as "breakMinutes", timezone
    from ${shifts}
    where ${buildShiftCondition(memberIds, range)}
    order by date, start_time`);
  return rows;
}

/** The dates within `range` on which each member has a shift. A member with none has no row. */
export async function selectShiftDates(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<{ memberId: string; dates: LocalDate[] }[]> {
  return db
    .select({ memberId: shifts.memberId, dates: sql<LocalDate[]>`json_agg(${shifts.date})` })
    .from(shifts)
    .where(buildShiftCondition(memberIds, range))
    .groupBy(shifts.memberId);
}

export async function countShifts(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<number> {
  return db.$count(shifts, buildShiftCondition(memberIds, range));
}

export async function findShift(db: Database, shiftId: string): Promise<Shift | undefined> {
  const [shift] = await db.select().from(shifts).where(eq(shifts.id, shiftId));
  return shift;
}

/** Inserts `rows`. A row whose id exists replaces that shift's date, times and break. */
export async function upsertShifts(db: Database, rows: readonly Shift[]): Promise<void> {
  await insertInBulk(
    db,
    shifts,
    rows,
    sql`on conflict (id) do update set
      date = excluded.date,
      start_time = excluded.start_time,
      end_time = excluded.end_time,
      break_minutes = excluded.break_minutes`,
  );
}

export async function deleteShifts(db: Database, shiftIds: readonly string[]): Promise<void> {
  await db.delete(shifts).where(equalsAny(shifts.id, shiftIds));
}
