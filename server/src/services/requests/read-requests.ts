import { getRequestRange, isLeaveType } from '@shiftlark/domain/requests';
import type { Page } from '@shiftlark/domain/schemas/common';
import type {
  RequestDetail,
  RequestQuery,
  RequestRecord,
  TeammateLeave,
} from '@shiftlark/domain/schemas/requests';
import type { Actor, Context } from '../../core/context';
import { getScopedMember, hasSelfAuthority } from '../../core/scope';
import { selectLinkingRequests, selectRequestPage } from '../../db/queries/request-records';
import { selectTeammateLeave } from '../../db/queries/teammate-leave';
import { buildRequestRecords, getRequestRecord } from './records';

export async function listRequests(
  context: Context,
  actor: Actor,
  query: RequestQuery,
): Promise<Page<RequestRecord>> {
  if (query.memberId) await getScopedMember(context, actor, query.memberId);
  const canDecideOwn = await hasSelfAuthority(context, actor);
  const page = await selectRequestPage(context.db, actor.member, canDecideOwn, query);
  return { ...page, items: await buildRequestRecords(context, actor, page.items) };
}

async function listTeammateLeave(
  context: Context,
  actor: Actor,
  request: RequestRecord,
): Promise<TeammateLeave[]> {
  if (!isLeaveType(request.type)) return [];
  const member = await getScopedMember(context, actor, request.memberId);
  return selectTeammateLeave(context.db, actor.member, member, getRequestRange(request));
}

export async function getRequestDetail(
  context: Context,
  actor: Actor,
  requestId: string,
): Promise<RequestDetail> {
  const request = await getRequestRecord(context, actor, requestId);
  const linkingRows = await selectLinkingRequests(context.db, requestId);
  const linkingRequests = await buildRequestRecords(context, actor, linkingRows);
  const { linkedRequestId } = request;
  return {
    ...request,
    linkedRequest: linkedRequestId ? await getRequestRecord(context, actor, linkedRequestId) : null,
    justifications: linkingRequests.filter(({ type }) => type === 'justification'),
    cancellations: linkingRequests.filter(({ type }) => type === 'cancellation'),
    teammateLeave: await listTeammateLeave(context, actor, request),
  };
}
