import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { DateRange } from '@shiftlark/domain/time/units';
import { and, between } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { shifts } from '../tables/shifts';

/** The shifts dated within `range`, in order of their start. */
export async function selectShifts(
  db: Database,
  memberIds: readonly string[],
  range: DateRange,
): Promise<Shift[]> {
  return db
    .select()
    .from(shifts)
    .where(and(equalsAny(shifts.memberId, memberIds), between(shifts.date, range.from, range.to)))
    .orderBy(shifts.date, shifts.start);
}
