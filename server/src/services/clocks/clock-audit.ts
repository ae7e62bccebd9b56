import type { ClockEvent } from '@shiftlark/domain/schemas/clock-events';
import type { Actor, Context } from '../../core/context';
import { recordAudit, type AuditedWrite } from '../audit/record-audit';

export async function recordClockAudit(
  context: Context,
  actor: Actor,
  { id, at, memberId }: ClockEvent,
  snapshots: Pick<AuditedWrite, 'before' | 'after'>,
): Promise<void> {
  await recordAudit(context, actor, [
    { entityType: 'clock', entityId: id, entityLabel: at, memberId, ...snapshots },
  ]);
}
