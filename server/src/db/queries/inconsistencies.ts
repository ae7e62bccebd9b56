import { dateSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { Inconsistency, InconsistencyQuery } from '@shiftlark/domain/schemas/inconsistencies';
import type { DateRange, Instant } from '@shiftlark/domain/time/units';
import { and, between, eq, getTableColumns, gte, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { equalsAny } from '../sql';
import { inconsistencies, type InconsistencyRow } from '../tables/inconsistencies';
import { members, type MemberRow } from '../tables/members';
import { buildScopeCondition, buildSupervisedCondition } from './scope';

export type NamedInconsistency = Omit<Inconsistency, 'canArchive'>;
export type InconsistencyKeys = Pick<InconsistencyRow, 'id' | 'memberId' | 'date' | 'kind'>;
type Archival = Pick<
  InconsistencyRow,
  'archivedBy' | 'archivedAt' | 'archiveNote' | 'archiveCause'
>;

const archivers = alias(members, 'archivers');

/** A literal, so that a prepared statement can use the partial index. */
export const IS_OPEN = sql`${inconsistencies.status} = 'open'`;

/** Skips a row that is already open, or that a person archived. Returns the ids of the rest. */
export async function insertInconsistencies(
  db: Database,
  rows: readonly InconsistencyKeys[],
  createdAt: Instant,
): Promise<Set<string>> {
  const result = await db.execute<{ id: string }>(sql`
    insert into ${inconsistencies} (id, member_id, date, kind, created_at)
    select *, ${createdAt}::timestamptz
    from json_to_recordset(${JSON.stringify(rows)}) as source (id uuid, "memberId" uuid, date date, kind text)
    on conflict do nothing
    returning id`);
  return new Set(result.rows.map((row) => row.id));
}

export async function markInconsistenciesArchived(
  db: Database,
  ids: readonly string[],
  archival: Archival,
): Promise<void> {
  await db
    .update(inconsistencies)
    .set({ status: 'archived', ...archival })
    .where(equalsAny(inconsistencies.id, ids));
}

export async function findInconsistency(
  db: Database,
  id: string,
): Promise<InconsistencyRow | undefined> {
  const [row] = await db.select().from(inconsistencies).where(eq(inconsistencies.id, id));
  return row;
}

export async function selectMemberInconsistencies(
  db: Database,
  memberId: string,
  { from, to }: DateRange,
): Promise<InconsistencyRow[]> {
  return db
    .select()
    .from(inconsistencies)
    .where(and(eq(inconsistencies.memberId, memberId), between(inconsistencies.date, from, to)))
    .orderBy(inconsistencies.createdAt, inconsistencies.kind);
}

async function selectNamedInconsistencies(
  db: Database,
  clauses: { condition: SQL | undefined; orderBy: SQL[]; limit: number },
): Promise<NamedInconsistency[]> {
  return db
    .select({
      ...getTableColumns(inconsistencies),
      memberName: members.displayName,
      archivedByName: archivers.displayName,
    })
    .from(inconsistencies)
    .innerJoin(members, eq(members.id, inconsistencies.memberId))
    .leftJoin(archivers, eq(archivers.id, inconsistencies.archivedBy))
    .where(clauses.condition)
    .orderBy(...clauses.orderBy)
    .limit(clauses.limit);
}

/** Those of `ids` that are in the viewer's scope. */
export async function selectScopedInconsistencies(
  db: Database,
  viewer: MemberRow,
  ids: readonly string[],
): Promise<NamedInconsistency[]> {
  const condition = and(buildScopeCondition(viewer), equalsAny(inconsistencies.id, ids));
  return selectNamedInconsistencies(db, { condition, orderBy: [], limit: ids.length });
}

const loadPageByDate = definePagination<InconsistencyKeys>({
  columns: [inconsistencies.date, inconsistencies.id],
  direction: 'desc',
  sortValueSchema: dateSchema,
  getSortValue: (row) => row.date,
});

export async function selectInconsistencyPage(
  db: Database,
  viewer: MemberRow,
  query: InconsistencyQuery & { includesOwn: boolean },
): Promise<Page<NamedInconsistency>> {
  const { from, includesOwn, kind, memberId, status, to } = query;
  const filter = and(
    buildSupervisedCondition(viewer, includesOwn),
    status ? eq(inconsistencies.status, status) : undefined,
    memberId ? eq(inconsistencies.memberId, memberId) : undefined,
    kind ? eq(inconsistencies.kind, kind) : undefined,
    from ? gte(inconsistencies.date, from) : undefined,
    to ? lte(inconsistencies.date, to) : undefined,
  );
  return loadPageByDate(query, ({ cursorCondition, ...clauses }) =>
    selectNamedInconsistencies(db, { condition: and(filter, cursorCondition), ...clauses }),
  );
}
