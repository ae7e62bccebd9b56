import { isDeepStrictEqual } from 'node:util';
import type { AuditSnapshot } from '@shiftlark/domain/audit';
import type { Resource } from '@shiftlark/domain/realtime';
import type { Actor, Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { publishChange } from '../../core/events';
import { getScopedMember } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import { lockMembers } from '../../db/queries/locks';
import {
  deleteRecordRow,
  findRecordRow,
  lockRecord,
  type RecordType,
} from '../../db/queries/records';
import { recordAudit, type AuditedWrite } from '../audit/record-audit';

interface RecordKey {
  id: string;
  memberId: string;
}

interface RecordDefinition<Item> {
  type: RecordType;
  resource: Resource;
  /** Throws a 404 for a record that is missing or out of scope. */
  getRecord: (context: Context, actor: Actor, id: string) => Promise<Item>;
  getLabel: (record: Item) => string;
  getSnapshot: (record: Item) => AuditSnapshot;
}

interface RecordWriter<Item> {
  /** A retry of a stored `row` returns its record. Throws a 409 if `row.id` has other content. */
  createRecord(
    context: Context,
    actor: Actor,
    row: RecordKey,
    insertRow: (context: Context) => Promise<void>,
  ): Promise<Item>;
  changeRecord(
    context: Context,
    actor: Actor,
    id: string,
    updateRow: (context: Context, current: Item) => Promise<void>,
  ): Promise<Item>;
  /** Returns the deleted record. */
  deleteRecord(context: Context, actor: Actor, id: string): Promise<Item>;
}

/** Wraps each write of a record type in its transaction, scope check, audit entry and change event. */
export function createRecordWriter<Item extends RecordKey>({
  type,
  resource,
  getRecord,
  getLabel,
  getSnapshot,
}: RecordDefinition<Item>): RecordWriter<Item> {
  async function reportWrite(
    context: Context,
    actor: Actor,
    record: Item,
    snapshots: Pick<AuditedWrite, 'before' | 'after'>,
  ): Promise<void> {
    const { id, memberId } = record;
    await recordAudit(context, actor, [
      { entityType: type, entityId: id, entityLabel: getLabel(record), memberId, ...snapshots },
    ]);
    publishChange(context, [await getScopedMember(context, actor, memberId)], resource);
  }

  return {
    createRecord: (context, actor, row, insertRow) =>
      runInTransaction(context, async (context) => {
        await getScopedMember(context, actor, row.memberId);
        await lockMembers(context.db, [row.memberId]);
        const storedRow = await findRecordRow(context.db, type, row.id);
        if (isDeepStrictEqual(storedRow, row)) return getRecord(context, actor, row.id);
        if (storedRow) throw new ApiError(409, 'record_already_saved');

        await insertRow(context);
        const created = await getRecord(context, actor, row.id);
        await reportWrite(context, actor, created, { after: getSnapshot(created) });
        return created;
      }),

    changeRecord: (context, actor, id, updateRow) =>
      runInTransaction(context, async (context) => {
        await lockRecord(context.db, type, id);
        const current = await getRecord(context, actor, id);
        await updateRow(context, current);
        const changed = await getRecord(context, actor, id);
        const snapshots = { before: getSnapshot(current), after: getSnapshot(changed) };
        await reportWrite(context, actor, changed, snapshots);
        return changed;
      }),

    deleteRecord: (context, actor, id) =>
      runInTransaction(context, async (context) => {
        await lockRecord(context.db, type, id);
        const current = await getRecord(context, actor, id);
        await deleteRecordRow(context.db, type, id);
        await reportWrite(context, actor, current, { before: getSnapshot(current) });
        return current;
      }),
  };
}
