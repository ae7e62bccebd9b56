import type { AuditEntry, AuditQuery } from '@shiftlark/domain/schemas/audit-entries';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Actor, Context } from '../../core/context';
import { selectAuditPage } from '../../db/queries/audit-entries';

export async function listAuditEntries(
  context: Context,
  actor: Actor,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  return selectAuditPage(context.db, actor.company, query);
}
