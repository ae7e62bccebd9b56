import { MAX_TEXT_LENGTH } from '@shiftlark/domain/limits';
import { createTextSchema, dateSchema, type Page } from '@shiftlark/domain/schemas/common';
import type { EmployeeDocument } from '@shiftlark/domain/schemas/documents';
import type { RecordQuery } from '@shiftlark/domain/schemas/records';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { and, eq, getTableColumns, lte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../connection';
import { definePagination } from '../pagination';
import { equalsAny } from '../sql';
import { files } from '../tables/files';
import { members, type MemberRow } from '../tables/members';
import { documents, type DocumentRow } from '../tables/records';
import { buildRecordListCondition } from './records';
import { buildScopeCondition } from './scope';

export type StoredDocument = Omit<EmployeeDocument, 'canEdit' | 'expiry'> & { sortTitle: string };

const uploaders = alias(members, 'uploaders');
const sortTitle = sql<string>`lower(${documents.title})`;

const loadPageByTitle = definePagination<StoredDocument>({
  columns: [sortTitle, documents.id],
  direction: 'asc',
  sortValueSchema: createTextSchema(MAX_TEXT_LENGTH),
  getSortValue: (document) => document.sortTitle,
});

/** Only for queries that exclude documents without an expiry date. */
const loadPageByExpiry = definePagination<StoredDocument>({
  columns: [documents.expiresOn, documents.id],
  direction: 'asc',
  sortValueSchema: dateSchema,
  getSortValue: (document) => String(document.expiresOn),
});

async function selectDocuments(
  db: Database,
  condition: SQL | undefined,
  orderBy: SQL[],
  limit: number,
): Promise<StoredDocument[]> {
  return db
    .select({
      ...getTableColumns(documents),
      sortTitle,
      memberName: members.displayName,
      file: { path: files.path, name: files.name, mime: files.mime, sizeBytes: files.sizeBytes },
      uploadedBy: files.uploadedBy,
      uploadedByName: uploaders.displayName,
      uploadedAt: files.uploadedAt,
    })
    .from(documents)
    .innerJoin(members, eq(members.id, documents.memberId))
    .innerJoin(files, eq(files.path, documents.path))
    .innerJoin(uploaders, eq(uploaders.id, files.uploadedBy))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit);
}

/** By title or, with `lastExpiryDate`, only those that expire up to that date, by expiry date. */
export async function selectDocumentPage(
  db: Database,
  viewer: MemberRow,
  query: RecordQuery,
  lastExpiryDate?: LocalDate,
): Promise<Page<StoredDocument>> {
  const loadPage = lastExpiryDate ? loadPageByExpiry : loadPageByTitle;
  const condition = and(
    buildRecordListCondition(viewer, query, [documents.title, documents.category]),
    lastExpiryDate ? lte(documents.expiresOn, lastExpiryDate) : undefined,
  );
  return loadPage(query, ({ cursorCondition, orderBy, limit }) =>
    selectDocuments(db, and(condition, cursorCondition), orderBy, limit),
  );
}

export async function findDocument(
  db: Database,
  viewer: MemberRow,
  id: string,
): Promise<StoredDocument | undefined> {
  const condition = and(eq(documents.id, id), buildScopeCondition(viewer));
  const [document] = await selectDocuments(db, condition, [], 1);
  return document;
}

export async function insertDocument(db: Database, row: DocumentRow): Promise<void> {
  await db.insert(documents).values(row);
}

export async function updateDocument(db: Database, row: DocumentRow): Promise<void> {
  const { id, title, category, expiresOn, path } = row;
  await db.update(documents).set({ title, category, expiresOn, path }).where(eq(documents.id, id));
}

export async function selectMemberDocuments(
  db: Database,
  memberIds: readonly string[],
): Promise<DocumentRow[]> {
  return db.select().from(documents).where(equalsAny(documents.memberId, memberIds));
}
