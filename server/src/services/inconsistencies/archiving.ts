import type { Page } from '@shiftlark/domain/schemas/common';
import type { BulkArchive, Inconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { publishChange } from '../../core/events';
import { getScopedMembers, getSupervisedMember } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import { markInconsistenciesArchived } from '../../db/queries/inconsistencies';
import { lockMembers } from '../../db/queries/locks';
import { getOnlyRow } from '../../db/sql';
import { recordAudit, type AuditedWrite } from '../audit/record-audit';
import { getInconsistencies } from './records';

function toAuditedWrite({ id, date, memberId }: Inconsistency, note: string): AuditedWrite {
  return {
    entityType: 'inconsistency',
    entityId: id,
    entityLabel: date,
    memberId,
    before: { status: 'open' },
    after: { status: 'archived', archiveNote: note },
  };
}

/** Items that were archived in the meantime keep their note. If all were, it is a 409. */
export async function archiveInconsistencies(
  context: Context,
  actor: Actor,
  { ids, note }: BulkArchive,
): Promise<Page<Inconsistency>> {
  return runInTransaction(context, async (context) => {
    const memberIds = (await getInconsistencies(context, actor, ids)).map((item) => item.memberId);
    if (memberIds.includes(actor.member.id))
      await getSupervisedMember(context, actor, actor.member.id);
    await lockMembers(context.db, memberIds);

    const openItems = (await getInconsistencies(context, actor, ids)).filter(
      (item) => item.status === 'open',
    );
    if (openItems.length === 0) throw new ApiError(409, 'inconsistency_already_archived');
    const openIds = openItems.map((item) => item.id);
    await markInconsistenciesArchived(context.db, openIds, {
      archivedBy: actor.member.id,
      archivedAt: getCurrentInstant(context),
      archiveNote: note,
      archiveCause: null,
    });
    await recordAudit(
      context,
      actor,
      openItems.map((item) => toAuditedWrite(item, note)),
    );
    publishChange(context, await getScopedMembers(context, actor, memberIds), 'inconsistencies');
    return { items: await getInconsistencies(context, actor, ids), nextCursor: null };
  });
}

export async function archiveInconsistency(
  context: Context,
  actor: Actor,
  id: string,
  note: string,
): Promise<Inconsistency> {
  const { items } = await archiveInconsistencies(context, actor, { ids: [id], note });
  return getOnlyRow(items);
}
