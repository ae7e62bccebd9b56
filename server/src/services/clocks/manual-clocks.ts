import type { ClockEvent, ManualClock } from '@shiftlark/domain/schemas/clock-events';
import type { Actor, Context } from '../../core/context';
import { getSupervisedMember } from '../../core/scope';
import { runInTransaction } from '../../core/transaction';
import { recordClockAudit } from './clock-audit';
import { storeClock } from './store-clock';

export async function addManualClock(
  context: Context,
  actor: Actor,
  input: ManualClock,
): Promise<ClockEvent> {
  return runInTransaction(context, async (context) => {
    const member = await getSupervisedMember(context, actor, input.memberId);
    const { clock, isReplay } = await storeClock(context, actor, member, {
      ...input,
      source: 'manual',
    });
    if (!isReplay) {
      const { type, at, reason } = clock;
      await recordClockAudit(context, actor, clock, { after: { type, at, reason } });
    }
    return clock;
  });
}
