import {
  listChanges,
  type AuditAction,
  type AuditEntityType,
  type AuditSnapshot,
} from '@shiftlark/domain/audit';
import { splitIntoChunks } from '@shiftlark/domain/collections';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { insertAuditEntries } from '../../db/queries/audit-entries';

/** Small enough that comparing one chunk's snapshots does not delay other requests noticeably. */
const WRITE_CHUNK_SIZE = 1000;

export interface AuditedWrite {
  entityType: AuditEntityType;
  entityId: string;
  /** What people call the record: a name, a title, a LocalDate, an Instant or a request type. */
  entityLabel?: string;
  /** The member whose record it is, if it has one. */
  memberId?: string;
  /** Omitted for a creation. */
  before?: AuditSnapshot;
  /** Omitted for a deletion. */
  after?: AuditSnapshot;
}

function getAction({ before, after }: AuditedWrite): AuditAction {
  if (!before) return 'created';
  return after ? 'updated' : 'deleted';
}

/** Call it in the transaction of `writes`. A write that changed no field is not recorded. */
export async function recordAudit(
  context: Context,
  actor: Actor,
  writes: readonly AuditedWrite[],
): Promise<void> {
  const origin = {
    companyId: actor.company.id,
    actorId: actor.member.id,
    at: getCurrentInstant(context),
  };
  for (const chunk of splitIntoChunks(writes, WRITE_CHUNK_SIZE)) {
    const rows = chunk.map((write) => {
      const { before = {}, after = {}, ...entity } = write;
      return {
        ...origin,
        ...entity,
        action: getAction(write),
        changes: listChanges(before, after),
      };
    });
    await insertAuditEntries(
      context.db,
      rows.filter((row) => row.changes.length > 0),
    );
  }
}
