import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  VacationAdjustment,
  VacationBalanceQuery,
} from '@shiftlark/domain/schemas/vacation-balance';
import type { Instant } from '@shiftlark/domain/time/units';
import { and, eq, getTableColumns, gte, inArray, isNotNull, or } from 'drizzle-orm';
import type { Database } from '../connection';
import { equalsAny } from '../sql';
import { members, type MemberRow } from '../tables/members';
import { vacationAdjustments, type VacationAdjustmentRow } from '../tables/vacations';
import { selectFilteredMemberPage } from './roster';
import { buildScopeCondition } from './scope';

/** The active members, and those who had joined and left at or after `earliestLeftAt`. */
export async function selectBalanceMemberPage(
  db: Database,
  viewer: MemberRow,
  query: VacationBalanceQuery,
  earliestLeftAt: Instant,
): Promise<Page<MemberRow>> {
  const condition = or(
    members.active,
    and(isNotNull(members.joinedAt), gte(members.leftAt, earliestLeftAt)),
  );
  return selectFilteredMemberPage(db, viewer, query, condition);
}

export async function updateVacationAllowance(
  db: Database,
  memberId: string,
  vacationAllowanceDays: number | null,
): Promise<void> {
  await db.update(members).set({ vacationAllowanceDays }).where(eq(members.id, memberId));
}

export async function selectVacationAdjustments(
  db: Database,
  memberIds: readonly string[],
  year: number,
): Promise<VacationAdjustment[]> {
  return db
    .select({ ...getTableColumns(vacationAdjustments), createdByName: members.displayName })
    .from(vacationAdjustments)
    .innerJoin(members, eq(members.id, vacationAdjustments.createdBy))
    .where(
      and(equalsAny(vacationAdjustments.memberId, memberIds), eq(vacationAdjustments.year, year)),
    )
    .orderBy(vacationAdjustments.createdAt, vacationAdjustments.id);
}

/** Returns undefined if `row.id` is taken. */
export async function insertVacationAdjustment(
  db: Database,
  row: typeof vacationAdjustments.$inferInsert,
): Promise<VacationAdjustmentRow | undefined> {
  const [insertedRow] = await db
    .insert(vacationAdjustments)
    .values(row)
    .onConflictDoNothing()
    .returning();
  return insertedRow;
}

/** Deletes the adjustment if it is in the viewer's scope, and returns it. */
export async function deleteVacationAdjustment(
  db: Database,
  viewer: MemberRow,
  adjustmentId: string,
): Promise<VacationAdjustmentRow | undefined> {
  const scopedIds = db.select({ id: members.id }).from(members).where(buildScopeCondition(viewer));
  const [row] = await db
    .delete(vacationAdjustments)
    .where(
      and(
        eq(vacationAdjustments.id, adjustmentId),
        inArray(vacationAdjustments.memberId, scopedIds),
      ),
    )
    .returning();
  return row;
}
