import type { DateRange, LocalDate } from '@shiftlark/domain/time/units';
import { and, between, eq, lte, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../connection';
import { createArrayPlaceholder, insertInBulk } from '../sql';
import { inconsistencies } from '../tables/inconsistencies';
import { judgingCursors, pendingWorkDays, rosterExemptDates } from '../tables/judging-progress';
import { members, type MemberRow } from '../tables/members';
import { IS_OPEN, type InconsistencyKeys } from './inconsistencies';

const judgedMemberColumns = {
  id: members.id,
  companyId: members.companyId,
  managerId: members.managerId,
  authUserId: members.authUserId,
  displayName: members.displayName,
  joinedAt: members.joinedAt,
  rejoinedAt: members.rejoinedAt,
  leftAt: members.leftAt,
};
export type JudgedMember = Pick<MemberRow, keyof typeof judgedMemberColumns>;

export interface MemberDay {
  member: JudgedMember;
  date: LocalDate;
}

export interface MemberRange {
  member: JudgedMember;
  range: DateRange;
}

/** Includes those who have left or not joined, since a day with a clock is always judged. */
export async function selectJudgedMembers(
  db: Database,
  companyId: string,
): Promise<JudgedMember[]> {
  return db
    .select(judgedMemberColumns)
    .from(members)
    .where(eq(members.companyId, companyId))
    .orderBy(members.id);
}

export async function findJudgingCursor(
  db: Database,
  companyId: string,
): Promise<LocalDate | undefined> {
  const [row] = await db
    .select()
    .from(judgingCursors)
    .where(eq(judgingCursors.companyId, companyId));
  return row?.date;
}

export async function upsertJudgingCursor(
  db: Database,
  companyId: string,
  date: LocalDate,
): Promise<void> {
  await db
    .insert(judgingCursors)
    .values({ companyId, date })
    .onConflictDoUpdate({ target: judgingCursors.companyId, set: { date } });
}

const prepareInvalidation = definePreparedQuery((db) => {
  const ranges = sql`
    unnest(
      ${createArrayPlaceholder('memberIds', 'uuid')},
      ${createArrayPlaceholder('fromDates', 'date')},
      ${createArrayPlaceholder('toDates', 'date')}
    ) as ranges (member_id, from_date, to_date)`;
  const insertion = db.$with('insertion').as(
    db
      .insert(pendingWorkDays)
      .select(
        sql`
          select member_id, from_date + generate_series(0, least(to_date, ${sql.placeholder('latestDate')}) - from_date)
          from ${ranges}`,
      )
      .onConflictDoNothing(),
  );
  const { id, memberId, date, kind } = inconsistencies;
  // `offset 0` keeps this one index lookup for each range, whatever the table's statistics are.
  const openItems = sql`
    ${ranges}, lateral (
      select * from ${inconsistencies}
      where ${IS_OPEN} and ${memberId} = ranges.member_id and ${date} between from_date and to_date
      offset 0
    ) as ${inconsistencies}`;
  return db
    .with(insertion)
    .selectDistinct({
      id: sql<string>`${id}`,
      memberId: sql<string>`ranges.member_id`,
      date: sql<LocalDate>`${date}`,
      kind: sql<InconsistencyKeys['kind']>`${kind}`,
    })
    .from(openItems)
    .prepare('invalidate_work_days');
});

/**
 * Makes the days of `ranges` up to `latestDate` pending, and returns the inconsistencies that are open
 * within `ranges`. It is one statement because every clock runs it.
 */
export async function invalidateWorkDays(
  db: Database,
  ranges: readonly MemberRange[],
  latestDate: LocalDate,
): Promise<InconsistencyKeys[]> {
  return prepareInvalidation(db).execute({
    memberIds: ranges.map(({ member }) => member.id),
    fromDates: ranges.map(({ range }) => range.from),
    toDates: ranges.map(({ range }) => range.to),
    latestDate,
  });
}

export async function insertPendingDays(db: Database, days: readonly MemberDay[]): Promise<void> {
  const rows = days.map(({ member, date }) => ({ memberId: member.id, date }));
  await insertInBulk(db, pendingWorkDays, rows, sql`on conflict do nothing`);
}

export async function selectPendingDays(
  db: Database,
  companyId: string,
  latestDate: LocalDate,
): Promise<MemberDay[]> {
  const rows = await db
    .select({
      member: judgedMemberColumns,
      dates: sql<LocalDate[]>`json_agg(${pendingWorkDays.date})`,
    })
    .from(pendingWorkDays)
    .innerJoin(members, eq(members.id, pendingWorkDays.memberId))
    .where(and(eq(members.companyId, companyId), lte(pendingWorkDays.date, latestDate)))
    .groupBy(members.id);
  return rows.flatMap(({ member, dates }) => dates.map((date) => ({ member, date })));
}

export async function deletePendingDays(db: Database, days: readonly MemberDay[]): Promise<void> {
  const memberIds = sql.param(days.map(({ member }) => member.id));
  const dates = sql.param(days.map(({ date }) => date));
  await db
    .delete(pendingWorkDays)
    .where(
      sql`(${pendingWorkDays.memberId}, ${pendingWorkDays.date}) in (select * from unnest(${memberIds}::uuid[], ${dates}::date[]))`,
    );
}

export async function insertRosterExemptDates(
  db: Database,
  companyId: string,
  dates: readonly LocalDate[],
): Promise<void> {
  const rows = dates.map((date) => ({ companyId, date }));
  await insertInBulk(db, rosterExemptDates, rows, sql`on conflict do nothing`);
}

export async function selectRosterExemptDates(
  db: Database,
  companyId: string,
  { from, to }: DateRange,
): Promise<Set<LocalDate>> {
  const rows = await db
    .select()
    .from(rosterExemptDates)
    .where(
      and(eq(rosterExemptDates.companyId, companyId), between(rosterExemptDates.date, from, to)),
    );
  return new Set(rows.map((row) => row.date));
}
