import type { AuditSnapshot } from '@shiftlark/domain/audit';
import type {
  MemberAllowance,
  NewVacationAdjustment,
  VacationAdjustment,
} from '@shiftlark/domain/schemas/vacation-balance';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError, createNotFoundError } from '../../core/errors';
import { publishChange } from '../../core/events';
import { getScopedMember } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import { lockMembers } from '../../db/queries/locks';
import { selectMember } from '../../db/queries/members';
import {
  deleteVacationAdjustment,
  insertVacationAdjustment,
  selectVacationAdjustments,
  updateVacationAllowance,
} from '../../db/queries/vacation-balances';
import type { MemberRow } from '../../db/tables/members';
import { recordAudit, type AuditedWrite } from '../audit/record-audit';

const MAX_ADJUSTMENTS_PER_YEAR = 100;

function toSnapshot({ year, days, reason }: NewVacationAdjustment): AuditSnapshot {
  return { year, days, reason };
}

/** Returns the member as they are under the lock. */
async function lockScopedMember(
  context: Context,
  actor: Actor,
  memberId: string,
): Promise<MemberRow> {
  await getScopedMember(context, actor, memberId);
  await lockMembers(context.db, [memberId]);
  return selectMember(context.db, memberId);
}

async function recordBalanceChange(
  context: Context,
  actor: Actor,
  member: MemberRow,
  write: Omit<AuditedWrite, 'entityType' | 'memberId'>,
): Promise<void> {
  await recordAudit(context, actor, [
    { ...write, entityType: 'vacation_balance', memberId: member.id },
  ]);
  publishChange(context, [member], 'vacationBalances');
}

export async function setMemberAllowance(
  context: Context,
  actor: Actor,
  memberId: string,
  { days }: MemberAllowance,
): Promise<MemberAllowance> {
  return runInTransaction(context, async (context) => {
    const member = await lockScopedMember(context, actor, memberId);
    await updateVacationAllowance(context.db, memberId, days);
    await recordBalanceChange(context, actor, member, {
      entityId: memberId,
      before: { vacationAllowanceDays: member.vacationAllowanceDays },
      after: { vacationAllowanceDays: days },
    });
    return { days };
  });
}

export async function createVacationAdjustment(
  context: Context,
  actor: Actor,
  adjustment: NewVacationAdjustment,
): Promise<VacationAdjustment> {
  return runInTransaction(context, async (context) => {
    const member = await lockScopedMember(context, actor, adjustment.memberId);
    const existing = await selectVacationAdjustments(context.db, [member.id], adjustment.year);
    const retriedAdjustment = existing.find(
      ({ id, days, reason }) =>
        id === adjustment.id && days === adjustment.days && reason === adjustment.reason,
    );
    if (retriedAdjustment) return retriedAdjustment;
    if (existing.length >= MAX_ADJUSTMENTS_PER_YEAR) {
      throw new ApiError(422, 'too_many_vacation_adjustments', {
        maximum: MAX_ADJUSTMENTS_PER_YEAR,
      });
    }
    const row = await insertVacationAdjustment(context.db, {
      ...adjustment,
      createdBy: actor.member.id,
      createdAt: getCurrentInstant(context),
    });
    if (!row) throw new ApiError(409, 'record_already_saved');
    await recordBalanceChange(context, actor, member, { entityId: row.id, after: toSnapshot(row) });
    return { ...row, createdByName: actor.member.displayName };
  });
}

export async function removeVacationAdjustment(
  context: Context,
  actor: Actor,
  adjustmentId: string,
): Promise<void> {
  await runInTransaction(context, async (context) => {
    const row = await deleteVacationAdjustment(context.db, actor.member, adjustmentId);
    if (!row) throw createNotFoundError();
    const member = await getScopedMember(context, actor, row.memberId);
    await recordBalanceChange(context, actor, member, {
      entityId: row.id,
      before: toSnapshot(row),
    });
  });
}
