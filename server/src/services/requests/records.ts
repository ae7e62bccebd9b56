import { isModuleEnabled, MODULE_BY_REQUEST_TYPE } from '@shiftlark/domain/access';
import { groupBy } from '@shiftlark/domain/collections';
import { isCancellable, isJustifiable } from '@shiftlark/domain/requests';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { Actor, Context } from '../../core/context';
import { createNotFoundError } from '../../core/errors';
import { hasSelfAuthority } from '../../core/scope';
import { selectOwnedFiles } from '../../db/queries/files';
import { findScopedRequest, type JoinedRequestRow } from '../../db/queries/request-records';
import { getOnlyRow } from '../../db/sql';
import { loadRequestCosts } from './vacation-costs';

/** Throws a 404 unless the request exists and is in the actor's scope. */
export async function getScopedRequest(
  context: Context,
  actor: Actor,
  requestId: string,
): Promise<JoinedRequestRow> {
  const request = await findScopedRequest(context.db, actor.member, requestId);
  if (!request) throw createNotFoundError();
  return request;
}

export async function findOwnRequest(
  context: Context,
  { member }: Actor,
  requestId: string,
): Promise<JoinedRequestRow | undefined> {
  const request = await findScopedRequest(context.db, member, requestId);
  return request?.memberId === member.id ? request : undefined;
}

/** Adds the attachments and the actor's permissions to `rows`, which are in the actor's scope. */
export async function buildRequestRecords(
  context: Context,
  actor: Actor,
  rows: readonly JoinedRequestRow[],
): Promise<RequestRecord[]> {
  if (rows.length === 0) return [];
  const requestIds = rows.map((row) => row.id);
  const files = await selectOwnedFiles(context.db, 'request', requestIds);
  const filesByRequestId = groupBy(files, (file) => file.ownerId);
  const canDecideOwn = await hasSelfAuthority(context, actor);
  const costsByRequestId = await loadRequestCosts(context, actor, rows);

  return rows.map((row) => {
    const isWritable = isModuleEnabled(actor.company, MODULE_BY_REQUEST_TYPE[row.type]);
    const isOwn = row.memberId === actor.member.id;
    const isPending = row.status === 'pending';
    return {
      ...row,
      attachments: filesByRequestId.get(row.id) ?? [],
      vacationCost: costsByRequestId.get(row.id) ?? null,
      canDecide: isWritable && isPending && (!isOwn || canDecideOwn),
      canWithdraw: isWritable && isOwn && isPending,
      canJustify: isWritable && isOwn && isJustifiable(row),
      canCancel: isWritable && isOwn && isCancellable(row) && !row.hasPendingCancellation,
      canComment: isWritable,
    };
  });
}

export async function getRequestRecord(
  context: Context,
  actor: Actor,
  requestId: string,
): Promise<RequestRecord> {
  const row = await getScopedRequest(context, actor, requestId);
  return getOnlyRow(await buildRequestRecords(context, actor, [row]));
}
