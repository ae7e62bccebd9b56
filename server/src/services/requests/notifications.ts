import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { Actor, Context } from '../../core/context';
import { publishChange, publishToMember } from '../../core/events';
import { loadSupervisors } from '../../core/scope';
import { markNewRequestAlertsRead } from '../../db/queries/request-alerts';
import { selectActiveSupervisors } from '../../db/queries/scope';
import type { MemberRow } from '../../db/tables/members';
import { createAlerts } from '../alerts/create-alerts';

type RequestReference = Pick<RequestRecord, 'id' | 'type'>;

async function listSupervisorIds(context: Context, owner: MemberRow): Promise<string[]> {
  const getSupervisorIds = await loadSupervisors(context, owner.companyId, [owner]);
  return getSupervisorIds(owner);
}

export async function createNewRequestAlerts(
  context: Context,
  owner: MemberRow,
  request: RequestReference,
): Promise<void> {
  const recipientIds = await listSupervisorIds(context, owner);
  await createAlerts(
    context,
    recipientIds.map((memberId) => ({
      kind: 'request_new',
      params: { memberName: owner.displayName, requestType: request.type },
      memberId,
      subjectMemberId: owner.id,
      targetType: 'request',
      targetId: request.id,
    })),
  );
}

/** A request that is no longer pending needs no action, so its alerts are not counted or mailed. */
export async function dismissNewRequestAlerts(
  context: Context,
  owner: MemberRow,
  request: RequestReference,
): Promise<void> {
  // Includes the admins, who were alerted if the owner had no manager at the time.
  const managerIds = owner.managerId ? [owner.managerId] : [];
  const supervisors = await selectActiveSupervisors(context.db, owner.companyId, managerIds);
  const supervisorIds = supervisors.map(({ id }) => id);
  const recipientIds = await markNewRequestAlertsRead(context.db, request.id, supervisorIds);
  for (const memberId of recipientIds) publishToMember(context, memberId, 'changed', 'alerts');
}

export async function createDecisionAlert(
  context: Context,
  { member: decider }: Actor,
  owner: MemberRow,
  { id, type, status }: RequestReference & { status: 'approved' | 'rejected' },
): Promise<void> {
  if (owner.id === decider.id || !owner.active) return;
  await createAlerts(context, [
    {
      kind: 'request_decided',
      params: { deciderName: decider.displayName, requestType: type, status },
      memberId: owner.id,
      subjectMemberId: owner.id,
      targetType: 'request',
      targetId: id,
    },
  ]);
}

export function publishRequestChange(
  context: Context,
  owner: MemberRow,
  { type }: RequestReference,
): void {
  publishChange(context, [owner], 'requests');
  if (type === 'vacation' || type === 'cancellation') {
    publishChange(context, [owner], 'vacationBalances');
  }
}
