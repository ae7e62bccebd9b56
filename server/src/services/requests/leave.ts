import { getRequestRange, isCancellable, isJustifiable } from '@shiftlark/domain/requests';
import type { DateRange } from '@shiftlark/domain/time/units';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { createFieldError } from '../../core/errors';
import { selectApprovedLeave } from '../../db/queries/approved-leave';
import { updateRequest } from '../../db/queries/requests';
import type { MemberRow } from '../../db/tables/members';
import type { RequestRow } from '../../db/tables/requests';
import { reconcileAttendance } from '../inconsistencies/reconcile';
import { recordVacationCost } from '../leave/leave-days';
import { findOwnRequest } from './records';

/** Call it with the member locked, so that no other vacation is approved in between. */
export async function assertNoVacationOverlap(
  context: Context,
  memberId: string,
  range: DateRange,
): Promise<void> {
  const leave = await selectApprovedLeave(context.db, [memberId], range);
  if (leave.some(({ type }) => type === 'vacation')) {
    throw createFieldError('startDate', 'vacation_overlap');
  }
}

export async function getJustifiableAbsence(
  context: Context,
  actor: Actor,
  requestId: string,
): Promise<RequestRow> {
  const absence = await findOwnRequest(context, actor, requestId);
  if (!absence || !isJustifiable(absence)) {
    throw createFieldError('linkedRequestId', 'absence_not_justifiable');
  }
  return absence;
}

export async function getCancellableLeave(
  context: Context,
  actor: Actor,
  requestId: string,
): Promise<RequestRow> {
  const leave = await findOwnRequest(context, actor, requestId);
  if (!leave || !isCancellable(leave)) {
    throw createFieldError('linkedRequestId', 'leave_not_cancellable');
  }
  if (leave.hasPendingCancellation) {
    throw createFieldError('linkedRequestId', 'cancellation_already_pending');
  }
  return leave;
}

/** Applies an absence, vacation or cancellation whose approval is already stored. */
export async function applyLeaveChange(
  context: Context,
  { company }: Actor,
  member: MemberRow,
  request: RequestRow,
): Promise<void> {
  const range = getRequestRange(request);
  if (request.type === 'cancellation' && request.linkedRequestId) {
    const cancelledAt = getCurrentInstant(context);
    await updateRequest(context.db, request.linkedRequestId, { cancelledAt });
  }
  if (request.type === 'vacation') {
    const vacation = { ...request, startDate: range.from, endDate: range.to };
    await recordVacationCost(context, company, vacation);
  }
  await reconcileAttendance(context, company, [{ member, range }], 'leave');
}
