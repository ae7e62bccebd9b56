import type { Holiday } from '@shiftlark/domain/schemas/holidays';
import type { DateRange } from '@shiftlark/domain/time/units';
import { and, between, eq } from 'drizzle-orm';
import type { Database } from '../connection';
import { insertInBulk } from '../sql';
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

export async function findHoliday(
  db: Database,
  companyId: string,
  holidayId: string,
): Promise<Holiday | undefined> {
  const [holiday] = await db
    .select(HOLIDAY_COLUMNS)
    .from(holidays)
    .where(and(eq(holidays.companyId, companyId), eq(holidays.id, holidayId)));
  return holiday;
}

export async function insertHolidays(
  db: Database,
  companyId: string,
  newHolidays: readonly Holiday[],
): Promise<void> {
  const rows = newHolidays.map((holiday) => ({ ...holiday, companyId }));
  await insertInBulk(db, holidays, rows);
}

export async function updateHoliday(db: Database, { id, date, name }: Holiday): Promise<void> {
  await db.update(holidays).set({ date, name }).where(eq(holidays.id, id));
}

export async function deleteHoliday(db: Database, holidayId: string): Promise<void> {
  await db.delete(holidays).where(eq(holidays.id, holidayId));
}
