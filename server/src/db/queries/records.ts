import type { RecordQuery } from '@shiftlark/domain/schemas/records';
import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { members, type MemberRow } from '../tables/members';
import { allocations, documents, policies } from '../tables/records';
import { buildMemberSearchCondition } from './members';
import { buildScopeCondition } from './scope';

const TABLE_BY_RECORD_TYPE = { document: documents, policy: policies, allocation: allocations };
export type RecordType = keyof typeof TABLE_BY_RECORD_TYPE;

function buildSearchCondition(search: string, columns: Column[]): SQL | undefined {
  return or(
    buildMemberSearchCondition(search),
    ...columns.map((column) => sql`strpos(lower(${column}), lower(${search})) > 0`),
  );
}

/** Needs a join with `members`. The records of an inactive member are listed only by `memberId`. */
export function buildRecordListCondition(
  viewer: MemberRow,
  query: RecordQuery,
  searchColumns: Column[],
): SQL | undefined {
  return and(
    buildScopeCondition(viewer),
    query.search ? buildSearchCondition(query.search, searchColumns) : undefined,
    query.memberId ? eq(members.id, query.memberId) : members.active,
  );
}

/** Serializes writes to one record until the transaction ends. Call it before reading the record. */
export async function lockRecord(db: Database, type: RecordType, id: string): Promise<void> {
  const table = TABLE_BY_RECORD_TYPE[type];
  await db.select({ id: table.id }).from(table).where(eq(table.id, id)).for('update');
}

/** Ignores scope: the row is only for comparison with a retried creation. */
export async function findRecordRow(
  db: Database,
  type: RecordType,
  id: string,
): Promise<object | undefined> {
  const table = TABLE_BY_RECORD_TYPE[type];
  const [row] = await db.select().from(table).where(eq(table.id, id));
  return row;
}

export async function deleteRecordRow(db: Database, type: RecordType, id: string): Promise<void> {
  const table = TABLE_BY_RECORD_TYPE[type];
  await db.delete(table).where(eq(table.id, id));
}
