import { dateSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { RecordQuery } from '@shiftlark/domain/schemas/records';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { members, type MemberRow } from '../tables/members';
import { policies, type PolicyRow } from '../tables/records';
import { buildRecordListCondition } from './records';
import { buildScopeCondition } from './scope';

export type StoredPolicy = PolicyRow & { memberName: string };

async function selectPolicies(
  db: Database,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<StoredPolicy[]> {
  return db
    .select({ ...getTableColumns(policies), memberName: members.displayName })
    .from(policies)
    .innerJoin(members, eq(members.id, policies.memberId))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

export async function selectPolicyPage(
  db: Database,
  viewer: MemberRow,
  query: RecordQuery,
): Promise<Page<StoredPolicy>> {
  const condition = buildRecordListCondition(viewer, query, [
    policies.insurer,
    policies.policyNumber,
  ]);
  const loadPageByExpiry = definePagination<PolicyRow>({
    columns: [policies.expiresOn, policies.id],
    // A member needs their valid policies first, and the company those to renew.
    direction: query.memberId ? 'desc' : 'asc',
    sortValueSchema: dateSchema,
    getSortValue: (policy) => policy.expiresOn,
  });
  return loadPageByExpiry(query, ({ cursorCondition, orderBy, limit }) =>
    selectPolicies(db, and(condition, cursorCondition), orderBy, limit),
  );
}

export async function findPolicy(
  db: Database,
  viewer: MemberRow,
  id: string,
): Promise<StoredPolicy | undefined> {
  const condition = and(eq(policies.id, id), buildScopeCondition(viewer));
  const [policy] = await selectPolicies(db, condition, [], 1);
  return policy;
}

export async function insertPolicy(db: Database, row: PolicyRow): Promise<void> {
  await db.insert(policies).values(row);
}

export async function updatePolicy(db: Database, row: PolicyRow): Promise<void> {
  const { id, insurer, policyNumber, coverage, expiresOn } = row;
  await db
    .update(policies)
    .set({ insurer, policyNumber, coverage, expiresOn })
    .where(eq(policies.id, id));
}
