import { MODULE_BY_REQUEST_TYPE } from '@shiftlark/domain/access';
import { removeDuplicates } from '@shiftlark/domain/collections';
import { getRequestRange, isLeaveType } from '@shiftlark/domain/requests';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError } from '../../core/errors';
import { assertModuleEnabled } from '../../core/modules';
import { getSupervisedMember } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import { lockMembers } from '../../db/queries/locks';
import { updateRequest } from '../../db/queries/requests';
import type { MemberRow } from '../../db/tables/members';
import type { NewRequestRow, RequestRow } from '../../db/tables/requests';
import { recordAudit } from '../audit/record-audit';
import { applyCorrection } from './corrections';
import { applyLeaveChange, assertNoVacationOverlap } from './leave';
import {
  createDecisionAlert,
  dismissNewRequestAlerts,
  publishRequestChange,
} from './notifications';
import { getRequestRecord, getScopedRequest } from './records';

type Decision = { status: 'approved' } | { status: 'rejected'; rejectReason: string };

interface ApprovalOutcome {
  id: string;
  error: ApiError | null;
}

/** Moves `request` out of `pending`. Of concurrent calls the first wins, and the rest get a 409. */
async function closeRequest(
  context: Context,
  actor: Actor,
  owner: MemberRow,
  request: RequestRow,
  changes: Partial<NewRequestRow>,
): Promise<void> {
  assertModuleEnabled(actor, MODULE_BY_REQUEST_TYPE[request.type]);
  await lockMembers(context.db, [owner.id]);
  // `request` was read before the lock, so its status may be stale.
  const { status, decidedByName, memberName } = await getScopedRequest(context, actor, request.id);
  if (status !== 'pending') {
    throw new ApiError(409, `request_already_${status}`, { name: decidedByName ?? memberName });
  }
  if (request.type === 'vacation' && changes.status === 'approved') {
    await assertNoVacationOverlap(context, owner.id, getRequestRange(request));
  }
  await updateRequest(context.db, request.id, changes);
  await dismissNewRequestAlerts(context, owner, request);
  publishRequestChange(context, owner, request);
}

async function applyApproval(
  context: Context,
  actor: Actor,
  owner: MemberRow,
  request: RequestRow,
): Promise<void> {
  if (request.type === 'correction') await applyCorrection(context, actor, request);
  if (request.type === 'cancellation' || isLeaveType(request.type)) {
    await applyLeaveChange(context, actor, owner, request);
  }
}

async function saveDecision(
  context: Context,
  actor: Actor,
  requestId: string,
  decision: Decision,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    const request = await getScopedRequest(context, actor, requestId);
    const owner = await getSupervisedMember(context, actor, request.memberId);
    await closeRequest(context, actor, owner, request, {
      ...decision,
      decidedBy: actor.member.id,
      decidedAt: getCurrentInstant(context),
    });
    if (decision.status === 'approved') await applyApproval(context, actor, owner, request);
    await createDecisionAlert(context, actor, owner, { ...request, ...decision });
    await recordAudit(context, actor, [
      {
        entityType: 'request',
        entityId: request.id,
        entityLabel: request.type,
        memberId: owner.id,
        before: { status: 'pending' },
        after: {
          status: decision.status,
          rejectReason: decision.status === 'rejected' ? decision.rejectReason : null,
        },
      },
    ]);
  });
}

export async function decideRequest(
  context: Context,
  actor: Actor,
  requestId: string,
  decision: Decision,
): Promise<RequestRecord> {
  await saveDecision(context, actor, requestId, decision);
  return getRequestRecord(context, actor, requestId);
}

/** Each approval is its own transaction, so one that is refused does not undo the others. */
export async function approveRequests(
  context: Context,
  actor: Actor,
  requestIds: readonly string[],
): Promise<ApprovalOutcome[]> {
  const outcomes: ApprovalOutcome[] = [];
  for (const id of removeDuplicates(requestIds)) {
    try {
      await saveDecision(context, actor, id, { status: 'approved' });
      outcomes.push({ id, error: null });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      outcomes.push({ id, error });
    }
  }
  return outcomes;
}

export async function withdrawRequest(
  context: Context,
  actor: Actor,
  requestId: string,
): Promise<RequestRecord> {
  return runInTransaction(context, async (context) => {
    const request = await getScopedRequest(context, actor, requestId);
    if (request.memberId !== actor.member.id) throw new ApiError(403, 'forbidden');
    await closeRequest(context, actor, actor.member, request, {
      status: 'withdrawn',
      withdrawnAt: getCurrentInstant(context),
    });
    return getRequestRecord(context, actor, requestId);
  });
}
