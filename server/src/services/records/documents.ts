import { randomUUID } from 'node:crypto';
import type { AuditSnapshot } from '@shiftlark/domain/audit';
import { hasRole, isModuleEnabled } from '@shiftlark/domain/access';
import { getExpiry } from '@shiftlark/domain/records/expiry';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  DocumentChanges,
  DocumentQuery,
  EmployeeDocument,
  NewDocument,
} from '@shiftlark/domain/schemas/documents';
import { addDays } from '@shiftlark/domain/time/dates';
import { getCurrentDate, type Actor, type Context } from '../../core/context';
import { ApiError, createNotFoundError } from '../../core/errors';
import { getScopedMember } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import {
  findDocument,
  insertDocument,
  selectDocumentPage,
  updateDocument,
  type StoredDocument,
} from '../../db/queries/documents';
import type { DocumentRow } from '../../db/tables/records';
import { deleteFiles } from '../files/deletion';
import { attachFiles } from '../files/uploads';
import { createRecordWriter } from './record-writer';

const writer = createRecordWriter({
  type: 'document',
  resource: 'documents',
  getRecord: getDocument,
  getLabel: (document) => document.title,
  // `uploadedAt` shows a replacement by a file of the same name.
  getSnapshot: ({ title, category, expiresOn, file, uploadedAt }): AuditSnapshot => ({
    title,
    category,
    expiresOn,
    fileName: file.name,
    uploadedAt,
  }),
});

/** What the company files about a manager is as read-only for them as for any employee. */
function isOwnReadOnlyDocument(
  { member }: Actor,
  { memberId, uploadedBy }: Pick<StoredDocument, 'memberId' | 'uploadedBy'>,
): boolean {
  return memberId === member.id && uploadedBy !== member.id && !hasRole(member, 'admin');
}

function assertEditable(actor: Actor, document: EmployeeDocument): void {
  if (isOwnReadOnlyDocument(actor, document)) throw new ApiError(403, 'own_record');
}

function buildDocument(context: Context, actor: Actor, document: StoredDocument): EmployeeDocument {
  const { company, member } = actor;
  const today = getCurrentDate(context, company);
  return {
    ...document,
    expiry: document.expiresOn ? getExpiry(document.expiresOn, today, company.alertLeadDays) : null,
    canEdit:
      hasRole(member, 'manager') &&
      isModuleEnabled(company, 'documents') &&
      !isOwnReadOnlyDocument(actor, document),
  };
}

async function attachDocumentFile(context: Context, actor: Actor, row: DocumentRow): Promise<void> {
  await attachFiles(context, actor, {
    field: 'path',
    paths: [row.path],
    ownerType: 'document',
    ownerId: row.id,
    memberId: row.memberId,
  });
}

export async function listDocuments(
  context: Context,
  actor: Actor,
  query: DocumentQuery,
): Promise<Page<EmployeeDocument>> {
  if (query.memberId) await getScopedMember(context, actor, query.memberId);
  const lastExpiryDate = query.expiring
    ? addDays(getCurrentDate(context, actor.company), actor.company.alertLeadDays)
    : undefined;
  const page = await selectDocumentPage(context.db, actor.member, query, lastExpiryDate);
  return { ...page, items: page.items.map((item) => buildDocument(context, actor, item)) };
}

export async function getDocument(
  context: Context,
  actor: Actor,
  id: string,
): Promise<EmployeeDocument> {
  const document = await findDocument(context.db, actor.member, id);
  if (!document) throw createNotFoundError();
  return buildDocument(context, actor, document);
}

export async function createDocument(
  context: Context,
  actor: Actor,
  input: NewDocument,
): Promise<EmployeeDocument> {
  const row = { ...input, id: input.id ?? randomUUID() };
  return writer.createRecord(context, actor, row, async (context) => {
    await attachDocumentFile(context, actor, row);
    await insertDocument(context.db, row);
  });
}

export async function changeDocument(
  context: Context,
  actor: Actor,
  id: string,
  changes: DocumentChanges,
): Promise<EmployeeDocument> {
  return writer.changeRecord(context, actor, id, async (context, current) => {
    assertEditable(actor, current);
    const row = { ...current, ...changes };
    const isFileReplaced = row.path !== current.path;
    if (isFileReplaced) await attachDocumentFile(context, actor, row);
    await updateDocument(context.db, row);
    if (isFileReplaced) await deleteFiles(context, [current.path]);
  });
}

export async function deleteDocument(context: Context, actor: Actor, id: string): Promise<void> {
  await runInTransaction(context, async (context) => {
    const document = await writer.deleteRecord(context, actor, id);
    // Checked on the locked record. A refusal rolls the deletion back.
    assertEditable(actor, document);
    await deleteFiles(context, [document.path]);
  });
}
