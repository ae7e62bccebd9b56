import { dateSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { RecordQuery } from '@shiftlark/domain/schemas/records';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { equalsAny } from '../sql';
import { members, type MemberRow } from '../tables/members';
import { allocations, OPEN_END_DATE, type AllocationRow } from '../tables/records';
import { buildRecordListCondition } from './records';
import { buildScopeCondition } from './scope';

export type StoredAllocation = AllocationRow & { memberName: string };

const loadPageByEnd = definePagination<AllocationRow>({
  columns: [sql`coalesce(${allocations.to}, ${OPEN_END_DATE})`, allocations.id],
  direction: 'desc',
  sortValueSchema: dateSchema,
  getSortValue: (allocation) => allocation.to ?? OPEN_END_DATE,
});

async function selectAllocations(
  db: Database,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<StoredAllocation[]> {
  return db
    .select({ ...getTableColumns(allocations), memberName: members.displayName })
    .from(allocations)
    .innerJoin(members, eq(members.id, allocations.memberId))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function selectAllocationPage(
  db: Database,
  viewer: MemberRow,
  query: RecordQuery,
): Promise<Page<StoredAllocation>> {
  const condition = buildRecordListCondition(viewer, query, [allocations.projectName]);
  return loadPageByEnd(query, ({ cursorCondition, orderBy, limit }) =>
    selectAllocations(db, and(condition, cursorCondition), orderBy, limit),
  );
}

export async function findAllocation(
  db: Database,
  viewer: MemberRow,
  id: string,
): Promise<StoredAllocation | undefined> {
  const condition = and(eq(allocations.id, id), buildScopeCondition(viewer));
  const [allocation] = await selectAllocations(db, condition, [], 1);
  return allocation;
}

export async function selectMemberAllocations(
  db: Database,
  memberIds: readonly string[],
): Promise<AllocationRow[]> {
  return db.select().from(allocations).where(equalsAny(allocations.memberId, memberIds));
}

export async function insertAllocation(db: Database, row: AllocationRow): Promise<void> {
  await db.insert(allocations).values(row);
}

export async function updateAllocation(db: Database, row: AllocationRow): Promise<void> {
  const { id, projectName, percent, from, to } = row;
  await db
    .update(allocations)
    .set({ projectName, percent, from, to })
    .where(eq(allocations.id, id));
}
