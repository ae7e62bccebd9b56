import type { AuditEntry, AuditQuery } from '@shiftlark/domain/schemas/audit-entries';
import { instantInputSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { Company } from '@shiftlark/domain/schemas/company';
import { and, eq, getTableColumns, or } from 'drizzle-orm';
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

export async function selectAuditPage(
  db: Database,
  company: Company,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { entityType, memberId } = query;
  const condition = and(
    eq(auditEntries.companyId, company.id),
    entityType ? eq(auditEntries.entityType, entityType) : undefined,
    memberId
      ? or(eq(auditEntries.actorId, memberId), eq(auditEntries.memberId, memberId))
      : undefined,
    buildLocalDateCondition(auditEntries.at, query, company.timezone),
  );

  return loadPageNewestFirst(query, ({ cursorCondition, orderBy, limit }) =>
    db
      .select({
        ...getTableColumns(auditEntries),
        actorName: actors.displayName,
        memberName: members.displayName,
      })
      .from(auditEntries)
      .innerJoin(actors, eq(actors.id, auditEntries.actorId))
      .leftJoin(members, eq(members.id, auditEntries.memberId))
      .where(and(condition, cursorCondition))
      .orderBy(...orderBy)
      .limit(limit),
  );
}
