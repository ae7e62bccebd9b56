import type { AuditEntry, AuditQuery } from '@shiftlark/domain/schemas/audit-entries';
import { instantInputSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { Company } from '@shiftlark/domain/schemas/company';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { buildLocalDateCondition, insertInBulk } from '../sql';
import { auditEntries, type NewAuditEntryRow } from '../tables/audit-entries';
import { members } from '../tables/members';

const actors = alias(members, 'actors');

const loadPageNewestFirst = definePagination<AuditEntry>({
  columns: [auditEntries.at, auditEntries.id],
  direction: 'desc',
  sortValueSchema: instantInputSchema,
  getSortValue: (entry) => entry.at,
});

export async function insertAuditEntries(db: Database, rows: NewAuditEntryRow[]): Promise<void> {
  await insertInBulk(db, auditEntries, rows);
}

/**
 * Matches the first page of what `memberId` did and of what was done to them. With a plain `or`, the
 * planner scans the company's whole trail for a member who has few entries.
 */
function buildMemberCondition(
  db: Database,
  memberId: string,
  clauses: { condition: SQL | undefined; orderBy: SQL[]; limit: number },
): SQL {
  const pages = [auditEntries.actorId, auditEntries.memberId].map((column) =>
    db
      .select({ id: auditEntries.id })
      .from(auditEntries)
      .where(and(eq(column, memberId), clauses.condition))
      .orderBy(...clauses.orderBy)
      .limit(clauses.limit),
  );
  return sql`${auditEntries.id} = any(array(${sql.join(pages, sql` union all `)}))`;
}

export async function selectAuditPage(
  db: Database,
  company: Company,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { entityType, memberId } = query;
  const filter = and(
    eq(auditEntries.companyId, company.id),
    entityType ? eq(auditEntries.entityType, entityType) : undefined,
    buildLocalDateCondition(auditEntries.at, query, company.timezone),
  );

  return loadPageNewestFirst(query, ({ cursorCondition, orderBy, limit }) => {
    const condition = and(filter, cursorCondition);
    return db
      .select({
        ...getTableColumns(auditEntries),
        actorName: actors.displayName,
        memberName: members.displayName,
      })
      .from(auditEntries)
      .innerJoin(actors, eq(actors.id, auditEntries.actorId))
      .leftJoin(members, eq(members.id, auditEntries.memberId))
      .where(
        memberId ? buildMemberCondition(db, memberId, { condition, orderBy, limit }) : condition,
      )
      .orderBy(...orderBy)
      .limit(limit);
  });
}
