import { randomUUID } from 'node:crypto';
import { MODULE_BY_REQUEST_TYPE } from '@shiftlark/domain/access';
import { removeDuplicates } from '@shiftlark/domain/collections';
import type { Module } from '@shiftlark/domain/enums';
import type {
  CommentQuery,
  CommentRecord,
  CommentTarget,
  NewComment,
} from '@shiftlark/domain/schemas/comments';
import type { Page } from '@shiftlark/domain/schemas/common';
import { getCurrentInstant, type Actor, type Context } from '../core/context';
import { ApiError } from '../core/errors';
import { publishChange } from '../core/events';
import { assertModuleEnabled } from '../core/modules';
import { getScopedMember, loadSupervisors } from '../core/scope';
import { runInTransaction } from '../core/transaction';
import {
  findComment,
  insertComment,
  selectCommentAuthorIds,
  selectCommentPage,
} from '../db/queries/comments';
import { selectActiveSupervisors } from '../db/queries/scope';
import { getOnlyRow } from '../db/sql';
import type { CommentRow } from '../db/tables/comments';
import type { MemberRow } from '../db/tables/members';
import { createAlerts } from './alerts/create-alerts';
import { getInconsistencies } from './inconsistencies/records';
import { getScopedRequest } from './requests/records';

interface Thread extends CommentTarget {
  owner: MemberRow;
  module: Module;
  /** Who decided the request or archived the inconsistency. */
  closedBy: string | null;
}

/** Throws a 404 unless the target exists and is in the actor's scope. */
async function getScopedThread(
  context: Context,
  actor: Actor,
  { targetType, targetId }: CommentTarget,
): Promise<Thread> {
  if (targetType === 'request') {
    const { memberId, type, decidedBy } = await getScopedRequest(context, actor, targetId);
    const owner = await getScopedMember(context, actor, memberId);
    return {
      targetType,
      targetId,
      owner,
      module: MODULE_BY_REQUEST_TYPE[type],
      closedBy: decidedBy,
    };
  }
  const { memberId, archivedBy } = getOnlyRow(await getInconsistencies(context, actor, [targetId]));
  const owner = await getScopedMember(context, actor, memberId);
  return { targetType, targetId, owner, module: 'clock', closedBy: archivedBy };
}

/**
 * A supervisor's comment goes to the owner. The owner's goes to their supervisors, and to the
 * admins who commented on the target or closed it.
 */
async function listRecipientIds(
  context: Context,
  thread: Thread,
  authorId: string,
): Promise<string[]> {
  const { owner } = thread;
  if (authorId !== owner.id) return owner.active ? [owner.id] : [];

  const getSupervisorIds = await loadSupervisors(context, owner.companyId, [owner]);
  const admins = await selectActiveSupervisors(context.db, owner.companyId, []);
  const participantIds = [thread.closedBy, ...(await selectCommentAuthorIds(context.db, thread))];
  const adminIds = admins
    .map(({ id }) => id)
    .filter((id) => id !== authorId && participantIds.includes(id));
  return removeDuplicates([...getSupervisorIds(owner), ...adminIds]);
}

/** The stored comment that `retry` repeats. Throws a 409 if its id has other content. */
async function getRetriedComment(context: Context, retry: CommentRow): Promise<CommentRow> {
  const stored = await findComment(context.db, retry, retry.id);
  if (stored?.authorId === retry.authorId && stored.body === retry.body) return stored;
  throw new ApiError(409, 'comment_already_sent');
}

export async function createComment(
  context: Context,
  actor: Actor,
  { id = randomUUID(), ...input }: NewComment,
): Promise<CommentRecord> {
  const { id: authorId, displayName: authorName } = actor.member;
  return runInTransaction(context, async (context) => {
    const thread = await getScopedThread(context, actor, input);
    assertModuleEnabled(actor, thread.module);

    const comment = { ...input, id, authorId, at: getCurrentInstant(context) };
    const isInserted = await insertComment(context.db, comment);
    if (!isInserted) return { ...(await getRetriedComment(context, comment)), authorName };

    const recipientIds = await listRecipientIds(context, thread, authorId);
    await createAlerts(
      context,
      recipientIds.map((memberId) => ({
        kind: 'reply',
        params: { authorName },
        memberId,
        subjectMemberId: thread.owner.id,
        targetType: thread.targetType,
        targetId: thread.targetId,
      })),
    );
    publishChange(context, [thread.owner], 'comments');
    return { ...comment, authorName };
  });
}

export async function listComments(
  context: Context,
  actor: Actor,
  query: CommentQuery,
): Promise<Page<CommentRecord>> {
  await getScopedThread(context, actor, query);
  return selectCommentPage(context.db, query);
}
