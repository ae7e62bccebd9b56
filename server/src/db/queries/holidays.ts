import type { Holiday } from '@shiftlark/domain/schemas/holidays';
import type { DateRange } from '@shiftlark/domain/time/units';
import { and, between, eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { holidays } from '../tables/holidays';

const HOLIDAY_COLUMNS = { id: holidays.id, date: holidays.date, name: holidays.name };

export async function selectHolidays(
  db: Database,
  companyId: string,
  range: DateRange,
): Promise<Holiday[]> {
  return db
    .select(HOLIDAY_COLUMNS)
    .from(holidays)
    .where(and(eq(holidays.companyId, companyId), between(holidays.date, range.from, range.to)))
    .orderBy(holidays.date);
}
