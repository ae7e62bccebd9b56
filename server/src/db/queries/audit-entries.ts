import type { Database } from '../connection';
import { insertInBulk } from '../sql';
import { auditEntries, type NewAuditEntryRow } from '../tables/audit-entries';

export async function insertAuditEntries(db: Database, rows: NewAuditEntryRow[]): Promise<void> {
  await insertInBulk(db, auditEntries, rows);
}
