import { randomUUID } from 'node:crypto';
import { DUPLICATE_WINDOW_MS, isDuplicateClock } from '@shiftlark/domain/attendance/duplicates';
import { getCalendarRange } from '@shiftlark/domain/attendance/work-days';
import type { ClockEvent } from '@shiftlark/domain/schemas/clock-events';
import type { NewCorrection } from '@shiftlark/domain/schemas/new-request';
import type { Actor, Context } from '../../core/context';
import { createFieldError } from '../../core/errors';
import { findClock } from '../../db/queries/clock-events';
import { selectPayrollClocks } from '../../db/queries/clock-windows';
import { hasPendingCorrection } from '../../db/queries/requests';
import type { RequestRow } from '../../db/tables/requests';
import { addManualClock } from '../clocks/manual-clocks';
import { markClockVoided } from '../clocks/review';
import { reconcileAttendance } from '../inconsistencies/reconcile';

async function getCorrectableClock(
  context: Context,
  actor: Actor,
  clockId: string,
): Promise<ClockEvent> {
  const clock = await findClock(context.db, clockId);
  if (clock?.memberId !== actor.member.id || clock.voidedAt) {
    throw createFieldError('wrongClockId', 'clock_not_correctable');
  }
  if (await hasPendingCorrection(context.db, clock)) {
    throw createFieldError('wrongClockId', 'correction_already_pending');
  }
  return clock;
}

/** Refuses at submission a clock that `addManualClock` would refuse at approval. */
async function assertClockAddable(
  context: Context,
  actor: Actor,
  clock: Pick<ClockEvent, 'type' | 'at'>,
  wrongClockId: string | null,
): Promise<void> {
  const time = Date.parse(clock.at);
  if (time > context.clock.getTime()) throw createFieldError('clockAt', 'clock_in_future');

  const window = { startTime: time - DUPLICATE_WINDOW_MS, endTime: time + DUPLICATE_WINDOW_MS };
  const neighbors = await selectPayrollClocks(context.db, [actor.member.id], window);
  const remainingClocks = neighbors.filter(({ id }) => id !== wrongClockId);
  if (isDuplicateClock({ ...clock, source: 'manual' }, remainingClocks)) {
    throw createFieldError('clockAt', 'duplicate_clock');
  }
}

/** Returns the calendar dates of the clocks that the correction adds and voids. */
export async function validateCorrection(
  context: Context,
  actor: Actor,
  { clockType, clockAt, wrongClockId }: NewCorrection,
): Promise<Pick<RequestRow, 'startDate' | 'endDate'>> {
  const clocks: Pick<ClockEvent, 'at' | 'timezone'>[] = [];
  if (wrongClockId) clocks.push(await getCorrectableClock(context, actor, wrongClockId));
  if (clockType && clockAt) {
    await assertClockAddable(context, actor, { type: clockType, at: clockAt }, wrongClockId);
    clocks.push({ at: clockAt, timezone: actor.company.timezone });
  }
  const { from, to } = getCalendarRange(clocks);
  return { startDate: from, endDate: to };
}

/** Call it in the approval's transaction. */
export async function applyCorrection(
  context: Context,
  actor: Actor,
  { memberId, reason, clockType, clockAt, wrongClockId }: RequestRow,
): Promise<void> {
  // The void comes first, so that the new clock is not a duplicate of the one that it replaces.
  const voidedRanges = wrongClockId
    ? [await markClockVoided(context, actor, wrongClockId, reason)]
    : [];
  if (clockType && clockAt) {
    const clock = { id: randomUUID(), memberId, type: clockType, at: clockAt, reason };
    await addManualClock(context, actor, clock);
  }
  // Only now, since the void alone may disprove an inconsistency that the new clock still shows.
  await reconcileAttendance(context, actor.company, voidedRanges, 'void');
}
